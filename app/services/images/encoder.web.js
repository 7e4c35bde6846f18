import {
  JPEG_QUALITY,
  shrunkTo,
  THUMBNAIL_SIDE,
} from "../../utils/geometry/framing";
import { mimeTypeOf } from "../../utils/library/paths";

export const SYSTEM_READS_TIFF = false;

// Started with the page, so that it is there when the network is not.
const worker = new Worker("/image-worker.js");
let isBroken = false;
worker.onerror = () => {
  isBroken = true;
};

async function replyOn(port) {
  const { data } = await new Promise((resolve) => {
    port.onmessage = resolve;
  });
  port.close();
  if (!data.file) throw new Error(data.fault);
  return data;
}

/** A promise for each copy. */
function encodeWithin(source, limits, extension) {
  if (isBroken)
    throw new Error("The image worker could not start. Reload the page.");
  const channels = limits.map(() => new MessageChannel());
  const ports = channels.map(({ port2 }) => port2);
  const encoding = { type: mimeTypeOf(extension), quality: JPEG_QUALITY };
  worker.postMessage(
    { source, limits, encoding },
    source instanceof Blob ? ports : [...ports, source],
  );
  return channels.map(({ port1 }) => replyOn(port1));
}

export async function thumbnailFrom(canvas) {
  const { width, height } = shrunkTo(canvas, THUMBNAIL_SIDE);
  const small = await createImageBitmap(canvas, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: "high",
  });
  return (await encodeWithin(small, [THUMBNAIL_SIDE], "jpg")[0]).file;
}

/** The feed has cropped the picture already. `thumb` is a promise: it is made while the photo is stored. */
export async function encodeShot({ picture }) {
  const [photo, small] = encodeWithin(
    picture,
    [Infinity, THUMBNAIL_SIDE],
    "jpg",
  );
  const thumb = small.then(
    ({ file }) => file,
    () => null,
  );
  return { ...(await photo), thumb };
}

export const uprightCopies = (tempFile, info, limits, extension) =>
  Promise.all(encodeWithin(tempFile.blob, limits, extension));
