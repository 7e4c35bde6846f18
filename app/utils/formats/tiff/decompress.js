// A decoder takes a block's `input` and its empty `output`, and gives `fillTo(end)`,
// which decodes about that far and tells how far it got. So one huge strip can be
// read a row at a time, which no TIFF library allows.
import { Inflate } from "pako";
import { createFaxDecoder } from "./fax";
import { createLzwDecoder } from "./lzw";

// Deflate can grow a thousandfold.
const DEFLATE_STEP = 256;

function createCopier(input, output) {
  let filled = 0;
  return (end) => {
    output.set(input.subarray(filled, end), filled);
    filled = Math.min(end, input.length);
    return filled;
  };
}

function createInflater(input, output) {
  const inflater = new Inflate();
  let read = 0;
  let filled = 0;
  inflater.onData = (bytes) => {
    const wanted = bytes.subarray(0, output.length - filled);
    output.set(wanted, filled);
    filled += wanted.length;
  };
  return (end) => {
    // The last row waits for the checksum.
    const isReady = () =>
      inflater.ended || (filled >= end && end < output.length);
    while (!isReady() && read < input.length)
      inflater.push(input.subarray(read, (read += DEFLATE_STEP)));
    return isReady() && !inflater.err ? filled : 0;
  };
}

function createPackBitsDecoder(input, output) {
  let read = 0;
  let filled = 0;
  return (end) => {
    while (filled < end && read + 1 < input.length) {
      const header = input[read++];
      if (header > 128)
        output.fill(input[read++], filled, (filled += 257 - header));
      else if (header < 128)
        for (let left = header; left >= 0; left--)
          output[filled++] = input[read++];
    }
    return filled;
  };
}

export const DECODERS = {
  none: createCopier,
  Deflate: createInflater,
  PackBits: createPackBitsDecoder,
  LZW: createLzwDecoder,
  Huffman: createFaxDecoder,
  "Group 3": createFaxDecoder,
  "Group 4": createFaxDecoder,
};
