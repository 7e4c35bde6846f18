import { transfer } from "comlink";
import { THUMBNAIL_SIDE } from "../../utils/geometry/framing";
import worker from "./encoderWorker.web";

const fileOf = ({ file }) => file;
const handOver = (bitmap) => transfer(bitmap, [bitmap]);

export const thumbnailFrom = (canvas) =>
  createImageBitmap(canvas)
    .then((picture) =>
      worker.call("encodeSmall", handOver(picture), THUMBNAIL_SIDE),
    )
    .then(fileOf)
    .catch(() => null);

/** The feed calls this within the press, since React would render before the queue's turn came. */
export async function startEncoding(picture) {
  const photo = worker.call("encodeShot", handOver(picture));
  const thumb = worker.call("thumbnailOfLastShot").then(fileOf, () => null);
  return { ...(await photo), thumb };
}

export const encodeShot = ({ encoding }) => encoding;
