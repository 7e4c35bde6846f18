const exifr = require("exifr");
const { test, expect } = require("./rig/test");

// Put off, since leaving the page would cut the call short.
const browserBack = (phone) =>
  phone.page.evaluate(() => void setTimeout(() => history.back(), 20));

test("a shot gains a position that comes after the user has left", async ({
  launchCamera,
}) => {
  const phone = await launchCamera({ geolocation: undefined });
  await phone.byId("shutter").tap();
  await phone.byId("back").tap();
  await phone.byId("open-camera").waitFor();
  await phone.page.context().setGeolocation({ latitude: 47.5, longitude: 19 });
  await expect(phone.byId("capture-item")).toContainText("GPS");
  expect(await exifr.gps((await phone.sharedFile()).bytes)).toEqual({
    latitude: 47.5,
    longitude: 19,
  });
});

test("the browser's Back goes one screen back each time, at one address, and then leaves", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.shoot();
  await phone.byId("capture-toast").tap();
  await phone.byId("compare-stage").waitFor();
  for (const id of ["shutter", "open-camera", "project-card"]) {
    expect(phone.page.url()).toBe(phone.url);
    await browserBack(phone);
    await expect(phone.byId(id)).toBeVisible();
  }
  await browserBack(phone);
  await expect(phone.page).toHaveURL("about:blank");
});

test("Back stays one step after the app's own back, Forward and a reload", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.byId("back").tap();
  await phone.page.goBack();
  await phone.page.goForward();
  await phone.byId("project-card").tap();
  await phone.page.reload();
  await phone.byId("project-card").tap();
  await phone.byId("open-camera").waitFor();
  await browserBack(phone);
  await expect(phone.byId("project-card")).toBeVisible();
  await browserBack(phone);
  await expect(phone.page).toHaveURL("about:blank");
});

test("Back asks before it drops typed text, and closes that question, however often it is pressed", async ({
  launch,
}) => {
  const phone = await launch();
  await phone.byId("new-project").tap();
  await phone.byId("project-name").fill("Chapel");
  for (const questions of [1, 0, 1, 0]) {
    await browserBack(phone);
    await expect(phone.byText("Discard your changes?")).toHaveCount(questions);
    await phone.page.waitForFunction(() => !window.navigation.canGoForward);
  }
  await expect(phone.byId("project-name")).toHaveValue("Chapel");
});
