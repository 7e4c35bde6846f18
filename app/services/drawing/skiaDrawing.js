// The calls that a phone's pixel jobs share.
import { FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia";
import { JPEG_QUALITY } from "../../utils/geometry/framing";
import { areaScaleAt, IDENTITY } from "../../utils/geometry/matrix";

// Below this scale a cubic filter skips pixels, and fine patterns shimmer.
const CUBIC_DOWN_TO = 0.6;

export function decode(bytes) {
  "worklet";
  // A phone's Skia takes the whole buffer, whatever part of it `bytes` is.
  const isWhole = bytes.length === bytes.buffer.byteLength;
  const data = Skia.Data.fromBytes(isWhole ? bytes : bytes.slice());
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error("The picture could not be decoded.");
  return image;
}

/** For drawing in tiles, each of which would otherwise decode it again. */
export function decodeAtOnce(bytes) {
  "worklet";
  const encoded = decode(bytes);
  const image = encoded.makeNonTextureImage();
  encoded.dispose();
  if (!image) throw new Error("The picture could not be decoded.");
  return image;
}

/** Gives what `work` makes of a clear surface. It is in plain memory, which has no texture limit. */
export function withSurface(size, work) {
  "worklet";
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error("There is not enough free memory.");
  try {
    return work(surface);
  } finally {
    surface.dispose();
  }
}

/** `matrix` carries pixels to pixels, with no perspective. */
export function drawThrough(canvas, image, matrix) {
  "worklet";
  const centre = { x: image.width() / 2, y: image.height() / 2 };
  const scale = Math.sqrt(Math.abs(areaScaleAt(matrix, centre)));
  canvas.concat(matrix);
  if (matrix.every((value, at) => value === IDENTITY[at]))
    canvas.drawImage(image, 0, 0);
  else if (scale < CUBIC_DOWN_TO)
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  // Catmull-Rom, which keeps edges sharp.
  else canvas.drawImageCubic(image, 0, 0, 0, 0.5);
}

/** Draws `image` through `matrix`, frees it, and gives what `read` takes from the surface. */
export function resample(image, { matrix, size, background }, read) {
  "worklet";
  return withSurface(size, (surface) => {
    try {
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color(background));
      drawThrough(canvas, image, matrix);
    } finally {
      image.dispose();
    }
    return read(surface);
  });
}

/** Frees `image`. */
export function encode(image, format) {
  "worklet";
  const bytes = image.encodeToBytes(format, JPEG_QUALITY * 100);
  image.dispose();
  if (!bytes) throw new Error("The picture could not be encoded.");
  return bytes;
}
