import { proxy, transfer } from "comlink";
import { abortable, throwIfAborted } from "../../utils/abort";
import { PAPER } from "../../utils/compare/pair";
import { mimeTypeOf } from "../../utils/library/paths";
import { clamp } from "../../utils/numbers";
import { connectWorker } from "../background/connectWorker.web";
import jobWorker from "../background/jobWorker.web";
import { blobOf } from "../storage/files.web";

const MAX_TILE_WORKERS = 3;

// Started with the page, so that an export works when the network does not.
const tileWorkers = Array.from(
  { length: clamp(navigator.hardwareConcurrency - 1, 1, MAX_TILE_WORKERS) },
  () =>
    connectWorker(new Worker(new URL("./tile.worker", window.location.href))),
);

const handOver = (picture) => transfer(picture, [picture.data.buffer]);

/**
 * A temp file of `size`. Each of the `layers` is a warp at its `left` and `top`. The job worker
 * sends its tiles by way of the page, which is how a cancelled job comes to stop.
 */
export async function drawLayers({ size, layers }, type, { signal } = {}) {
  const sheet = {
    size,
    layers: await Promise.all(
      layers.map(async (each) => ({ ...each, file: await blobOf(each.file) })),
    ),
    type: mimeTypeOf(type),
    background: type === "jpg" ? PAPER : "transparent",
    workers: tileWorkers.length,
  };
  let fault;
  async function warpOn(worker, picture, tile) {
    throwIfAborted(signal);
    const warping = tileWorkers[worker].call("warp", handOver(picture), tile);
    // An error loses its class on the way through a worker.
    warping.catch((error) => (fault = error));
    return handOver(await warping);
  }
  throwIfAborted(signal);
  const drawing = jobWorker
    .call("drawSheet", sheet, proxy(warpOn))
    .catch((error) => Promise.reject(fault ?? error));
  return { blob: await abortable(drawing, signal) };
}

/** The browser converts the picture to sRGB as it draws it. */
export const warpToFile = (warp, type, options) =>
  drawLayers(
    { size: warp.size, layers: [{ ...warp, left: 0, top: 0 }] },
    type,
    options,
  );
