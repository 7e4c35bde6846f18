// Draws and encodes for app/services/images.web.js, off the page's thread.
self.onmessage = async ({ data: { source, copies }, ports: [reply] }) => {
  let bitmap;
  try {
    bitmap = source instanceof Blob ? await createImageBitmap(source) : source;
    const whole = {
      originX: 0,
      originY: 0,
      width: bitmap.width,
      height: bitmap.height,
    };
    const blobs = [];
    let previous;
    for (const { crop = whole, limit = Infinity, type, quality } of copies) {
      // Each copy is drawn from the one before, which is smaller than the source.
      const from = previous
        ? { ...whole, width: previous.width, height: previous.height }
        : crop;
      const factor = Math.min(1, limit / Math.max(from.width, from.height));
      const [width, height] = [from.width, from.height].map((side) =>
        Math.max(1, Math.round(side * factor)),
      );
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext("2d", {
        alpha: type !== "image/jpeg",
        willReadFrequently: true,
      });
      context.imageSmoothingQuality = factor < 1 ? "high" : "low";
      context.drawImage(
        previous ?? bitmap,
        from.originX,
        from.originY,
        from.width,
        from.height,
        0,
        0,
        width,
        height,
      );
      blobs.push({
        blob: await canvas.convertToBlob({ type, quality }),
        width,
        height,
      });
      previous = canvas;
    }
    reply.postMessage({ blobs });
  } catch (error) {
    reply.postMessage({ fault: error.message });
  } finally {
    bitmap?.close();
  }
};
