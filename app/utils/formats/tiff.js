// TIFF for systems that have no decoder for it. utif2 names tags "t" + number.
import UTIF from "utif2";
import { reducedRow, uprightBitmap } from "./bmp";
import {
  checkPixelCount,
  truncatedFileError,
  undecodableError,
} from "./imageFile";

// Larger scans are reduced here, so that the raw bitmap stays near 100 MB.
const MAX_BITMAP_SIDE = 6000;
const BAND_PIXELS = 500000;
const COMPRESSIONS = [1, 2, 3, 4, 5, 6, 7, 8, 32773, 32946];
const JPEG_COMPRESSIONS = [6, 7];
const [WHITE_IS_ZERO, GREY, RGB, PALETTE, CMYK, YCBCR] = [0, 1, 2, 3, 5, 6];

const tag = (page, number, otherwise) => page[`t${number}`]?.[0] ?? otherwise;
const bufferOf = (bytes) =>
  bytes.length === bytes.buffer.byteLength
    ? bytes.buffer
    : bytes.slice().buffer;
const partTags = (page) => (page.t322 ? ["t324", "t325"] : ["t273", "t279"]);

function mainPage(bytes) {
  const isBigTiff = bytes[2] === 0x2b || bytes[3] === 0x2b;
  if (isBigTiff) throw undecodableError("BigTIFF");
  const pages = UTIF.decode(bufferOf(bytes), { parseMN: false }).filter(
    (page) => page.t256 && page.t257,
  );
  // Bit 0 of NewSubfileType marks a preview.
  const page = pages.find((each) => !(tag(each, 254, 0) & 1)) ?? pages[0];
  // Tags that lie past the end of the file read as zero.
  if (!page || page.t0 || page.t258?.includes(0)) throw truncatedFileError();
  const [offsets, lengths] = partTags(page).map((name) => page[name]);
  if (
    !offsets?.every(
      (offset, part) =>
        offset > 0 && offset + (lengths?.[part] ?? 1) <= bytes.length,
    )
  )
    throw truncatedFileError();
  return page;
}

export function inspectTiff(bytes) {
  const page = mainPage(bytes);
  const size = { width: tag(page, 256), height: tag(page, 257) };
  checkPixelCount(size);
  return {
    type: "tif",
    ...size,
    orientation: tag(page, 274, 1),
    mayHaveAlpha: Boolean(page.t338),
    page,
  };
}

/** utif2 reads only interleaved samples, so each plane is read as a grey picture. */
function decodePlanes(buffer, page) {
  const samples = tag(page, 277, 1);
  const depth = tag(page, 258, 1) / 8;
  let data;
  for (let plane = 0; plane < samples; plane++) {
    const grey = { ...page, t277: [1], t258: [depth * 8], t284: [1] };
    for (const name of partTags(page)) {
      const parts = page[name].length / samples;
      grey[name] = page[name].slice(plane * parts, (plane + 1) * parts);
    }
    UTIF.decodeImage(buffer, grey);
    data ??= new Uint8Array(grey.data.length * samples);
    for (let at = 0; at < grey.data.length; at++)
      data[(at - (at % depth)) * samples + plane * depth + (at % depth)] =
        grey.data[at];
  }
  return { ...page, data };
}

function decodeSamples(bytes, page) {
  if (!COMPRESSIONS.includes(tag(page, 259, 1))) throw undecodableError("TIFF");
  if (tag(page, 284) === 2 && tag(page, 277, 1) > 1)
    return decodePlanes(bufferOf(bytes), page);
  const decoded = { ...page };
  UTIF.decodeImage(bufferOf(bytes), decoded);
  return decoded;
}

// utif2 paints what it does not know blank or scrambled, and says nothing.
function isKnownLayout(page) {
  const bits = tag(page, 258, 1);
  const samples = tag(page, 277, 1);
  return {
    [WHITE_IS_ZERO]: samples === 1 && [1, 4, 8, 16].includes(bits),
    [GREY]:
      samples === 1 ? [1, 2, 4, 8, 16].includes(bits) : [8, 16].includes(bits),
    [RGB]: bits === 8 || (bits === 16 && samples <= 4),
    [PALETTE]: bits <= 8,
    [CMYK]: [8, 16].includes(bits),
    [YCBCR]: JPEG_COMPRESSIONS.includes(tag(page, 259)),
  }[tag(page, 262, bits === 1 ? WHITE_IS_ZERO : RGB)];
}

/** utif2's conversion, with the grey and CMYK layouts that it lacks brought to ones it has. */
function rgbaOf(band) {
  const [colour, bits, samples] = [
    tag(band, 262),
    tag(band, 258, 1),
    tag(band, 277, 1),
  ];
  if (bits === 16 && (colour === CMYK || (colour === GREY && samples > 1)))
    return rgbaOf({
      ...band,
      t258: [8],
      data: band.data.filter((_, at) => at & 1),
    });
  if (colour === GREY && bits === 4)
    return rgbaOf({
      ...band,
      t262: [WHITE_IS_ZERO],
      data: band.data.map((byte) => ~byte),
    });
  // For CMYK it reads one byte past the end, and loses the last pixel without it.
  if (colour === CMYK) {
    const data = new Uint8Array(band.data.length + 1);
    data.set(band.data);
    return UTIF.toRGBA8({ ...band, data });
  }
  const rgba = UTIF.toRGBA8(colour === YCBCR ? { ...band, t262: [RGB] } : band);
  if (colour === GREY && samples > 1)
    for (let at = 0; at < rgba.length / 4; at++)
      rgba[at * 4 + 3] = band.data[at * samples + 1];
  return rgba;
}

/** Works in bands to bound memory, and awaits `pause` after each. */
export async function tiffToBitmap(
  bytes,
  { page, width, height, orientation },
  pause,
) {
  if (!isKnownLayout(page)) throw undecodableError("TIFF");
  const decoded = decodeSamples(bytes, page);
  const step = Math.min(
    width,
    height,
    Math.ceil(Math.max(width, height) / MAX_BITMAP_SIDE),
  );
  const reduced = {
    width: Math.floor(width / step),
    height: Math.floor(height / step),
  };
  const bitmap = uprightBitmap(reduced, orientation);
  const rowBytes =
    Math.ceil((width * tag(decoded, 258, 1) * tag(decoded, 277, 1)) / 8) * step;
  const bandRows = Math.ceil(BAND_PIXELS / (width * step));
  for (let top = 0; top < reduced.height; top += bandRows) {
    const rows = Math.min(bandRows, reduced.height - top);
    const data = decoded.data.slice(top * rowBytes, (top + rows) * rowBytes);
    const rgba = rgbaOf({ ...decoded, width, height: rows * step, data });
    for (let y = 0; y < rows; y++)
      bitmap.putRow(top + y, reducedRow(rgba, width, y, step));
    await pause();
  }
  return bitmap;
}
