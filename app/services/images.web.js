import { JPEG_QUALITY, shrunkTo, THUMBNAIL_SIDE } from "../utils/framing";
import { mimeTypeOf } from "../utils/paths";

export const SYSTEM_READS_TIFF = false;

// Started with the page, so that it is there when the network is not.
const worker = new Worker("/image-worker.js");
let isBroken = false;
worker.onerror = () => {
  isBroken = true;
};

async function encodeWithin(source, limits, extension) {
  if (isBroken)
    throw new Error("The image worker could not start. Reload the page.");
  const { port1, port2 } = new MessageChannel();
  const encoding = { type: mimeTypeOf(extension), quality: JPEG_QUALITY };
  worker.postMessage(
    { source, limits, encoding },
    source instanceof Blob ? [port2] : [port2, source],
  );
  const { data } = await new Promise((resolve) => {
    port1.onmessage = resolve;
  });
  port1.close();
  if (!data.copies) throw new Error(data.fault);
  return data.copies;
}

export async function thumbnailFrom(canvas) {
  const { width, height } = shrunkTo(canvas, THUMBNAIL_SIDE);
  const small = await createImageBitmap(canvas, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: "high",
  });
  const [{ file }] = await encodeWithin(small, [THUMBNAIL_SIDE], "jpg");
  return file;
}

/** The browser's feed has cropped the picture already. */
export async function develop({ picture }) {
  const [photo, thumb] = await encodeWithin(
    picture,
    [Infinity, THUMBNAIL_SIDE],
    "jpg",
  );
  return { ...photo, thumb: thumb.file };
}

export const uprightCopies = (loose, info, limits, extension) =>
  encodeWithin(loose.blob, limits, extension);
