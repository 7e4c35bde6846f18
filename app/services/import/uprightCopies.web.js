import { shrunkTo, THUMBNAIL_SIDE } from "../../utils/geometry/framing";
import { mimeTypeOf } from "../../utils/library/paths";
import worker from "../encoding/encoderWorker.web";

export const SYSTEM_READS_TIFF = false;

// Up to here a linear filter skips too few pixels for a thumbnail to show it,
// and the better filter would cost as much as the decoding.
const MAX_LINEAR_REDUCTION = 3;

export const uprightCopies = ({ file, orientation }, limits, extension) =>
  worker.call(
    "uprightCopies",
    file.blob,
    limits,
    mimeTypeOf(extension),
    orientation,
  );

export async function thumbnailOfJpeg(source) {
  const { width, height } = shrunkTo(source, THUMBNAIL_SIDE);
  const { file } = await worker.call("encodeResized", source.file.blob, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: source.width > width * MAX_LINEAR_REDUCTION ? "high" : "low",
  });
  return file;
}
