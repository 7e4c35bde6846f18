// The README's picture: the built app on the demo street.
const path = require("node:path");
const sharp = require("sharp");
const { openPhone, PORTRAIT } = require("../e2e/rig/phone");
const { liningUp, streetLongAgo, streetToday } = require("../e2e/rig/street");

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
  await keep();
  await phone.fingers.gesture(
    ...liningUp(await phone.byId("viewfinder").boundingBox()),
  );
  await phone.byLabel("Fine adjust").tap();
  await phone.shoot();
  await keep();
  await phone.byId("capture-toast").tap();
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
