// One picture in the forms that scanners, editors and archives write, for Jest and the browser.
const { deflateSync } = require("node:zlib");
const sharp = require("sharp");
const { bmpOf, greyProfile, tiffOf } = require("./writers");

// Odd sides, so that rows need padding and the last strip or tile is partial.
const SIZE = { width: 75, height: 53 };

/** The samples that `samplesOf([red, green, blue, alpha])` gives for each pixel. */
const draw = (samplesOf) =>
  Array.from({ length: SIZE.width * SIZE.height }, (_, at) => {
    const [x, y] = [at % SIZE.width, Math.floor(at / SIZE.width)];
    return samplesOf([20 + x * 3, 240 - x - y * 2, 30 + y * 4, 255 - y * 3]);
  }).flat();

const rgb = ([red, green, blue]) => [red, green, blue];
const grey = ([, green]) => green;
function cmyk(pixel) {
  const lightest = Math.max(...rgb(pixel));
  return [
    ...rgb(pixel).map((level) => 255 * (1 - level / lightest)),
    255 - lightest,
  ];
}
const LOOKS = {
  colour: draw((pixel) => [...rgb(pixel), 255]),
  grey: draw(([, green]) => [green, green, green, 255]),
  clear: draw((pixel) => pixel),
};

const picture = (look) =>
  sharp(Buffer.from(LOOKS[look]), { raw: { ...SIZE, channels: 4 } });
const inColour = () => picture("colour").removeAlpha();
const inGrey = () => picture("grey").removeAlpha().toColourspace("b-w");
const saved = (pipeline, format, options) =>
  pipeline.toFormat(format, options).toBuffer();

const bytesOf = (Type, values) => Buffer.from(Type.from(values).buffer);
const light = (level) => ((level / 255 + 0.055) / 1.055) ** 2.4;
const half = (share) => {
  const exponent = Math.floor(Math.log2(share));
  return ((exponent + 15) << 10) + (share / 2 ** exponent - 1) * 1024;
};
const rowsOf = (values) => {
  const length = values.length / SIZE.height;
  return Array.from({ length: SIZE.height }, (_, y) =>
    values.slice(y * length, (y + 1) * length),
  );
};
const differences = (row) => row.map((value, at) => value - (row[at - 3] ?? 0));
const highBytesFirst = (row) =>
  [3, 2, 1, 0].flatMap((byte) =>
    [...bytesOf(Float32Array, row)].filter((_, at) => at % 4 === byte),
  );
const reversedBits = (bytes) =>
  bytes.map((byte) =>
    parseInt([...byte.toString(2).padStart(8, "0")].reverse().join(""), 2),
  );

const GREY = { ...SIZE, photometric: 1 };
const RGB = { ...SIZE, photometric: 2, samples: 3 };
const plainTiff = (samplesOf, ...pages) =>
  tiffOf([bytesOf(Uint8ClampedArray, draw(samplesOf))], ...pages);

const LZW = { compression: "lzw" };
// At this quality libvips keeps RGB; under 90 it writes YCbCr.
const JPEG = { compression: "jpeg", quality: 98 };
const JPEG_STRIPS = { ...JPEG, tileHeight: 16 };

// How each orientation's pixels are stored, from the upright picture.
const STORED = {
  2: [0, true],
  3: [180, false],
  4: [180, true],
  5: [270, true],
  6: [270, false],
  7: [90, true],
  8: [90, false],
};

async function turned(format, orientation) {
  const [degrees, isMirrored] = STORED[orientation];
  const mirrored = await saved(inColour().flop(isMirrored), "png");
  const stored = await sharp(mirrored).rotate(degrees).toBuffer();
  return saved(
    sharp(stored).withMetadata({ orientation }),
    format,
    format === "jpeg" ? { quality: 98 } : { ...LZW, lossless: true },
  );
}

// sharp writes four components only for inks, which it inverts.
function jpegOfFour(samplesOf) {
  const inks = plainTiff(
    (pixel) => samplesOf(pixel).map((level) => 255 - level),
    {
      ...SIZE,
      photometric: 5,
      samples: 4,
    },
  );
  return saved(
    sharp(inks).pipelineColourspace("cmyk").toColourspace("cmyk"),
    "jpeg",
    { quality: 98 },
  );
}

const unended = async (options, missing) =>
  (await saved(inColour(), "jpeg", { quality: 98, ...options })).subarray(
    0,
    -missing,
  );

