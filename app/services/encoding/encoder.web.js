import { transfer } from "comlink";
import { THUMBNAIL_SIDE } from "../../utils/geometry/framing";
import { clamp } from "../../utils/numbers";
import worker from "./encoderWorker.web";
import { copyOfFrame } from "./yuv.web";

// A browser grabs far faster than it encodes. This is ten 12 MP shots as YUV, or three as RGBA.
const MAX_WAITING_BYTES = 185e6;
const MAX_WAITING_SHOTS = 30;
let lastShotBytes = 1;
let shotsInWorker = 0;

export const maxShotsInMemory = () =>
  clamp(Math.floor(MAX_WAITING_BYTES / lastShotBytes), 1, MAX_WAITING_SHOTS);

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
export async function startEncoding({ bitmap, frame, crop }) {
  lastShotBytes = frame?.allocationSize() ?? 4 * bitmap.width * bitmap.height;
  // The camera has only a few frames to lend, so one that must wait is copied.
  if (frame && shotsInWorker > 0) frame = await copyOfFrame(frame);
  shotsInWorker++;
  const photo = worker.call(
    "encodeShot",
    transfer({ bitmap, frame, crop }, [frame ?? bitmap]),
  );
  const thumb = worker
    .call("thumbnailOfLastShot")
    .then(fileOf, () => null)
    .finally(() => shotsInWorker--);
  return { ...(await photo), thumb };
}

export const encodeShot = ({ encoding }) => encoding;
