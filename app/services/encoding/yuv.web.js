import { emptyCanvas } from "./canvas.web";

// Even, since the colour planes have half the rows.
const STRIP_ROWS = 128;

/** The `crop` of a copied camera frame. It is converted in strips, so that it is in memory as RGBA only once. */
export async function bitmapOfYuv({ planes, init, crop }) {
  const { codedWidth: width, codedHeight: height } = init;
  const { originX, originY } = crop;
  const frame = new VideoFrame(planes, { ...init, transfer: [planes] });
  const canvas = new OffscreenCanvas(crop.width, crop.height);
  try {
    const context = canvas.getContext("2d", {
      alpha: false,
      willReadFrequently: true,
    });
    const strip = new ImageData(width, STRIP_ROWS);
    for (
      let y = originY - (originY % 2);
      y < originY + crop.height;
      y += STRIP_ROWS
    ) {
      const rect = { x: 0, y, width, height: Math.min(STRIP_ROWS, height - y) };
      await frame.copyTo(strip.data, { format: "RGBA", rect });
      context.putImageData(strip, -originX, y - originY);
    }
    return canvas.transferToImageBitmap();
  } finally {
    frame.close();
    emptyCanvas(canvas);
  }
}
