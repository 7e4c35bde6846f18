// The main job with no phone, camera or photo of one's own.
const fs = require("node:fs/promises");
const path = require("node:path");
const { shootAndCompare } = require("../e2e/rig/compare");
const { LANDSCAPE, openPhone } = require("../e2e/rig/phone");
const { streetLongAgo, streetToday } = require("../e2e/rig/street");
const { lineUpRoughly, snap } = require("./lineUp");

const OUT = path.join(__dirname, "../build/demo");
const hasDisplay =
  process.platform !== "linux" ||
  Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);

async function keep(what, name, bytes) {
  await fs.mkdir(OUT, { recursive: true });
  await fs.writeFile(path.join(OUT, name), bytes);
  console.log(`${what}: ${path.join(OUT, name)}`);
}

async function handOver({ page }) {
  console.log("Click Snap. Press the shutter, then click Saved.");
  console.log("Close the window to end.");
  page.on("download", async (file) =>
    keep(
      "Shared",
      file.suggestedFilename(),
      await fs.readFile(await file.path()),
    ),
  );
  await page.waitForEvent("close", { timeout: 0 });
}

async function retake(phone) {
  await lineUpRoughly(phone);
  await snap(phone);
  await keep(
    "The lined-up viewfinder",
    "camera.png",
    await phone.page.screenshot(),
  );
  await shootAndCompare(phone);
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

async function demo() {
  const phone = await openPhone({
    scene: await streetToday(),
    viewport: LANDSCAPE,
    headless: !hasDisplay,
    isMobile: !hasDisplay,
  });
  try {
    await phone.createProject("Church Street, 1924", await streetLongAgo());
    await phone.openCamera();
    await (hasDisplay ? handOver(phone) : retake(phone));
  } finally {
    await phone.close();
  }
}

demo();
