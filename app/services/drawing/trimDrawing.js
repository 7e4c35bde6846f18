import { inPixels } from "../../utils/geometry/matrix";
import { decode, encode, withSurface } from "./skiaDrawing";

/**
 * The picture under `matrix`, in fractions. A PNG stays one, and so keeps its transparency.
 * No export is made from it, so the quicker linear filter will do.
 */
export function straightenWithSkia(skia, { bytes, matrix, size, isPng }) {
  "worklet";
  const { FilterMode, ImageFormat, MipmapMode, Skia } = skia;
  return withSurface(skia, size, (surface) => {
    const image = decode(skia, bytes);
    try {
      const whole = { width: image.width(), height: image.height() };
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color("transparent"));
      canvas.concat(inPixels(matrix, whole, size));
      canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
    } finally {
      image.dispose();
    }
    const format = isPng ? ImageFormat.PNG : ImageFormat.JPEG;
    return encode(surface.makeImageSnapshot(), format);
  });
}
