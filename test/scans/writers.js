// Files in forms that sharp cannot write.
const TAGS = {
  subfileType: 254,
  width: 256,
  height: 257,
  bits: 258,
  compression: 259,
  photometric: 262,
  fillOrder: 266,
  offsets: 273,
  samples: 277,
  rowsPerStrip: 278,
  lengths: 279,
  planar: 284,
  faxOptions: 292,
  predictor: 317,
  palette: 320,
  extraSamples: 338,
  sampleFormat: 339,
  oldJpegStart: 513,
  exifPointer: 34665,
  profile: 34675,
};
const [SHORT, LONG, BYTES] = [3, 4, 7];

/** A TIFF with its strips from byte 8 on, and a directory for each of `pages`. */
function tiffOf(strips, ...pages) {
  const { isBigEndian } = pages[0];
  const numbers = (Type, values) => {
    const bytes = Buffer.from(Type.from(values).buffer);
    return isBigEndian ? bytes[`swap${Type.BYTES_PER_ELEMENT * 8}`]() : bytes;
  };
  const shorts = (...values) => numbers(Uint16Array, values);
  const longs = (...values) => numbers(Uint32Array, values);
  let body = Buffer.alloc(0);
  function append(...parts) {
    const start = 8 + body.length;
    body = Buffer.concat([body, ...parts]);
    return start;
  }

  function entry(tag, value) {
    const values = Buffer.isBuffer(value) ? value : [value].flat();
    const [type, bytes] = Buffer.isBuffer(value)
      ? [BYTES, value]
      : Math.max(...values) > 65535
        ? [LONG, longs(...values)]
        : [SHORT, shorts(...values)];
    const field = bytes.length > 4 ? longs(append(bytes)) : bytes;
    return Buffer.concat([shorts(tag, type), longs(values.length), field], 12);
  }

  const offsets = strips.map((strip) => append(strip));
  const lengths = strips.map((strip) => strip.length);
  const first = pages.reduceRight((next, page) => {
    const tags = { offsets, lengths, bits: 8, ...page };
    const entries = Object.keys(TAGS)
      .filter((name) => tags[name] !== undefined)
      .map((name) => entry(TAGS[name], tags[name]));
    return append(shorts(entries.length), ...entries, longs(next));
  }, 0);
  return Buffer.concat([
    Buffer.from(isBigEndian ? "MM" : "II"),
    shorts(42),
    longs(first),
    body,
  ]);
}

/** A 24-bit BMP of RGB levels, bottom row first. */
function bmpOf(rgb, { width, height }) {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const file = Buffer.alloc(54 + rowBytes * height);
  file.write("BM");
  [file.length, 0, 54, 40, width, height, 1 + (24 << 16)].forEach((value, at) =>
    file.writeUInt32LE(value, 2 + at * 4),
  );
  rgb.forEach((level, at) => {
    const [y, column] = [Math.floor(at / (width * 3)), at % (width * 3)];
    file[54 + (height - 1 - y) * rowBytes + column + 2 - 2 * (at % 3)] = level;
  });
  return file;
}

/** The ICC profile of grey levels with a plain gamma. */
function greyProfile(gamma) {
  const profile = Buffer.alloc(192);
  const d50 = "0000f6d6000100000000d32d";
  profile.writeUInt32BE(profile.length);
  profile.write("\x02\x10\0\0mntrGRAYXYZ ", 8);
  profile.write("acsp", 36);
  profile.write(d50, 68, "hex");
  profile.write(
    "\0\0\0\x02wtpt\0\0\0\x9c\0\0\0\x14kTRC\0\0\0\xb0\0\0\0\x0eXYZ ",
    128,
    "latin1",
  );
  profile.write(d50, 164, "hex");
  profile.write("curv\0\0\0\0\0\0\0\x01", 176);
  profile.writeUInt16BE(Math.round(gamma * 256), 188);
  return profile;
}

module.exports = { tiffOf, bmpOf, greyProfile };
