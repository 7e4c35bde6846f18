// The main job with no phone, camera or photo of one's own.
const fs = require("node:fs/promises");
const path = require("node:path");
const { shootAndCompare } = require("../e2e/rig/compare");
const { LANDSCAPE } = require("../e2e/rig/phone");
const { inDemoStreet, walkToSpot } = require("./demoWalk");

const OUT = path.join(__dirname, "../build/demo");
const hasDisplay =
  process.platform !== "linux" ||
  Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);
const READING_MS = hasDisplay ? 2000 : 0;

// An icon is a character of its font's private range.
const inOneLine = (words) =>
  words
    .replace(/\p{Co}/gu, "")
    .trim()
    .replace(/,\n/g, ", ")
    .replace(/\n+/g, ". ");

async function keep(what, name, bytes) {
  await fs.mkdir(OUT, { recursive: true });
  await fs.writeFile(path.join(OUT, name), bytes);
  console.log(`${what}: ${path.join(OUT, name)}`);
}

async function retake(phone, street) {
  await walkToSpot(phone, street, async ({ words }) => {
    const metres = street.walker.distance().toFixed(1);
    console.log(`${metres} m from the spot: ${inOneLine(words)}`);
    await phone.page.waitForTimeout(READING_MS);
  });
  await keep("The Camera there", "camera.png", await phone.page.screenshot());
  await shootAndCompare(phone);
  const verdict = await phone.byId(/^fit-/).innerText();
  console.log(`Compare says: ${inOneLine(verdict)}`);
  await phone.byId("compare-pair").tap();
  for (const [what, name, button] of [
    ["Then", "then.jpg", "share-then"],
    ["Now", "now.jpg", "share-now"],
    ["The comparison", "slider.jpg", "compare-share"],
  ])
    await keep(what, name, (await phone.download(phone.byId(button))).bytes);
  await phone.byId("back").tap();
  await phone.byId("back").tap();
  await keep("The shot", "shot.jpg", (await phone.sharedFile()).bytes);
}

async function handOver({ page, byId }) {
  await byId("capture-compare").tap();
  console.log("The app is yours now. Close the window to end.");
  page.on("download", async (file) =>
    keep(
      "Shared",
      file.suggestedFilename(),
      await fs.readFile(await file.path()),
    ),
  );
  await page.waitForEvent("close", { timeout: 0 });
}

inDemoStreet(
  { viewport: LANDSCAPE, headless: !hasDisplay, isMobile: !hasDisplay },
  async (phone, street) => {
    await retake(phone, street);
    if (hasDisplay) await handOver(phone);
  },
);
