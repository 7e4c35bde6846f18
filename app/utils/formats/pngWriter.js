// An uncompressed PNG is the cheapest way to hand pixels and their colour
// profile to every system's decoder.
import ADLER32 from "adler-32";
import CRC32 from "crc-32";
import { concatBytes, piecesOf, textBytes, uint16, uint32 } from "./bytes";

const SIGNATURE = textBytes("\x89PNG\r\n\x1a\n");
const COLOUR_TYPE_BY_CHANNELS = { 1: 0, 2: 4, 3: 2, 4: 6 };
const NO_FILTER = [0];
const ZLIB_START = [0x78, 1];

const storedBlocks = (bytes) =>
  piecesOf(bytes, 65535).flatMap((piece) => [
    [0, ...uint16(piece.length).reverse(), ...uint16(~piece.length).reverse()],
    piece,
  ]);

// An empty last block, then the checksum.
const zlibEnd = (checksum) => [1, 0, 0, 255, 255, ...uint32(checksum)];

function chunk(name, ...parts) {
  const named = concatBytes([textBytes(name), ...parts]);
  return [uint32(named.length - 4), named, uint32(CRC32.buf(named))];
}

const profileChunk = (profile) =>
  chunk(
    "iCCP",
    textBytes("ICC\0\0"),
    ZLIB_START,
    ...storedBlocks(profile),
    zlibEnd(ADLER32.buf(profile)),
  );

// Enough for few writes, and little enough for each to be short.
const ROWS_PER_WRITE = 128;

/** Takes rows of 8-bit channels, and gives the file to `write` in parts. */
export function createPngWriter({ width, height, channels, profile }, write) {
  const format = [8, COLOUR_TYPE_BY_CHANNELS[channels], 0, 0, 0];
  const unwritten = [
    SIGNATURE,
    ...chunk("IHDR", uint32(width), uint32(height), format),
    ...(profile ? profileChunk(profile) : []),
    ...chunk("IDAT", ZLIB_START),
  ];
  const flush = () => write(concatBytes(unwritten.splice(0)));
  let checksum = 1;
  let rows = 0;

  return {
    async addRow(levels) {
      const row = concatBytes([NO_FILTER, levels]);
      checksum = ADLER32.buf(row, checksum);
      unwritten.push(...chunk("IDAT", ...storedBlocks(row)));
      if (++rows % ROWS_PER_WRITE === 0) await flush();
    },
    finish() {
      unwritten.push(...chunk("IDAT", zlibEnd(checksum)), ...chunk("IEND"));
      return flush();
    },
  };
}
