const { setTextScale, textFaults } = require("./rig/largeText");
const { addProjects } = require("./rig/projects");
const { dottedPhoto } = require("./rig/targets");
const { test, expect } = require("./rig/test");

const LONG_NAME = "The market square from the river bank, on its north side,";

for (const [width, height, scale] of [
  [320, 568, 1],
  [320, 568, 2],
  [568, 320, 2],
])
  test(`no word is lost on the plain screens at ${width} × ${height}, with text at ${scale * 100}%`, async ({
    launch,
  }) => {
    const phone = await launch({
      viewport: { width, height },
      permissions: ["camera"],
    });
    const { page, byId, byLabel, byText } = phone;
    await setTextScale(page, scale);
    async function expectWhole(control) {
      await control.waitFor();
      await expect.poll(() => textFaults(page)).toEqual([]);
    }
    async function expectErrorInView(words) {
      await byId("save-project").tap();
      await expect(byId("form-error")).toContainText(words);
      await expect(byId("form-error")).toBeInViewport({ ratio: 0.95 });
      await expectWhole(byId("form-error"));
    }

    await expect(byText("New project")).toHaveCSS(
      "font-size",
      `${15 * scale}px`,
    );
    await expectWhole(byText("No projects yet"));
    await byId("new-project").tap();
    await expectWhole(byText("Choose the old photo"));
    await phone.pick(await dottedPhoto());
    await byId("overlay-preview").waitFor();
    await byId("project-name").fill("Chapel");
    await byLabel("Note (optional)").fill("x".repeat(501));
    await expectErrorInView("500 characters");
    await byLabel("Note (optional)").fill("From the bridge");
    await byId("project-name").fill("");
    await expectErrorInView("a name");
    await byId("project-name").fill(`${LONG_NAME} 36`);
    await byId("save-project").tap();
    await expectWhole(byText("Take your first matching shot"));

    await phone.openCamera();
    await phone.shoot();
    await byId("back").tap();
    await expectWhole(byId("capture-item"));
    await byId("back").tap();
    await addProjects(phone, `${LONG_NAME} 56`, "Chapel");
    await expectWhole(byText(`${LONG_NAME} 56`));
    await byLabel(`Rename or delete ${LONG_NAME} 56`).tap();
    await byLabel("Delete").tap();
    await expectWhole(byLabel("Delete project"));
    await byLabel("Cancel").tap();

    await byId("new-project").tap();
    await expectWhole(byText("$4.99"));
    await expect(byId("restore")).toBeInViewport({ ratio: 1 });
    await byId("back").tap();
    await byLabel("Settings").tap();
    await expectWhole(byLabel("Upgrade to Pro"));
    await byId("restore").tap();
    await expectWhole(byText("Pro is active"));
  });
