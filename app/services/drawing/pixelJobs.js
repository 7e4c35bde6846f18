// The background half of pixels.js and warp.js, which say what each job does.
import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
} from "@shopify/react-native-skia";
import { shrunkTo } from "../../utils/geometry/framing";
import { compose, scaling, translation } from "../../utils/geometry/matrix";
import { greyFromRgba, MID_GREY } from "../../utils/grey";
import { decode, encode, resample } from "./skiaDrawing";

export { displayCopy } from "./displayCopy";
export { warp } from "./skiaWarp";

const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

export function decodeRgba({ bytes, maxSide, crop }) {
  "worklet";
  const image = decode(bytes);
  const {
    originX = 0,
    originY = 0,
    width = image.width(),
    height = image.height(),
  } = crop ?? {};
  const size = shrunkTo({ width, height }, maxSide);
  const matrix = compose(
    translation(-originX, -originY),
    scaling(size.width / width, size.height / height),
  );
  // Read from the canvas: an image's readPixels would start the GPU on this thread.
  const data = resample(
    image,
    { matrix, size, background: MID_GREY },
    (surface) => surface.getCanvas().readPixels(0, 0, { ...size, ...RGBA }),
  );
  return { data, ...size };
}

export function decodeGrey(input) {
  "worklet";
  return greyFromRgba(decodeRgba(input));
}

export function encodePng({ data, width, height }) {
  "worklet";
  const pixels = Skia.Data.fromBytes(data);
  const image = Skia.Image.MakeImage(
    { width, height, ...RGBA },
    pixels,
    width * 4,
  );
  const bytes = encode(image, ImageFormat.PNG);
  pixels.dispose();
  return bytes;
}
