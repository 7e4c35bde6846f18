// Imports every picture under a folder through the built app, and checks what the Camera draws.
const fs = require("node:fs");
const path = require("node:path");
const { expectedLook, importedLook } = require("../e2e/rig/imports");
const { DIST, openPhone } = require("../e2e/rig/phone");
const { likeness } = require("../e2e/rig/pixels");
const { dottedScene } = require("../e2e/rig/targets");

// Decoders differ in tone (PNG gamma, CMYK inks) but not in pattern. A turned,
// mirrored or inverted picture, or one that lost its transparency, falls far below this.
const MIN_LIKENESS = 0.9;

async function verdictOn(phone, file) {
  const look = await importedLook(phone, file);
  if (look.refusal)
    return {
      passed: /\.hei[cf]$/i.test(file) && /Save it as JPEG/.test(look.refusal),
      says: look.refusal,
    };
  const expected = await expectedLook(file);
  const alike = likeness(look.pixels, expected.pixels);
  return {
    passed:
      String(look.size) === String(expected.size) && alike >= MIN_LIKENESS,
    says: `${look.size.join(" × ")}, likeness ${alike.toFixed(3)}`,
  };
}

async function check(folder) {
  if (!folder || !fs.existsSync(folder))
    throw new Error("Name a folder of pictures: npm run test:photos -- DIR");
  if (!fs.existsSync(DIST))
    throw new Error("Build the app first: npm run build:web");
  const names = fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => /\.(jpe?g|png|tiff?|webp|gif|hei[cf]|avif)$/i.test(name));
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
