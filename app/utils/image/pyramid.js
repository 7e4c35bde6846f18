// A grey picture at ever smaller sizes, each made when it is first asked for.
"worklet";
import { clamp } from "../numbers";

const LEAST_SIDE = 24;

/** Bilinear, which is quick, and averages every pixel down to half the size. */
function shrink({ data, width, height }, across, down, checkpoint) {
  const result = new Uint8Array(across * down);
  const lefts = new Int32Array(across);
  const shares = new Float64Array(across);
  for (let x = 0; x < across; x++) {
    const centre = ((x + 0.5) * width) / across - 0.5;
    lefts[x] = Math.min(centre, width - 2);
    shares[x] = centre - lefts[x];
  }
  for (let y = 0, to = 0; y < down; y++) {
    checkpoint();
    const centre = ((y + 0.5) * height) / down - 0.5;
    const top = Math.min(centre | 0, height - 2);
    const lower = centre - top;
    const upper = 1 - lower;
    for (let x = 0, row = top * width; x < across; x++) {
      const at = row + lefts[x];
      const left = upper * data[at] + lower * data[at + width];
      const right = upper * data[at + 1] + lower * data[at + width + 1];
      result[to++] = left + shares[x] * (right - left) + 0.5;
    }
  }
  return { data: result, width: across, height: down };
}

/** A function that works out each level once. */
export function perLevel(make) {
  const made = [];
  return (level) => (made[level] ??= make(level));
}

/**
 * `imageAt(level)` is the picture shrunk by √2 that many times, and
 * `levelFor(pixel)` the level whose pixels are nearest that many of the picture's wide.
 */
export function pyramidOf(picture, checkpoint) {
  const { width, height } = picture;
  const levelOf = (pixel) => Math.round(2 * Math.log2(pixel));
  const last = Math.max(0, levelOf(Math.min(width, height) / LEAST_SIDE));
  const images = [picture];
  const imageAt = (level) => {
    const shrunk = (at, from) =>
      (images[at] ??= shrink(
        images[from],
        Math.round(width / Math.SQRT2 ** at),
        Math.round(height / Math.SQRT2 ** at),
        checkpoint,
      ));
    // Halving blurs least, so each even level is made from the even one before.
    for (let even = 2; even <= level; even += 2) shrunk(even, even - 2);
    return shrunk(level, level - 1);
  };
  return {
    width,
    height,
    imageAt,
    levelFor: (pixel) => clamp(levelOf(pixel), 0, last),
  };
}
