import { createPngWriter } from "../pngWriter";
import { createColourConverter } from "./colours";
import { forEachRow } from "./rows";

// Larger scans are reduced here, so that the PNG stays near 100 MB.
const MAX_SIDE = 6000;

/** Gives a function that takes rows, and gives a row of means after every `down` of them. */
function createReducer({ across, down }, width, channels) {
  if (across * down === 1) return (row) => row;
  const sums = new Uint32Array(width * across * channels);
  let rows = 0;
  return (row) => {
    for (let at = 0, { length } = sums; at < length; at++) sums[at] += row[at];
    if (++rows % down) return null;
    const means = new Uint8ClampedArray(width * channels);
    const span = across * channels;
    for (let x = 0, to = 0; x < width; x++)
      for (
        let first = x * span, end = first + span, last = first + channels;
        first < last;
        first++
      ) {
        let sum = 0;
        for (let at = first; at < end; at += channels) sum += sums[at];
        means[to++] = sum / (across * down);
      }
    sums.fill(0);
    return means;
  };
}

/**
 * Writes a page as a PNG, turned as it is stored, and gives the PNG's size. `tools`
 * are `write(bytes)`, `pause()` and `decodeJpeg(bytes)`, which gives RGBA pixels.
 */
export async function tiffToPng(bytes, page, tools) {
  const step = Math.ceil(Math.max(page.width, page.height) / MAX_SIDE);
  const box = {
    across: Math.min(step, page.width),
    down: Math.min(step, page.height),
  };
  const width = Math.floor(page.width / box.across);
  const height = Math.floor(page.height / box.down);
  const { convert, channels } = createColourConverter(page);
  const reduce = createReducer(box, width, channels);
  const png = createPngWriter(
    { width, height, channels, profile: page.profile },
    tools.write,
  );
  await forEachRow(bytes, page, tools, async (levels) => {
    const row = reduce(convert(levels));
    if (row) await png.addRow(row);
  });
  await png.finish();
  return { width, height };
}
