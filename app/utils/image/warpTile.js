// A tile of warpPlan.js in plain JavaScript, for engines with a JIT. A picture is `{ data, width, height }`
// in RGBA. The filters weigh two channels at once, in the 16-bit halves of a word.
import { invert } from "../geometry/matrix";
import { halvedSize, HALVING_WEIGHTS } from "../geometry/warpPlan";

// Looked up once: in a sandbox such as Jest's, each use of a global is slow.
const { imul, max, min } = Math;

const PAIR = 0xff00ff;
const BOTH_HALVES = 0x10001;
const PHASES = 256;
// The weights across add up to the most that 16 bits hold, and those down bring that to 2²².
const SHIFT = 22;
const ACROSS_TOTAL = 200;
const DOWN_TOTAL = Math.round(2 ** SHIFT / ACROSS_TOTAL);
// A bias keeps a half above zero under the negative weights, so that it borrows nothing from the other.
const CUBIC_BIAS = 26 * 255;
const HALVING_BIAS = 6 * 256;

/** Four whole Catmull-Rom weights for each phase, which add up to `total`. */
function cubicWeights(total) {
  const weights = new Int32Array(4 * PHASES);
  for (let phase = 0; phase < PHASES; phase++) {
    const t = phase / PHASES;
    const first = Math.round((-total * t * (1 - t) ** 2) / 2);
    const third = Math.round((total * t * (1 + 4 * t - 3 * t * t)) / 2);
    const last = Math.round((-total * t * t * (1 - t)) / 2);
    weights.set([first, total - first - third - last, third, last], 4 * phase);
  }
  return weights;
}

const ACROSS = cubicWeights(ACROSS_TOTAL);
const DOWN = cubicWeights(DOWN_TOTAL);

const wordsOf = ({ data }) => new Int32Array(data.buffer);
const blank = ({ width, height }) => ({
  data: new Uint8ClampedArray(4 * width * height),
  width,
  height,
});

/** Pixels whose centres fall outside the source stay clear. */
function warpRow(words, width, height, back, y, row) {
  const start = 2 ** (SHIFT - 1) - CUBIC_BIAS * DOWN_TOTAL;
  const bias = CUBIC_BIAS * BOTH_HALVES;
  const [du, dv, dw] = [back[0], back[3], back[6]];
  const u0 = du / 2 + back[1] * (y + 0.5) + back[2];
  const v0 = dv / 2 + back[4] * (y + 0.5) + back[5];
  const w0 = dw / 2 + back[7] * (y + 0.5) + back[8];
  for (let x = 0, at = 0; at < row.length; x++, at += 4) {
    const nearness = 1 / (w0 + dw * x);
    const u = (u0 + du * x) * nearness;
    const v = (v0 + dv * x) * nearness;
    if (!(u >= 0 && u <= width && v >= 0 && v <= height)) continue;
    const fixedU = ((u + 0.5) * PHASES + 0.5) | 0;
    const fixedV = ((v + 0.5) * PHASES + 0.5) | 0;
    const column = fixedU >> 8;
    const x0 = max(column - 2, 0);
    const x1 = max(column - 1, 0);
    const x2 = min(column, width - 1);
    const x3 = min(column + 1, width - 1);
    const across = (fixedU & 255) << 2;
    const down = (fixedV & 255) << 2;
    const k0 = ACROSS[across];
    const k1 = ACROSS[across + 1];
    const k2 = ACROSS[across + 2];
    const k3 = ACROSS[across + 3];
    let red = start;
    let green = start;
    let blue = start;
    let alpha = start;
    for (let tap = 0; tap < 4; tap++) {
      const line = min(max((fixedV >> 8) + tap - 2, 0), height - 1);
      const offset = imul(line, width);
      const p0 = words[offset + x0];
      const p1 = words[offset + x1];
      const p2 = words[offset + x2];
      const p3 = words[offset + x3];
      const even =
        bias +
        imul(k0, p0 & PAIR) +
        imul(k1, p1 & PAIR) +
        imul(k2, p2 & PAIR) +
        imul(k3, p3 & PAIR);
      const odd =
        bias +
        imul(k0, (p0 >> 8) & PAIR) +
        imul(k1, (p1 >> 8) & PAIR) +
        imul(k2, (p2 >> 8) & PAIR) +
        imul(k3, (p3 >> 8) & PAIR);
      const weight = DOWN[down + tap];
      red = (red + imul(weight, even & 0xffff)) | 0;
      green = (green + imul(weight, odd & 0xffff)) | 0;
      blue = (blue + imul(weight, even >>> 16)) | 0;
      alpha = (alpha + imul(weight, odd >>> 16)) | 0;
    }
    row[at] = red >> SHIFT;
    row[at + 1] = green >> SHIFT;
    row[at + 2] = blue >> SHIFT;
    row[at + 3] = alpha >> SHIFT;
  }
}

