// A block with JPEG compression is made a JPEG file, for the system to decode.
import { concatBytes, textAt, textBytes, viewOf } from "../bytes";
import {
  frameOf,
  headerSegments,
  isJpeg,
  JPEG_END,
  JPEG_START,
  maxJpegPixels,
  partsWithoutMetadata,
  segment,
} from "../jpeg";
import {
  checkPixelCount,
  damagedFileError,
  unsupportedError,
} from "../refusals";
import { channel, copyChannel, levelTable } from "./channels";

const ADOBE = 0xee;
const QUANTISATION_TABLE = 0xdb;
const DOUBLED = levelTable((level) => (level * 255) / 128);
// A JPEG may be padded to its own blocks.
const MAX_PADDING = 32;

/** The decoder sets aside room for the size that the JPEG states, not the TIFF. */
function checkJpegSize(jpeg, page) {
  const frame = frameOf(jpeg);
  if (!frame) throw damagedFileError("TIFF");
  const [height, width] = [5, 7].map((at) =>
    viewOf(jpeg).getUint16(frame.start + at),
  );
  checkPixelCount({ width, height });
  const overflows =
    page.blocks.length > 1 &&
    Math.max(width - page.blockWidth, height - page.blockHeight) > MAX_PADDING;
  if (overflows || width * height > maxJpegPixels(jpeg))
    throw damagedFileError("TIFF");
}

export function jpegOfBlock(bytes, page, { start, end }) {
  const isOldStyle = page.compression === "old-style JPEG";
  const block = bytes.subarray((isOldStyle && page.oldJpegStart) || start, end);
  if (!isJpeg(block))
    throw isOldStyle
      ? unsupportedError("a TIFF with old-style JPEG compression")
      : damagedFileError("TIFF");
  checkJpegSize(block, page);
  // A whole JFIF file in a strip is YCbCr, whatever the tags say.
  const isYCbCr =
    page.colour === "YCbCr" || isOldStyle || textAt(block, 6, 4) === "JFIF";
  const adobe = [...textBytes("Adobe"), 0, 100, 0, 0, 0, 0, Number(isYCbCr)];
  return concatBytes([
    JPEG_START,
    segment(ADOBE, adobe),
    page.jpegTables?.subarray(2, -2) ?? [],
    ...partsWithoutMetadata(block),
    JPEG_END,
  ]);
}

/** The same JPEG with some of its four components at a flat 128, by a table of zeros. */
function flatten(jpeg, components) {
  const tableNumberAt = (component) => frameOf(jpeg).start + 12 + component * 3;
  const kept = [0, 1, 2, 3].filter((each) => !components.includes(each));
  const spare = [0, 1, 2, 3].find((number) =>
    kept.every((each) => jpeg[tableNumberAt(each)] !== number),
  );
  const scan = headerSegments(jpeg).at(-1).start;
  const flat = concatBytes([
    jpeg.subarray(0, scan),
    segment(QUANTISATION_TABLE, [spare, ...new Uint8Array(64)]),
    jpeg.subarray(scan),
  ]);
  for (const each of components) flat[tableNumberAt(each)] = spare;
  return flat;
}

/**
 * A decoder takes four components for inverted inks, and gives the first three
 * times the fourth. With one side of that product flat, it gives half the other.
 */
async function decodeFour(jpeg, decodeJpeg) {
  const three = await decodeJpeg(flatten(jpeg, [3]));
  const fourth = await decodeJpeg(flatten(jpeg, [0, 1, 2]));
  const [red, green, blue] = fourth.data;
  if (red !== green || green !== blue)
    throw unsupportedError(
      "a TIFF with JPEG compression in 4 channels on this device",
    );
  return [
    ...[0, 1, 2].map((at) => ({ pixels: three, at, table: DOUBLED })),
    { pixels: fourth, at: 0, table: DOUBLED },
  ];
}

/** Gives a function that reads the block's row `y`. */
export async function openJpegBlock(
  jpeg,
  { width, height, samples },
  decodeJpeg,
) {
  const sources =
    samples === 4
      ? await decodeFour(jpeg, decodeJpeg)
      : await decodeJpeg(jpeg).then((pixels) =>
          Array.from({ length: samples }, (_, at) => ({ pixels, at })),
        );
  const decoded = sources[0].pixels;
  if (decoded.width < width || decoded.height < height)
    throw damagedFileError("TIFF");
  return (y) => {
    const row = new Uint8Array(width * samples);
    sources.forEach(({ pixels, at, table }, to) =>
      copyChannel(
        channel(pixels.data, y * pixels.width * 4 + at, 4),
        channel(row, to, samples),
        table,
      ),
    );
    return row;
  };
}
