const { compareReady } = require("./rig/compare");
const { textFaults } = require("./rig/largeText");
const { LANDSCAPE, PORTRAIT } = require("./rig/phone");
const { difference } = require("./rig/pixels");
const { streetLongAgo } = require("./rig/street");
const { motion } = require("./rig/targets");
const { test, expect, expectWithin } = require("./rig/test");
const { enterStreet, followGuide } = require("./rig/walkableStreet");

async function standInStreet(
  launch,
  { viewport = LANDSCAPE, seed = 1, photo } = {},
) {
  const phone = await launch({ viewport });
  const street = await enterStreet(phone, { seed, distance: 4 });
  await phone.createProject("Street", photo ?? street.oldPhoto);
  await phone.openCamera();
  return { phone, street };
}

async function stepAside(phone, street) {
  await phone.byId("guide").tap();
  await phone.byId("guide-step").waitFor();
  await street.walk({ right: 1 });
}

for (const [name, viewport, seed] of [
  ["in landscape", LANDSCAPE, 1],
  ["upright on a small phone", { width: 320, height: 568 }, 2],
])
  test(`Guide walks you to the old photographer's spot ${name}, where the shot fits throughout`, async ({
    launch,
  }) => {
    const { phone, street } = await standInStreet(launch, { viewport, seed });
    const frame = await phone.byId("viewfinder").boundingBox();
    await phone.byId("guide").tap();
    const heard = await followGuide(phone, street, {
      async onAdvice() {
        expect(await textFaults(phone.page)).toEqual([]);
        expect(await phone.byId("viewfinder").boundingBox()).toEqual(frame);
      },
    });
    expect(heard.map(({ id }) => id).join(" ")).toMatch(
      /^guide-step .*guide-way .*guide-here$/,
    );
    expectWithin("metres from the spot", street.walker.distance(), 0.6);

    await phone.shoot();
    await expect(phone.byId("guide-here")).toBeVisible();
    await phone.byId("capture-toast").tap();
    await compareReady(phone);
    await expect(phone.byId("fit-whole")).toBeVisible();
    await phone.byId("back").tap();
    await expect(phone.byId("guide")).not.toBeChecked();
  });

test("Snap points to Guide; opacity works while it guides, a zoom and a turn restart it, and one Undo takes it all back", async ({
  launch,
}) => {
  const { phone, street } = await standInStreet(launch);
  await phone.byId("snap").tap();
  await expect(phone.byId("fit-partial")).toContainText("Guide");
  await phone.byLabel("Undo").tap();
  const home = await phone.byId("overlay").boundingBox();

  await stepAside(phone, street);
  await phone.byId("guide-way").waitFor();
  await phone.slideOpacity(0);
  const bare = await phone.see("viewfinder");
  await phone.slideOpacity(1);
  expect(difference(bare, await phone.see("viewfinder")).worst).toBeGreaterThan(
    50,
  );
  await expect(phone.byId("guide-way")).toBeVisible();

  await phone.tapTool("mode-camera");
  const fingers = [
    await phone.pointOn("viewfinder", 0.4),
    await phone.pointOn("viewfinder", 0.6),
  ];
  await phone.fingers.gesture(fingers, motion({ factor: 1.2 })(...fingers));
  await phone.byId("guide-step").waitFor();
  await street.walk({ right: -1 });
  await phone.byId("guide-way").waitFor();
  await phone.page.setViewportSize(PORTRAIT);
  await phone.byId("guide-step").waitFor();
  await phone.page.setViewportSize(LANDSCAPE);

  await phone.byLabel("Undo").tap();
  await expect(phone.byId("guide")).not.toBeChecked();
  await expect(phone.byLabel("Undo")).toBeDisabled();
  await expect.poll(() => phone.byId("overlay").boundingBox()).toEqual(home);
});

test("in another street it gives no way, and says what to try", async ({
  launch,
}) => {
  const { phone, street } = await standInStreet(launch, {
    photo: await streetLongAgo(),
  });
  await stepAside(phone, street);
  await expect(phone.byId("guide-unsure")).toContainText("Aim at the scene");
  await expect(phone.byId("walk-arrow")).toBeHidden();
  await expect(phone.byLabel("Undo")).toBeDisabled();
});
