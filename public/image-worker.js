// Resizes and encodes for app/services/images.web.js, off the page's thread.

/** Hands a bitmap's pixels to a canvas without copying them. It ignores orientation tags. */
function adopted(bitmap) {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext("bitmaprenderer").transferFromImageBitmap(bitmap);
  return canvas;
}

/** An upright bitmap of the picture, at most `limit` on its long side. */
function drawnWithin(picture, limit) {
  const factor = Math.min(1, limit / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((side) =>
    Math.max(1, Math.round(side * factor)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.imageSmoothingQuality = "high";
  context.drawImage(picture, 0, 0, width, height);
  return canvas.transferToImageBitmap();
}

async function decodedWithin(blob, limit) {
  const whole = await createImageBitmap(blob);
  const bitmap = drawnWithin(whole, limit);
  whole.close();
  return bitmap;
}

// `source` is a file, or a bitmap that is upright and within the first limit already.
// Each copy is sent back on its own port as soon as it is made.
self.onmessage = async ({
  data: { source, limits, encoding },
  ports: replies,
}) => {
  const canvases = [];
  try {
    let bitmap =
      source instanceof Blob ? await decodedWithin(source, limits[0]) : source;
    for (const [at, limit] of limits.entries()) {
      if (at > 0) bitmap = drawnWithin(canvases.at(-1), limit);
      const { width, height } = bitmap;
      canvases.push(adopted(bitmap));
      const blob = await canvases.at(-1).convertToBlob(encoding);
      replies[at].postMessage({ file: { blob }, width, height });
    }
  } catch (error) {
    replies.forEach((reply) => reply.postMessage({ fault: error.message }));
  } finally {
    // The collector is slow to notice pixels, and a burst would pile them up.
    for (const canvas of canvases)
      canvas.getContext("bitmaprenderer").transferFromImageBitmap(null);
  }
};
