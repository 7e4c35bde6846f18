// Imports every picture under a folder through the built app, and checks what the Camera draws.
const fs = require("node:fs");
const path = require("node:path");
const sharp = require("sharp");
const { expectedLook, importedLook } = require("../e2e/rig/imports");
const { DIST, openPhone } = require("../e2e/rig/phone");
const { likeness } = require("../e2e/rig/pixels");
const { dottedScene } = require("../e2e/rig/targets");
const { meanError } = require("../test/scans");

// Decoders differ in tone (PNG gamma, CMYK inks) but not in pattern. A turned,
// mirrored or inverted picture, or one that lost its transparency, falls far below this.
const MIN_LIKENESS = 0.9;

// In levels of 255. A colour profile that is ignored costs more than this.
const MAX_TONE_ERROR = 2;

/** A PNG may show how its neighbours should look: grey.png for grey.bmp and grey-jpeg.tif. */
function referenceFor(file) {
  const [stem] = path.basename(file).split(/[-.]/);
  const png = path.join(path.dirname(file), `${stem}.png`);
  return png !== file && fs.existsSync(png) ? png : null;
}

// Small, so that the grain of a JPEG does not count.
async function tonesOf({ pixels: { data, width, height } }) {
  const small = sharp(data, { raw: { width, height, channels: 3 } }).resize(16);
  return { data: await small.raw().toBuffer() };
}

async function verdictOn(phone, file) {
  const look = await importedLook(phone, file);
  if (look.refusal)
    return {
      passed: /\.hei[cf]$/i.test(file) && /Save it as JPEG/.test(look.refusal),
      says: look.refusal,
    };
  const reference = referenceFor(file);
  const expected = await expectedLook(reference ?? file);
  const alike = likeness(look.pixels, expected.pixels);
  const mean = meanError(await tonesOf(look), await tonesOf(expected));
  return {
    passed:
      String(look.size) === String(expected.size) &&
      alike >= MIN_LIKENESS &&
      (!reference || mean <= MAX_TONE_ERROR),
    says: `${look.size.join(" × ")}, likeness ${alike.toFixed(3)}, ${mean.toFixed(1)} levels off`,
  };
}

async function check(folder) {
  if (!folder || !fs.existsSync(folder))
    throw new Error("Name a folder of pictures: npm run test:photos -- DIR");
  if (!fs.existsSync(DIST))
    throw new Error("Build the app first: npm run build:web");
  const names = fs
    .readdirSync(folder, { recursive: true })
    .filter((name) =>
      /\.(jpe?g|png|tiff?|webp|gif|bmp|hei[cf]|avif)$/i.test(name),
    );
  if (names.length === 0) throw new Error(`There are no pictures in ${folder}`);
  const phone = await openPhone({ scene: await dottedScene(400) });
  let failed = 0;
  for (const name of names.sort()) {
    const { passed, says } = await verdictOn(
      phone,
      path.resolve(folder, name),
    ).catch(({ message }) => ({ says: message }));
    console.log(`${passed ? "ok  " : "FAIL"} ${name}: ${says}`);
    if (!passed) failed += 1;
  }
  await phone.close();
  console.log(`${names.length - failed} passed, ${failed} failed`);
  process.exitCode = failed ? 1 : 0;
}

check(process.argv[2]).catch(({ message }) => {
  console.error(message);
  process.exitCode = 1;
});
