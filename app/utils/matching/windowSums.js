// The matcher's hot loop: adding up windows of a map of small numbers. With no JIT
// a load costs far more than an add, so each load brings four pixels in one word.
"worklet";

/** A map's largest value. Sixteen of these fit in a byte. */
export const MAP_MAX = 15;
const GROUP = 16;

/** A map's rows, and a window's, must be whole words long. */
export function wholeWords(length) {
  return 4 * Math.ceil(length / 4);
}

/**
 * Copies `bytes` four times, each a byte further on, so that a window may begin at
 * any pixel. The `blankRows` after them stand in for the windows that a group lacks.
 */
export function packMap(bytes, stride, blankRows) {
  const copies = new Uint8Array(4 * bytes.length + stride * (blankRows + 1));
  for (let shift = 0; shift < 4; shift++)
    copies.set(bytes.subarray(shift), shift * bytes.length);
  return { words: new Int32Array(copies.buffer), stride, size: bytes.length };
}

function addGroup(sums, words, starts, wordsAcross, wordStride) {
  const [a, b, c, d, e, f, g, h, i, j, k, l, m, n, o, p] = starts;
  const { length } = sums;
  for (let row = 0, to = 0; to < length; row += wordStride)
    for (let at = row, end = row + wordsAcross; at < end; at++) {
      // prettier-ignore
      const four =
        words[at + a] + words[at + b] + words[at + c] + words[at + d] +
        words[at + e] + words[at + f] + words[at + g] + words[at + h] +
        words[at + i] + words[at + j] + words[at + k] + words[at + l] +
        words[at + m] + words[at + n] + words[at + o] + words[at + p];
      sums[to++] += (four & 0xff) | ((four & 0xff00) << 8);
      sums[to++] += ((four >> 16) & 0xff) | ((four >> 8) & 0xff0000);
    }
}

/** The sum of the map's windows of `side` by `side` pixels that begin at the indices `corners`. */
export function sumWindows({ words, stride, size }, corners, side) {
  const sums = new Int32Array((side * side) / 2);
  const starts = corners.map((at) => ((at & 3) * size + at) >> 2);
  while (starts.length % GROUP) starts.push(size);
  for (let first = 0; first < starts.length; first += GROUP)
    addGroup(
      sums,
      words,
      starts.slice(first, first + GROUP),
      side >> 2,
      stride >> 2,
    );
  return new Uint16Array(sums.buffer);
}
