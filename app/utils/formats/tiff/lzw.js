const CLEAR = 256;
const END = 257;
const FIRST_ENTRY = 258;
const [MIN_WIDTH, MAX_WIDTH] = [9, 12];

export function createLzwDecoder(input, output) {
  // An entry is a stretch of the output, up to and including the next entry's first byte.
  const starts = new Uint32Array(2 ** MAX_WIDTH + 1);
  let entry = FIRST_ENTRY;
  let width = MIN_WIDTH;
  let bits = 0;
  let bitCount = 0;
  let read = 0;
  let filled = 0;

  return (end) => {
    const inputLength = input.length;
    let at = filled;
    while (at < end) {
      for (; bitCount < width; bitCount += 8)
        bits = (bits << 8) | input[read++];
      bitCount -= width;
      const code = (bits >>> bitCount) & ((1 << width) - 1);
      bits &= 255;
      if (read > inputLength || code === END || code >= entry) break;
      if (code === CLEAR) {
        entry = FIRST_ENTRY;
        width = MIN_WIDTH;
        continue;
      }
      starts[entry++] = at;
      if (code < CLEAR) output[at++] = code;
      else
        for (let from = starts[code], last = starts[code + 1]; from <= last;)
          output[at++] = output[from++];
      if (entry === 1 << width && width < MAX_WIDTH) width++;
    }
    filled = at;
    return filled;
  };
}
