import { AlphaType, ColorType } from "@shopify/react-native-skia";
import sharp from "sharp";
import { edit } from "../../../test/pictures";
import { runInBackground } from "../background/runInBackground";

async function displayCopyOf(pipeline) {
  const bytes = new Uint8Array(await pipeline.toBuffer());
  const image = await runInBackground("displayCopy", { bytes });
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return { data, ...size };
}

const filled = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

test("a picture within the limit keeps every pixel, across the tiles too", async () => {
  const size = { width: 2100, height: 2060 };
  const data = Buffer.alloc(4 * size.width * size.height);
  for (let at = 0; at < data.length; at++)
    data[at] = at % 4 === 3 ? 255 : at % 251;
  const copy = await displayCopyOf(edit({ data, ...size }).png());
  expect([copy.width, copy.height, data.equals(copy.data)]).toEqual([
    2100,
    2060,
    true,
  ]);
});

test("a picture too long for a GPU is shrunk whole, with no seam", async () => {
  const copy = await displayCopyOf(filled(9000, 90, "#c86432").png());
  expect([copy.width, copy.height]).toEqual([4096, 41]);
  expect(new Set(copy.data)).toEqual(new Set([200, 100, 50, 255]));
});

test("a wide-gamut shot is given in sRGB", async () => {
  const { data } = await displayCopyOf(
    filled(16, 16, "#e63c28").withIccProfile("p3").jpeg(),
  );
  [230, 60, 40].forEach((level, channel) =>
    expect(Math.abs(data[channel] - level)).toBeLessThan(4),
  );
});

test("what is transparent stays so", async () => {
  const { data } = await displayCopyOf(filled(4, 4, "#0000").png());
  expect(data[3]).toBe(0);
});
