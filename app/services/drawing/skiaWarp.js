// The tiles of warpPlan.js, drawn by Skia: a phone has no JIT to do it in JavaScript.
import {
  ClipOp,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  TileMode,
} from "@shopify/react-native-skia";
import {
  halvedSize,
  HALVING_WEIGHTS,
  planWarp,
} from "../../utils/geometry/warpPlan";
import { decodeAtOnce, encode, withSurface } from "./skiaDrawing";

/** One linear sample weighs two neighbours, the first of them `pixels` from the middle. */
function samplesAt(pixels) {
  const [near, far] = HALVING_WEIGHTS.slice(pixels);
  const offset = `${(pixels + 0.5 + far / (near + far)).toFixed(6)} * axis`;
  return `${(near + far) / 128} * (image.eval(middle - ${offset}) + image.eval(middle + ${offset}))`;
}

// Skia's own mipmaps shrink both axes alike, and are dropped under any perspective.
const HALVING_SHADER = `
  uniform shader image;
  uniform float2 axis;
  half4 main(float2 point) {
    float2 middle = point * (1 + axis);
    half4 colour = saturate(${samplesAt(0)} + ${samplesAt(2)});
    return half4(min(colour.rgb, colour.a), colour.a);
  }`;

/** An image of `size` with what `draw` makes of `image`, which is freed. */
function redrawn(image, size, draw) {
  "worklet";
  try {
    return withSurface(size, (surface) => {
      draw(surface.getCanvas());
      return surface.makeImageSnapshot();
    });
  } finally {
    image?.dispose();
  }
}

function halved(halving, image, axis) {
  "worklet";
  const size = { width: image.width(), height: image.height() };
  return redrawn(image, halvedSize(size, axis), (canvas) => {
    const pixels = image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
    );
    const along = axis === "x" ? [1, 0] : [0, 1];
    const shader = halving.makeShaderWithChildren(along, [pixels]);
    const paint = Skia.Paint();
    paint.setShader(shader);
    canvas.drawPaint(paint);
    [paint, shader, pixels].forEach((each) => each.dispose());
  });
}

function drawTile(halving, result, image, tile) {
  "worklet";
  const { source, before, matrix, size, after, drawn, place } = tile;
  const halve = (each, axis) => halved(halving, each, axis);
  const cut = redrawn(null, source, (canvas) =>
    canvas.drawImage(image, -source.left, -source.top),
  );
  const shrunk = before.reduce(halve, cut);
  const warped = redrawn(shrunk, size, (canvas) => {
    canvas.concat(matrix);
    canvas.drawImageCubic(shrunk, 0, 0, 0, 0.5);
  });
  const finished = after.reduce(halve, warped);
  const { left: x, top: y, width, height } = place;
  result.save();
  result.clipRect({ x, y, width, height }, ClipOp.Intersect, false);
  result.drawImage(finished, drawn.left, drawn.top);
  result.restore();
  finished.dispose();
}

export function warp(input, isCancelled) {
  "worklet";
  const { bytes, matrix, size, type, background } = input;
  return withSurface(size, (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(background));
    const image = decodeAtOnce(bytes);
    const whole = { width: image.width(), height: image.height() };
    const halving = Skia.RuntimeEffect.Make(HALVING_SHADER);
    try {
      for (const tile of planWarp(matrix, whole, size)) {
        if (isCancelled()) return null;
        drawTile(halving, canvas, image, tile);
      }
    } finally {
      [image, halving].forEach((each) => each.dispose());
    }
    const format = type === "png" ? ImageFormat.PNG : ImageFormat.JPEG;
    return encode(surface.makeImageSnapshot(), format);
  });
}
