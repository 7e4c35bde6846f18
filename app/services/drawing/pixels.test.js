import sharp from "sharp";
import phone from "../../../test/fakes/phone";
import { cornersOf, oldPhoto, storedPixels } from "../../../test/pictures";
import {
  fitHomography,
  IDENTITY,
  transformPoint,
} from "../../utils/geometry/matrix";
import { readGrey, writePng } from "./pixels";
import { warpToFile } from "./warp";

const warpToJpeg = (warp) => warpToFile(warp, "jpg");
const tempFile = (bytes) => ({ uri: phone.putInCache("bin", bytes) });
const pixelsIn = ({ uri }) => storedPixels(phone.read(uri));
const drawn = async (width, height, body) =>
  tempFile(
    await sharp(
      Buffer.from(`<svg width="${width}" height="${height}">${body}</svg>`),
    )
      .png()
      .toBuffer(),
  );

/** The centre of what is bright, in fractions of the picture. */
function brightCentre({ data, width, height }) {
  const channels = data.length / (width * height);
  const sum = { x: 0, y: 0, weight: 0 };
  for (let at = 0; at < width * height; at++) {
    const weight = Math.max(0, data[at * channels] - 16);
    sum.x += weight * ((at % width) + 0.5);
    sum.y += weight * (Math.floor(at / width) + 0.5);
    sum.weight += weight;
  }
  return { x: sum.x / sum.weight / width, y: sum.y / sum.weight / height };
}

function expectDotAt(pixels, { x, y }) {
  const found = brightCentre(pixels);
  expect(
    Math.hypot((found.x - x) * pixels.width, (found.y - y) * pixels.height),
  ).toBeLessThan(0.1);
}

const DOT = { x: 0.7, y: 0.4 };
const dotted = () =>
  drawn(
    1000,
    750,
    '<rect width="1000" height="750"/><circle cx="700" cy="300" r="14" fill="#fff"/>',
  );

test("grey pixels are small, in place, and never enlarged", async () => {
  const small = await readGrey(await dotted(), 160);
  expect([small.width, small.height, small.data.length]).toEqual([
    160, 120, 19200,
  ]);
  expectDotAt(small, DOT);
  expect(await readGrey(await dotted(), 4000)).toMatchObject({
    width: 1000,
    height: 750,
  });
});

test.each([
  [
    "stripes too fine to keep",
    '<rect width="1000" height="200"/><path d="M0 100h1000" stroke="#fff" stroke-width="200" stroke-dasharray="1"/>',
  ],
  ["transparent parts", ""],
])("%s become an even grey", async (_, body) => {
  const { data } = await readGrey(await drawn(1000, 200, body), 130);
  expect(Math.max(...data.map((level) => Math.abs(level - 128)))).toBeLessThan(
    4,
  );
});

test("a PNG keeps every pixel, transparency too", async () => {
  const data = Uint8Array.of(255, 0, 0, 255, 0, 200, 0, 128, 0, 0, 0, 0);
  const png = await pixelsIn(await writePng({ data, width: 3, height: 1 }));
  expect([...png.data]).toEqual([...data]);
});

test.each([
  { width: 900, height: 600 },
  { width: 300, height: 200 },
])(
  "a perspective warp to $width px puts a dot where its matrix says",
  async (size) => {
    const matrix = fitHomography(
      [
        [0.1, 0.05, 0, 0],
        [0.95, 0.15, 1, 0],
        [0.9, 0.85, 1, 1],
        [0.05, 0.98, 0, 1],
      ].map(([x, y, toX, toY]) => ({ from: { x, y }, to: { x: toX, y: toY } })),
    );
    const warped = await pixelsIn(
      await warpToJpeg({ file: await dotted(), matrix, size }),
    );
    expect(warped).toMatchObject(size);
    expectDotAt(warped, transformPoint(matrix, DOT));
  },
);

test("a warp can mirror", async () => {
  const warped = await warpToJpeg({
    file: tempFile(await oldPhoto()),
    matrix: [-1, 0, 1, 0, 1, 0, 0, 0, 1],
    size: { width: 90, height: 60 },
  });
  expect(cornersOf(await pixelsIn(warped))).toEqual([
    "green",
    "red",
    "white",
    "blue",
  ]);
});

test("a wide-gamut shot keeps its colours", async () => {
  const background = { r: 230, g: 60, b: 40 };
  const size = { width: 16, height: 16 };
  const shot = await sharp({ create: { ...size, channels: 3, background } })
    .withIccProfile("p3")
    .jpeg()
    .toBuffer();
  const { data } = await pixelsIn(
    await warpToJpeg({ file: tempFile(shot), matrix: IDENTITY, size }),
  );
  Object.values(background).forEach((level, channel) =>
    expect(Math.abs(data[channel] - level)).toBeLessThan(4),
  );
});

test("a file that is no picture is refused with its cause", () =>
  expect(
    warpToJpeg({
      file: tempFile(Buffer.from("no picture")),
      matrix: IDENTITY,
      size: { width: 9, height: 9 },
    }),
  ).rejects.toThrow("could not be decoded"));
