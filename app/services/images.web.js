import { JPEG_QUALITY, THUMBNAIL_SIDE } from "../utils/framing";
import { mimeTypeOf } from "../utils/paths";

export const SYSTEM_READS_TIFF = false;

// Started with the page, so that it is there when the network is not.
const worker = new Worker("/image-worker.js");
let isBroken = false;
worker.onerror = () => {
  isBroken = true;
};

async function draw(source, copies, extension) {
  if (isBroken)
    throw new Error("The image worker could not start. Reload the page.");
  const { port1, port2 } = new MessageChannel();
  const encoding = { type: mimeTypeOf(extension), quality: JPEG_QUALITY };
  worker.postMessage(
    { source, copies: copies.map((copy) => ({ ...copy, ...encoding })) },
    source instanceof Blob ? [port2] : [port2, source],
  );
  const { blobs, fault } = await new Promise((resolve) => {
    port1.onmessage = ({ data }) => resolve(data);
  });
  port1.close();
  if (!blobs) throw new Error(fault);
  return blobs.map(({ blob, ...size }) => ({ file: { blob }, ...size }));
}

export async function thumbnailFrom(canvas) {
  const [{ file }] = await draw(
    await createImageBitmap(canvas),
    [{ limit: THUMBNAIL_SIDE }],
    "jpg",
  );
  return file;
}

export async function develop({ picture, crop }) {
  const [photo, thumb] = await draw(
    picture,
    [{ crop }, { limit: THUMBNAIL_SIDE }],
    "jpg",
  );
  return { ...photo, thumb: thumb.file };
}

export const uprightCopies = (loose, info, limits, extension) =>
  draw(
    loose.blob,
    limits.map((limit) => ({ limit })),
    extension,
  );
