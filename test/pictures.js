// Small pictures whose corners can be told apart, as RGBA `{ data, width, height }`.
import sharp from "sharp";

const COLOURS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  white: [255, 255, 255],
};

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT = Object.keys(COLOURS);

export function quarters(width, height) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      data.set(
        COLOURS[UPRIGHT[(y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1)]],
        (y * width + x) * 4,
      );
  return { data, width, height };
}

export const edit = ({ data, width, height }) =>
  sharp(Buffer.from(data), { raw: { width, height, channels: 4 } });

export async function rawOf(pipeline) {
  const { data, info } = await pipeline
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export const turned = (picture, degrees) =>
  rawOf(edit(picture).rotate((degrees + 360) % 360));

/** The pixels as stored, with no heed to an orientation tag. */
export const storedPixels = (bytes) => rawOf(sharp(Buffer.from(bytes)));

export function cornersOf({ data, width, height }) {
  return [
    [0.1, 0.1],
    [0.9, 0.1],
    [0.1, 0.9],
    [0.9, 0.9],
  ].map(([across, down]) => {
    const at =
      (Math.floor(down * height) * width + Math.floor(across * width)) * 4;
    return UPRIGHT.find((name) =>
      COLOURS[name].every(
        (level, channel) => Math.abs(level - data[at + channel]) < 100,
      ),
    );
  });
}

export const oldPhoto = (width = 90, height = 60) =>
  edit(quarters(width, height)).jpeg().toBuffer();
