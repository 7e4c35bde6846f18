// What the Camera draws for a file, beside what an independent decoder makes of it.
const sharp = require("sharp");
const { pixelsOf } = require("./pixels");
const { clearStorage } = require("./storage");

// On a colour that is in none of the pictures, so that lost transparency shows.
async function lookOf(upright, size) {
  const colour = await upright
    .resize(384, 384, { fit: "fill" })
    .toColourspace("srgb")
    .png({ compressionLevel: 0 })
    .toBuffer();
  const small = await sharp(colour)
    .flatten({ background: "#f0f" })
    .resize(96, 96, { fit: "fill" })
    .png()
    .toBuffer();
  return { size, pixels: await pixelsOf(small) };
}

async function expectedLook(bytes) {
  const { width, height } = (await sharp(bytes).metadata()).autoOrient;
  const factor = Math.min(1, 4096 / Math.max(width, height));
  return lookOf(
    sharp(bytes).autoOrient(),
    [width, height].map((side) => Math.round(side * factor)),
  );
}

async function lookOfElement(element) {
  const { size, png } = await element.locator("img").evaluate(async (image) => {
    await image.decode();
    const factor = Math.min(1, 1024 / image.naturalWidth);
    const canvas = Object.assign(document.createElement("canvas"), {
      width: image.naturalWidth * factor,
      height: image.naturalHeight * factor,
    });
    Object.assign(canvas.getContext("2d"), {
      imageSmoothingQuality: "high",
    }).drawImage(image, 0, 0, canvas.width, canvas.height);
    return {
      size: [image.naturalWidth, image.naturalHeight],
      png: canvas.toDataURL().split(",")[1],
    };
  });
  return lookOf(sharp(Buffer.from(png, "base64")), size);
}

/** Imports the file into an empty app. Gives its look, or the `refusal` shown. */
async function importedLook(phone, file, name) {
  await clearStorage(phone.page);
  await phone.page.reload();
  await phone.byId("new-project").tap();
  await phone.byId("project-name").fill("Import");
  await phone.pick(file, name);
  await phone
    .byId("overlay-preview")
    .or(phone.byId("form-error"))
    .waitFor({ timeout: 120000 });
  if (await phone.byId("form-error").count())
    return { refusal: await phone.byId("form-error").textContent() };
  await phone.byId("save-project").tap();
  await phone.openCamera();
  return lookOfElement(phone.byId("overlay"));
}

/** Picks the file in the form that is open, and gives the look of its preview. */
async function previewLook(phone, file) {
  const preview = phone.byId("overlay-preview");
  const earlier = await preview
    .locator("img")
    .evaluateAll(([image]) => image?.src);
  await phone.pick(file);
  await preview.locator(`img[src]:not([src="${earlier}"])`).waitFor();
  return lookOfElement(preview);
}

module.exports = { expectedLook, importedLook, previewLook };
