// A BMP is the cheapest way to hand raw pixels to a system decoder: a header,
// then RGBA as it is.
const HEADER = 122;
// Puts the pixels on a 4-byte boundary.
const PIXELS_AT = 124;

// For each EXIF orientation: whether rows become columns, and which ends swap.
const TRANSPOSED = [5, 6, 7, 8];
const X_REVERSED = [2, 3, 6, 7];
const Y_REVERSED = [3, 4, 7, 8];

function emptyBitmap(width, height) {
  const bytes = new Uint8Array(PIXELS_AT + width * height * 4);
  const view = new DataView(bytes.buffer);
  bytes.set([0x42, 0x4d]);
  const fields = {
    2: bytes.length,
    10: PIXELS_AT,
    14: HEADER - 14,
    18: width,
    22: -height, // top row first
    26: 1 + (32 << 16), // one plane of 32 bits
    30: 3, // channels as the masks say
    54: 0xff,
    58: 0xff00,
    62: 0xff0000,
    66: 0xff000000,
    70: 0x73524742, // sRGB
  };
  for (const [at, value] of Object.entries(fields))
    view.setUint32(Number(at), value, true);
  return bytes;
}

/** An upright BMP, filled row by row from a picture stored in `orientation`. */
export function uprightBitmap(stored, orientation) {
  const transposed = TRANSPOSED.includes(orientation);
  const width = transposed ? stored.height : stored.width;
  const height = transposed ? stored.width : stored.height;
  const bytes = emptyBitmap(width, height);
  const pixels = new Uint32Array(bytes.buffer, PIXELS_AT);
  const across = X_REVERSED.includes(orientation) ? -1 : 1;
  const down = Y_REVERSED.includes(orientation) ? -width : width;
  const origin =
    (across < 0 ? width - 1 : 0) + (down < 0 ? (height - 1) * width : 0);
  const [perColumn, perRow] = transposed ? [down, across] : [across, down];

  function putRow(y, row) {
    const start = origin + y * perRow;
    if (perColumn === 1) pixels.set(row, start);
    else
      for (let x = 0; x < row.length; x++)
        pixels[start + x * perColumn] = row[x];
  }
  return { bytes, width, height, putRow };
}

/** Row `y` of `rgba` made `step` times smaller: each pixel the mean of a square. */
export function reducedRow(rgba, width, y, step) {
  if (step === 1) return new Uint32Array(rgba.buffer, y * width * 4, width);
  const pixels = new Uint32Array(rgba.buffer);
  const row = new Uint32Array(Math.floor(width / step));
  const count = step * step;
  for (let x = 0; x < row.length; x++) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let alpha = 0;
    for (let line = 0; line < step; line++) {
      const start = (y * step + line) * width + x * step;
      for (let at = start; at < start + step; at++) {
        const pixel = pixels[at];
        red += pixel & 255;
        green += (pixel >>> 8) & 255;
        blue += (pixel >>> 16) & 255;
        alpha += pixel >>> 24;
      }
    }
    row[x] =
      (red / count) |
      ((green / count) << 8) |
      ((blue / count) << 16) |
      ((alpha / count) << 24);
  }
  return row;
}