/** By how each should look, then by form: a function that gives the file. */
const SCANS = {
  grey: {
    "TIFF as one JPEG": () => saved(inGrey(), "tiff", JPEG),
    "TIFF in JPEG strips": () => saved(inGrey(), "tiff", JPEG_STRIPS),
    "TIFF in half floats": () =>
      tiffOf(
        [
          bytesOf(
            Uint16Array,
            draw((pixel) => half(grey(pixel) / 255)),
          ),
        ],
        { ...GREY, bits: 16, sampleFormat: 3 },
      ),
    "TIFF with the low bit first": () =>
      tiffOf([reversedBits(deflateSync(Buffer.from(draw(grey))))], {
        ...GREY,
        compression: 8,
        fillOrder: 2,
      }),
    "TIFF in which zero is white": () =>
      plainTiff((pixel) => 255 - grey(pixel), { ...GREY, photometric: 0 }),
    "TIFF with a gamma 1.8 profile": () =>
      plainTiff((pixel) => 255 * light(grey(pixel)) ** (1 / 1.8), {
        ...GREY,
        profile: greyProfile(1.8),
      }),
    "TIFF with an infrared channel": () =>
      plainTiff((pixel) => [grey(pixel), 9], {
        ...GREY,
        samples: 2,
        extraSamples: 0,
      }),
  },
  colour: {
    "TIFF as one RGB JPEG, in Display P3": () =>
      saved(inColour().withIccProfile("p3"), "tiff", JPEG),
    "TIFF in a pyramid of YCbCr JPEG tiles": () =>
      saved(inColour(), "tiff", {
        quality: 89,
        tile: true,
        pyramid: true,
        tileWidth: 32,
        tileHeight: 32,
      }),
    "TIFF in Display P3": () =>
      saved(inColour().withIccProfile("p3"), "tiff", LZW),
    "TIFF with an infrared channel": () =>
      plainTiff((pixel) => [...rgb(pixel), 9], {
        ...RGB,
        samples: 4,
        extraSamples: 0,
      }),
    "TIFF as one CMYK JPEG": async () =>
      tiffOf([await jpegOfFour(cmyk)], {
        ...SIZE,
        photometric: 5,
        samples: 4,
        compression: 7,
      }),
    "TIFF as one old-style JPEG": async () =>
      tiffOf([await saved(inColour(), "jpeg", { quality: 98 })], {
        ...RGB,
        photometric: 6,
        compression: 6,
        oldJpegStart: 8,
      }),
    "TIFF in separate planes": () =>
      tiffOf(
        [0, 1, 2].map((plane) => Buffer.from(draw((pixel) => pixel[plane]))),
        { ...RGB, planar: 2 },
      ),
    "TIFF in 16 bits, big-endian and predicted": () =>
      tiffOf(
        [
          deflateSync(
            bytesOf(
              Uint16Array,
              rowsOf(draw(rgb).map((level) => level * 256 + 99)).flatMap(
                differences,
              ),
            ).swap16(),
          ),
        ],
        { ...RGB, isBigEndian: true, bits: 16, compression: 8, predictor: 2 },
      ),
    "TIFF in predicted floats": () =>
      tiffOf(
        [
          deflateSync(
            Buffer.from(
              rowsOf(draw(rgb).map((level) => level / 255))
                .map(highBytesFirst)
                .flatMap(differences),
            ),
          ),
        ],
        { ...RGB, bits: 32, sampleFormat: 3, compression: 8, predictor: 3 },
      ),
    BMP: () => bmpOf(draw(rgb), SIZE),
    "JPEG with no end marker": () => unended({}, 2),
    "JPEG with half an end marker": () => unended({}, 1),
    "progressive JPEG with no end marker": () =>
      unended({ progressive: true }, 2),
  },
  clear: {
    "TIFF as one JPEG": async () =>
      tiffOf([await jpegOfFour((pixel) => pixel)], {
        ...RGB,
        samples: 4,
        extraSamples: 2,
        compression: 7,
      }),
    "TIFF with premultiplied alpha": () =>
      plainTiff(
        (pixel) => [
          ...rgb(pixel).map((level) => (level * pixel[3]) / 255),
          pixel[3],
        ],
        { ...RGB, samples: 4, extraSamples: 1 },
      ),
    "TIFF with a saved selection before its alpha": () =>
      plainTiff((pixel) => [...rgb(pixel), 9, pixel[3]], {
        ...RGB,
        samples: 5,
        extraSamples: [0, 2],
      }),
  },
};

/** `[look, form, make]` for each. */
const scans = Object.entries(SCANS).flatMap(([look, forms]) =>
  Object.entries(forms).map(([form, make]) => [look, form, make]),
);

const pngOf = (look) => saved(picture(look), "png");

/** In levels of 255, between two `{ data }`. */
const meanError = (a, b) =>
  a.data.reduce((sum, level, at) => sum + Math.abs(level - b.data[at]), 0) /
  a.data.length;

module.exports = { scans, turned, pngOf, meanError };
