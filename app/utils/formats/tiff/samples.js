// From a row as it is stored to one byte a sample.
import { unsupportedError } from "../refusals";
import { channel, copyChannel } from "./channels";

const [DIFFERENCES, FLOAT_DIFFERENCES] = [2, 3];
const PREDICTED = ["LZW", "Deflate"];
const INTEGERS = { 8: Uint8Array, 16: Uint16Array, 32: Uint32Array };
// Highlights may overshoot 1 a little. Beyond this, the file has a scale of its own.
const MAX_FLOAT = 8;

function addUp(values, stride) {
  for (let at = stride, { length } = values; at < length; at++)
    values[at] += values[at - stride];
  return values;
}

/** The float predictor stores all the high bytes first, and the low bytes last. */
function gatherBytes(row, size) {
  const gathered = new Uint8Array(row.length);
  for (let byte = size - 1, from = 0; byte >= 0; byte--)
    for (let to = byte, { length } = row; to < length; to += size)
      gathered[to] = row[from++];
  return gathered;
}

function swapBytes(row, bits) {
  new (INTEGERS[bits] ?? Float64Array)(row.reverse().buffer).reverse();
}

/** The samples as a little-endian buffer, with any predictor undone. */
function restore(stored, page) {
  const { bits, compression } = page;
  const stride = page.samples / page.planes;
  const predictor = PREDICTED.includes(compression) && page.predictor;
  const row = stored.slice();
  if (predictor === FLOAT_DIFFERENCES)
    return gatherBytes(addUp(row, stride), bits / 8).buffer;
  if (bits > 8 && !page.isLittleEndian) swapBytes(row, bits);
  if (predictor === DIFFERENCES) addUp(new INTEGERS[bits](row.buffer), stride);
  return row.buffer;
}

function fromHalf(half) {
  const sign = half & 0x8000 ? -1 : 1;
  // Numbers too small to see are not told apart.
  return sign * (1 + (half & 1023) / 1024) * 2 ** (((half >> 10) & 31) - 15);
}

function floatLevels(buffer, bits) {
  const values =
    bits === 16
      ? new Float32Array(new Uint16Array(buffer)).map(fromHalf)
      : new (bits === 32 ? Float32Array : Float64Array)(buffer);
  const levels = new Uint8ClampedArray(values.length);
  for (let at = 0, { length } = values; at < length; at++) {
    if (values[at] > MAX_FLOAT)
      throw unsupportedError("a TIFF whose float samples go far above 1");
    levels[at] = values[at] * 255;
  }
  return levels;
}

function highBytes(buffer, size) {
  const bytes = new Uint8Array(buffer);
  if (size === 1) return bytes;
  const levels = new Uint8Array(bytes.length / size);
  copyChannel(channel(bytes, size - 1, size), channel(levels));
  return levels;
}

function unpackBits(row, bits, count) {
  const levels = new Uint8ClampedArray(count);
  const scale = 255 / (2 ** bits - 1);
  for (let at = 0, read = 0, held = 0, heldCount = 0; at < count; at++) {
    for (; heldCount < bits; heldCount += 8) held = (held << 8) | row[read++];
    heldCount -= bits;
    levels[at] = (held >> heldCount) * scale;
    held &= (1 << heldCount) - 1;
  }
  return levels;
}

export function rowLevels(row, page, count) {
  const { bits } = page;
  if (bits % 8) return unpackBits(row, bits, count);
  const buffer = restore(row, page);
  return page.sampleFormat === "float"
    ? floatLevels(buffer, bits)
    : highBytes(buffer, bits / 8);
}
