import { inPixels } from "../../utils/geometry/matrix";
import { decode, encode, resample } from "./skiaDrawing";

const CLEAR = "#00000000";

/** The picture under `matrix`, in fractions. A PNG stays one, and so keeps its transparency. */
export function straightenWithSkia(skia, { bytes, matrix, size, isPng }) {
  "worklet";
  const image = decode(skia, bytes);
  const whole = { width: image.width(), height: image.height() };
  const format = isPng ? skia.ImageFormat.PNG : skia.ImageFormat.JPEG;
  return resample(
    skia,
    image,
    { matrix: inPixels(matrix, whole, size), size, background: CLEAR },
    (surface) => encode(surface.makeImageSnapshot(), format),
  );
}
