import { emptyCanvas } from "./canvas.web";

// Even, since the colour planes have half the rows.
const STRIP_ROWS = 128;

/** The same frame in memory of its own. Closes `frame`. */
export async function copyOfFrame(frame) {
  const { format, timestamp, colorSpace, visibleRect } = frame;
  try {
    const planes = new ArrayBuffer(frame.allocationSize());
    return new VideoFrame(planes, {
      format,
      timestamp,
      codedWidth: visibleRect.width,
      codedHeight: visibleRect.height,
      colorSpace: colorSpace.toJSON(),
      layout: await frame.copyTo(planes),
      transfer: [planes],
    });
  } finally {
    frame.close();
  }
}

/** The `crop` of a frame, converted in strips so that it is in memory as RGBA only once. Closes `frame`. */
export async function bitmapOfYuv({ frame, crop }) {
  const { x: left, y: top, width, height } = frame.visibleRect;
  const { originX, originY } = crop;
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
      const rect = {
        x: left,
        y: top + y,
        width,
        height: Math.min(STRIP_ROWS, height - y),
      };
      await frame.copyTo(strip.data, { format: "RGBA", rect });
      context.putImageData(strip, -originX, y - originY);
    }
    return canvas.transferToImageBitmap();
  } finally {
    frame.close();
    emptyCanvas(canvas);
  }
}
