// A picture as a phone's screen can take it: decoded, within every GPU's limit, and in sRGB.
import { FilterMode, Skia, TileMode } from "@shopify/react-native-skia";
import { WORKING_SIDE, shrunkTo } from "../../utils/geometry/framing";
import { scaling } from "../../utils/geometry/matrix";
import { decodeAtOnce, drawThrough, withSurface } from "./skiaDrawing";

// A picture shader is drawn at less than full size above 2048 × 2048.
const TILE_SIDE = 2048;

/**
 * The library's surfaces have no colour space, so drawing on one ignores a profile.
 * A picture shader is drawn on an sRGB surface of Skia's own (SkPictureShader.cpp).
 */
function drawInSrgb(canvas, tile, draw) {
  "worklet";
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(tile));
  const picture = recorder.finishRecordingAsPicture();
  const shader = picture.makeShader(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(tile, paint);
  [paint, shader, picture, recorder].forEach((each) => each.dispose());
}

export function displayCopy({ bytes }, isCancelled) {
  "worklet";
  const image = decodeAtOnce(bytes);
  const whole = { width: image.width(), height: image.height() };
  const size = shrunkTo(whole, WORKING_SIDE);
  const matrix = scaling(size.width / whole.width, size.height / whole.height);
  try {
    return withSurface(size, (surface) => {
      const canvas = surface.getCanvas();
      for (let y = 0; y < size.height; y += TILE_SIDE)
        for (let x = 0; x < size.width; x += TILE_SIDE) {
          if (isCancelled()) return null;
          const tile = {
            x: 0,
            y: 0,
            width: Math.min(TILE_SIDE, size.width - x),
            height: Math.min(TILE_SIDE, size.height - y),
          };
          canvas.save();
          canvas.translate(x, y);
          drawInSrgb(canvas, tile, (recording) => {
            recording.translate(-x, -y);
            drawThrough(recording, image, matrix);
          });
          canvas.restore();
        }
      return surface.makeImageSnapshot();
    });
  } finally {
    image.dispose();
  }
}
