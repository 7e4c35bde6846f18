const { textFaults } = require("./rig/largeText");
const { carryDots, dottedPhoto, motion } = require("./rig/targets");
const { test, expect } = require("./rig/test");

const ROLES = ["button", "switch", "radio", "slider"];
const TOOLS = [
  "Overlay",
  "Camera",
  "Hide overlay",
  "Grid: off",
  "Flip horizontal",
  "Flip vertical",
  "Blink",
  "Fine adjust",
  "Reset alignment",
];
const FIXED = ["viewfinder", "opacity-slider", "shutter", "camera-tools"];

const labelsOn = ({ page }) =>
  ROLES.map((role) => page.getByRole(role))
    .reduce((all, more) => all.or(more))
    .evaluateAll((controls) => controls.map(({ ariaLabel }) => ariaLabel));

/** The Camera at its fullest: with a note, a last shot and something to undo. */
async function busiestCamera(launch, viewport) {
  const phone = await launch({ viewport });
  await phone.byId("new-project").tap();
  await phone.byId("project-name").fill("Chapel");
  await phone.byLabel("Note (optional)").fill("By the well");
  await phone.pick(await dottedPhoto());
  await phone.byId("overlay-preview").waitFor();
  await phone.byId("save-project").tap();
  await phone.openCamera();
  await carryDots(phone, motion({ dx: 20 }));
  await phone.shoot();
  return phone;
}

for (const [width, height] of [
  [320, 568],
  [568, 320],
  [430, 932],
  [932, 430],
])
  test(`at ${width} × ${height} the Camera rests with 13 controls, and one tap brings the rest without moving the main ones`, async ({
    launch,
  }) => {
    const phone = await busiestCamera(launch, { width, height });
    const { byId, byLabel } = phone;
    const places = () => Promise.all(FIXED.map((id) => byId(id).boundingBox()));
    const resting = await labelsOn(phone);
    expect(resting.length).toBeLessThanOrEqual(13);
    expect(resting).toEqual(
      expect.arrayContaining([
        "Show the note",
        "Undo",
        "Outline",
        "Snap",
        "Guide",
        "Take photo",
      ]),
    );
    const before = await places();

    await phone.openTools();
    for (const label of TOOLS) {
      await expect(byLabel(label)).toBeInViewport({ ratio: 1 });
      await expect(byLabel(label)).toContainText(label.slice(0, 4));
    }
    expect(await places()).toEqual(before);
    await phone.slideOpacity(1);
    await expect(byId("opacity-value")).toHaveText("100%");

    await phone.tapTool("Fine adjust");
    await phone.tapTool("Blink");
    await byLabel("Move left").tap();
    await expect(byLabel("Blink")).toBeChecked();
    expect(await places()).toEqual(before);
    await byId("shutter").tap();

    await byId("camera-tools").tap();
    await expect.poll(() => labelsOn(phone)).toHaveLength(resting.length);
    await byId("back").tap();
    await expect(byId("capture-item")).toHaveCount(2);
  });

test("closed tools say what they have left in force, beside the note and Guide's words", async ({
  launch,
}) => {
  const phone = await busiestCamera(launch, { width: 320, height: 568 });
  const { page, byId } = phone;
  await expect(byId("tools-in-force")).toBeHidden();
  await phone.tapTool("Flip vertical");
  await phone.tapTool("mode-camera");
  await byId("viewfinder").hover();
  await page.mouse.wheel(0, -9000);
  await phone.tapTool("Hide overlay");
  await byId("camera-tools").tap();
  for (const [width, height] of [
    [568, 260],
    [640, 280],
    [320, 568],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(byId("tools-in-force").locator("> *")).toHaveText([
      "Hidden",
      "Flipped",
      "Pinch zooms",
      "8.0×",
    ]);
    await phone.painted();
    await expect.poll(() => textFaults(page)).toEqual([]);
  }

  await byId("guide").tap();
  await byId(/^guide-/).waitFor();
  await byId("show-note").tap();
  await expect(byId("dialog")).toContainText("By the well");
});
