const { setTextScale, textFaults } = require("./rig/largeText");
const { dottedPhoto } = require("./rig/targets");
const { test, expect } = require("./rig/test");

const NOTE = "Stand on the second step of the well, with the lamp behind you.";
const at = (latitude, longitude, accuracy = 8) => ({
  latitude,
  longitude,
  accuracy,
});

for (const textScale of [1, 2])
  test(`a second visit has the note and the way to the last take, with text at ${textScale * 100}%`, async ({
    launch,
  }) => {
    const phone = await launch({
      viewport: { width: 320, height: 568 },
      geolocation: at(0.00045, 0.00045),
    });
    const { page, byId, byLabel, byText } = phone;
    const walkTo = (place) => page.context().setGeolocation(place);
    await setTextScale(page, textScale);
    await phone.createProject("Chapel", await dottedPhoto());
    await phone.openCamera();
    await expect(byId("show-note")).toBeHidden();
    const viewfinder = await byId("viewfinder").boundingBox();
    await phone.shoot();
    await byId("back").tap();
    await byLabel("Edit project").tap();
    await page.locator("textarea").fill(NOTE);
    await byId("save-project").tap();
    await byText(NOTE).and(page.locator("div")).waitFor();

    await walkTo(at(0, 0));
    await page.reload();
    await byId("project-card").tap();
    await phone.openCamera();
    const way = byText(/Last take/);
    await expect(way).toHaveText("Last take: 70 m north-east");
    expect(await byId("viewfinder").boundingBox()).toEqual(viewfinder);
    expect(await textFaults(page)).toEqual([]);
    await page.setViewportSize({ width: 568, height: 320 });
    await expect.poll(() => textFaults(page)).toEqual([]);

    await byId("show-note").tap();
    await expect(byId("dialog")).toContainText(NOTE);
    // A browser tells someone who stands still nothing new.
    await page.waitForTimeout(11000);
    await byLabel("OK").tap();
    await expect(way).toBeVisible({ timeout: 100 });

    await walkTo(at(0, 0, 500));
    await expect(way).toBeHidden();
    await walkTo(at(0.00045, 0));
    await expect(way).toHaveText("Last take: 50 m east");
    await walkTo(at(0.0004, 0.0005));
    await expect(way).toBeHidden();
  });
