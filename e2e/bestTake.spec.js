const sharp = require("sharp");
const { LANDSCAPE } = require("./rig/phone");
const { test, expect } = require("./rig/test");
const { enterStreet } = require("./rig/walkableStreet");

const AIM = { yaw: 0, pitch: 6, roll: 0 };

test("marks the sharp take from the right spot, and shows it beside others in landscape", async ({
  launch,
}) => {
  const phone = await launch({ viewport: LANDSCAPE });
  const street = await enterStreet(phone, { seed: 1, distance: 0 });
  await phone.createProject("Square", street.oldPhoto);
  await phone.openCamera();
  const blurred = (view) => sharp(view).blur(3).jpeg().toBuffer();
  for (const [x, spoil] of [[2], [0.15], [0, blurred]]) {
    await street.lookFrom({ x, z: 0, ...AIM }, spoil);
    await phone.byId("snap").tap();
    await phone.byId(/^fit-/).waitFor();
    await phone.shoot();
    await phone.byId("capture-toast").waitFor({ state: "hidden" });
  }
  await phone.byId("back").tap();

  const rows = phone.byId("capture-item");
  await expect(rows.getByTestId(/^fit-/)).toHaveCount(3);
  await expect(rows.filter({ hasText: "Best fit" })).toHaveText([/Take 2/]);
  const ad = await phone.byId("ad-banner").boundingBox();
  const second = await rows.nth(1).boundingBox();
  expect(second.y + second.height).toBeLessThan(ad.y);
});
