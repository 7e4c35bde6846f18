// The camera makes a new buffer for each frame that comes while one is lent, so this
// must be quick: it sums four pixels at a time, in the 16-bit halves of two words.
import { clamp } from "../../utils/numbers";

const VIDEO_RANGE = { black: 16, white: 235 };
const FULL_RANGE = { black: 0, white: 255 };
// The rows' weights add up to this, so that a sum fits 16 bits.
const TOTAL_WEIGHT = 256;

function addRow(even, odd, words, weight) {
  for (let at = 0; at < even.length; at++) {
    even[at] += Math.imul(weight, words[at] & 0xff00ff);
    odd[at] += Math.imul(weight, (words[at] >>> 8) & 0xff00ff);
  }
}

/** Gives a function that reads the frame's band of `depth` rows from `top`, as the sums of its even and odd columns. */
function bandReader(frame, depth) {
  const { x, y, width, height } = frame.visibleRect;
  const rowWords = Math.ceil(width / 4);
  const planeWords = rowWords * (Math.ceil(depth) + 4);
  const layout = Array.from(
    { length: frame.format === "NV12" ? 2 : 3 },
    (_, plane) => ({ offset: 4 * plane * planeWords, stride: 4 * rowWords }),
  );
  const words = new Int32Array(layout.length * planeWords);
  const sums = [new Int32Array(rowWords), new Int32Array(rowWords)];
  const halves = sums.map(({ buffer }) => new Uint16Array(buffer));
  return async (top) => {
    // The colour planes have half the rows, so a copy starts and ends on even ones.
    const first = 2 * Math.floor(top / 2);
    const end = Math.min(height, 2 * Math.ceil((top + depth) / 2));
    const rect = { x, y: y + first, width, height: end - first };
    await frame.copyTo(words, { rect, layout });
    const weightAbove = (row) =>
      Math.round(TOTAL_WEIGHT * clamp((row - top) / depth, 0, 1));
    sums.forEach((each) => each.fill(0));
    for (let row = first; row < end; row++) {
      const weight = weightAbove(row + 1) - weightAbove(row);
      if (weight)
        addRow(...sums, words.subarray((row - first) * rowWords), weight);
    }
    return halves;
  };
}

/** The mean level of the columns from `left` to `right`, which may cut pixels. */
function meanOf(halves, left, right) {
  let sum = 0;
  for (let at = Math.floor(left); at < right; at++)
    sum +=
      (Math.min(at + 1, right) - Math.max(at, left)) * halves[at & 1][at >> 1];
  return sum / (TOTAL_WEIGHT * (right - left));
}

/** A `crop` of a YUV VideoFrame as grey pixels of `size`, each the mean of its area. Closes the frame. */
export async function shrinkLuma({ frame, crop, size }) {
  const { width, height } = size;
  const { black, white } = frame.colorSpace.fullRange
    ? FULL_RANGE
    : VIDEO_RANGE;
  const edge = (x) => crop.originX + (x * crop.width) / width;
  const depth = crop.height / height;
  const data = new Uint8ClampedArray(width * height);
  function fillRow(halves, y) {
    for (let x = 0; x < width; x++)
      data[y * width + x] =
        (255 * (meanOf(halves, edge(x), edge(x + 1)) - black)) /
        (white - black);
  }
  try {
    const readBand = bandReader(frame, depth);
    for (let y = 0; y < height; y++)
      fillRow(await readBand(crop.originY + y * depth), y);
    return { data: new Uint8Array(data.buffer), width, height };
  } finally {
    frame.close();
  }
}