const rowOf = ({ data, width }, y) =>
  data.subarray(4 * width * y, 4 * width * (y + 1));

function warped(picture, matrix, size) {
  const result = blank(size);
  const words = wordsOf(picture);
  const back = Float64Array.from(invert(matrix));
  for (let y = 0; y < size.height; y++)
    warpRow(words, picture.width, picture.height, back, y, rowOf(result, y));
  return result;
}

const HALVING = Int32Array.from(HALVING_WEIGHTS);

function halveRow(words, width, height, isAcross, y, row) {
  const last = (isAcross ? width : height) - 1;
  const step = isAcross ? 1 : width;
  const start = (HALVING_BIAS + 64) * BOTH_HALVES;
  for (let x = 0, at = 0; at < row.length; x++, at += 4) {
    const offset = isAcross ? y * width : x;
    const middle = 2 * (isAcross ? x : y);
    let even = start;
    let odd = start;
    for (let tap = 0; tap < 4; tap++) {
      const a = words[offset + imul(step, max(middle - tap, 0))];
      const b = words[offset + imul(step, min(middle + 1 + tap, last))];
      const weight = HALVING[tap];
      even = (even + imul(weight, (a & PAIR) + (b & PAIR))) | 0;
      odd = (odd + imul(weight, ((a >> 8) & PAIR) + ((b >> 8) & PAIR))) | 0;
    }
    row[at] = ((even & 0xffff) - HALVING_BIAS) >> 7;
    row[at + 1] = ((odd & 0xffff) - HALVING_BIAS) >> 7;
    row[at + 2] = ((even >>> 16) - HALVING_BIAS) >> 7;
    row[at + 3] = ((odd >>> 16) - HALVING_BIAS) >> 7;
  }
}

function halved(picture, axis) {
  const { width, height } = picture;
  const result = blank(halvedSize(picture, axis));
  const words = wordsOf(picture);
  for (let y = 0; y < result.height; y++)
    halveRow(words, width, height, axis === "x", y, rowOf(result, y));
  return result;
}

/** Multiplies each colour by its opacity, or divides it, so that clear pixels lend none to others. */
function weighByAlpha({ data }, isUndoing) {
  for (let at = 3; at < data.length; at += 4) {
    if (data[at] === 255) continue;
    const factor = isUndoing ? 255 / data[at] : data[at] / 255;
    data[at - 3] *= factor;
    data[at - 2] *= factor;
    data[at - 1] *= factor;
  }
}

/** The tile's `drawn` box, from the `picture` of its `source` box. `onSpent` gets each picture that is done with. */
export function warpTile(picture, { before, matrix, size, after }, onSpent) {
  const halving = (axis) => (each) => halved(each, axis);
  const steps = [
    ...before.map(halving),
    (each) => warped(each, matrix, size),
    ...after.map(halving),
  ];
  weighByAlpha(picture, false);
  const result = steps.reduce((each, step) => {
    const next = step(each);
    onSpent?.(each);
    return next;
  }, picture);
  weighByAlpha(result, true);
  return result;
}
