// The README's picture: the built app on the demo street.
const path = require("node:path");
const sharp = require("sharp");
const { shootAndCompare } = require("../e2e/rig/compare");
const { openPhone, PORTRAIT } = require("../e2e/rig/phone");
const { streetLongAgo, streetToday } = require("../e2e/rig/street");
const { lineUpRoughly, snap } = require("./lineUp");

const GAP = 16;

async function draw() {
  const phone = await openPhone({ scene: await streetToday() });
  const screens = [];
  async function keep() {
    await phone.page.waitForTimeout(500);
    screens.push({
      input: await phone.page.screenshot(),
      top: 0,
      left: screens.length * (PORTRAIT.width + GAP),
    });
  }
  await phone.createProject("Church Street, 1924", await streetLongAgo());
  await phone.openCamera();
  await lineUpRoughly(phone);
  await keep();
  await phone.byId("overlay-outline").tap();
  await phone.slideOpacity(1);
  await phone.byText("Drawing the outline").waitFor({ state: "hidden" });
  await snap(phone);
  await keep();
  await shootAndCompare(phone);
  await keep();
  await phone.byId("back").tap();
  await phone.byId("back").tap();
  await keep();
  await phone.close();
  const width = screens.at(-1).left + PORTRAIT.width;
  await sharp({
    create: {
      width,
      height: PORTRAIT.height,
      channels: 4,
      background: "#0000",
    },
  })
    .composite(screens)
    .png({ compressionLevel: 9 })
    .toFile(path.join(__dirname, "../docs/screens.png"));
}

draw();
