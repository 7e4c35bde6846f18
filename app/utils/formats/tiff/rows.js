// A page's rows, one byte a sample, from its strips or tiles and their planes.
import { piecesOf } from "../bytes";
import { damagedFileError } from "../refusals";
import { channel, copyChannel, levelTable } from "./channels";
import { DECODERS } from "./decompress";
import { jpegOfBlock, openJpegBlock } from "./jpegBlocks";
import { rowLevels } from "./samples";

const REVERSED_BITS = levelTable((byte) =>
  [0, 1, 2, 3, 4, 5, 6, 7].reduce(
    (bits, at) => (bits << 1) | ((byte >> at) & 1),
    0,
  ),
);

async function withReversedBits(bytes, pause) {
  const copy = new Uint8Array(bytes);
  for (const piece of piecesOf(copy)) {
    copyChannel(channel(piece), channel(piece), REVERSED_BITS);
    await pause();
  }
  return copy;
}

/** Gives a function that reads the block's row `y`, from the top down. */
async function openBlock(bytes, page, { block, height }, { decodeJpeg }) {
  const { blockWidth: width, compression } = page;
  const samples = page.samples / page.planes;
  if (compression.endsWith("JPEG"))
    return openJpegBlock(
      jpegOfBlock(bytes, page, block),
      { width, height, samples },
      decodeJpeg,
    );

  const input = bytes.subarray(block.start, block.end);
  const rowBytes = Math.ceil((width * samples * page.bits) / 8);
  const output = new Uint8Array(rowBytes * height);
  const fillTo = DECODERS[compression](input, output, page);
  return (y) => {
    const end = (y + 1) * rowBytes;
    if (fillTo(end) < end) throw damagedFileError("TIFF");
    return rowLevels(
      output.subarray(end - rowBytes, end),
      page,
      width * samples,
    );
  };
}

/** Awaits `onRow(levels)` for each row, with a pixel's samples side by side. */
export async function forEachRow(file, page, tools, onRow) {
  const bytes =
    page.isLowBitFirst && !page.compression.endsWith("JPEG")
      ? await withReversedBits(file, tools.pause)
      : file;
  const { width, samples, planes, across, down, blockHeight } = page;
  const blockSamples = page.blockWidth * samples;
  for (let band = 0; band < down; band++) {
    const height = Math.min(blockHeight, page.height - band * blockHeight);
    const parts = [];
    for (let plane = 0; plane < planes; plane++)
      for (let column = 0; column < across; column++) {
        const block = page.blocks[(plane * down + band) * across + column];
        const readRow = await openBlock(bytes, page, { block, height }, tools);
        parts.push({ readRow, plane, start: column * blockSamples });
      }

    for (let y = 0; y < height; y++) {
      const row = new Uint8Array(across * blockSamples);
      for (const { readRow, plane, start } of parts) {
        const part = row.subarray(start, start + blockSamples);
        if (planes === 1) part.set(readRow(y));
        else copyChannel(channel(readRow(y)), channel(part, plane, planes));
        await tools.pause();
      }
      await onRow(row.subarray(0, width * samples));
    }
  }
}
