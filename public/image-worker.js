// Resizes and encodes for app/services/images.web.js, off the page's thread.

/** Hands a bitmap's pixels to a canvas without copying them. */
function adopted(bitmap) {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext("bitmaprenderer").transferFromImageBitmap(bitmap);
  return canvas;
}

async function shrunk(picture, factor) {
  const [resizeWidth, resizeHeight] = [picture.width, picture.height].map(
    (side) => Math.max(1, Math.round(side * factor)),
  );
  return adopted(
    await createImageBitmap(picture, {
      resizeWidth,
      resizeHeight,
      resizeQuality: "medium",
    }),
  );
}

self.onmessage = async ({
  data: { source, limits, encoding },
  ports: [reply],
}) => {
  const canvases = [];
  try {
    canvases.push(
      adopted(
        source instanceof Blob ? await createImageBitmap(source) : source,
      ),
    );
    const copies = [];
    for (const limit of limits) {
      // Each copy is drawn from the one before, which is smaller than the source.
      const factor = limit / Math.max(canvases[0].width, canvases[0].height);
      if (factor < 1) canvases.unshift(await shrunk(canvases[0], factor));
      const [canvas] = canvases;
      copies.push({
        file: { blob: await canvas.convertToBlob(encoding) },
        width: canvas.width,
        height: canvas.height,
      });
    }
    reply.postMessage({ copies });
  } catch (error) {
    reply.postMessage({ fault: error.message });
  } finally {
    // The collector is slow to notice pixels, and a burst would pile them up.
    for (const canvas of canvases)
      canvas.getContext("bitmaprenderer").transferFromImageBitmap(null);
  }
};
