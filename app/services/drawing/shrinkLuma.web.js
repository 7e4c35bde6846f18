const VIDEO_RANGE = { black: 16, white: 235 };
const FULL_RANGE = { black: 0, white: 255 };

/** How much of pixel `at` lies between `from` and `to`. */
const share = (at, from, to) => Math.min(at + 1, to) - Math.max(at, from);

// Rows are weighed in whole parts of this, since integer sums are quicker.
const WHOLE_ROW = 256;

function addRow(sums, row, weight) {
  for (let at = 0; at < sums.length; at++) sums[at] += weight * row[at];
}

/** Fills `sums` with each column's sum between the heights `top` and `bottom`. */
async function sumColumns(frame, top, bottom, sums, buffer) {
  const { x, y, width, height } = frame.visibleRect;
  // The colour planes have half the rows, so a copy starts and ends on even ones.
  const first = 2 * Math.floor(top / 2);
  const end = Math.min(height, 2 * Math.ceil(bottom / 2));
  const [{ offset, stride }] = await frame.copyTo(buffer, {
    rect: { x, y: y + first, width, height: end - first },
  });
  sums.fill(0);
  for (let row = Math.floor(top); row < Math.min(bottom, end); row++)
    addRow(
      sums,
      buffer.subarray(offset + (row - first) * stride),
      Math.round(WHOLE_ROW * share(row, top, bottom)),
    );
}

/** A `crop` of a YUV VideoFrame as grey pixels of `size`, each the mean of its area. Closes the frame. */
export async function shrinkLuma({ frame, crop, size }) {
  const { width, height } = size;
  const [across, down] = [crop.width / width, crop.height / height];
  const { black, white } = frame.colorSpace.fullRange
    ? FULL_RANGE
    : VIDEO_RANGE;
  const sums = new Int32Array(frame.visibleRect.width);
  const buffer = new Uint8Array(2 * sums.length * (Math.ceil(down) + 4));
  const data = new Uint8ClampedArray(width * height);
  try {
    for (let y = 0; y < height; y++) {
      const top = crop.originY + y * down;
      await sumColumns(frame, top, top + down, sums, buffer);
      for (let x = 0; x < width; x++) {
        const left = crop.originX + x * across;
        const right = Math.min(sums.length, left + across);
        let sum = 0;
        for (let at = Math.floor(left); at < right; at++)
          sum += share(at, left, right) * sums[at];
        data[y * width + x] =
          (255 * (sum / (WHOLE_ROW * across * down) - black)) / (white - black);
      }
    }
    return { data: new Uint8Array(data.buffer), width, height };
  } finally {
    frame.close();
  }
}
