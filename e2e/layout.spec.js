const { setTextScale, textFaults } = require("./rig/largeText");
const { streetLongAgo } = require("./rig/street");
const { test, expect } = require("./rig/test");

const NO_NOTCH = { top: 0, right: 0, bottom: 0, left: 0 };

const SCREENS = [
  [320, 568, NO_NOTCH],
  [568, 320, NO_NOTCH],
  [375, 812, { ...NO_NOTCH, top: 50, bottom: 34 }],
  [812, 375, { top: 0, right: 50, bottom: 21, left: 50 }],
  [820, 1180, NO_NOTCH],
  [1180, 820, NO_NOTCH],
];

const CAMERA_WINDOWS = [
  [320, 568],
  [568, 320],
  [430, 932],
  [932, 430],
  [640, 280],
  [667, 300],
  [844, 260],
];

/** What is wrong with the controls in view: unlabelled, small, out of the safe area or, if `fixed`, overlapping. */
const layoutFaults = (page, insets, fixed) =>
  page.evaluate(
    ([safe, isFixed]) => {
      const controls = [
        ...document.querySelectorAll(
          "button, input, textarea, [role=switch], [role=radio], [role=slider], [data-testid=viewfinder]",
        ),
      ]
        .filter(
          (element) =>
            element.checkVisibility() && !element.closest("[aria-hidden=true]"),
        )
        .map((element) => ({
          name:
            element.ariaLabel ??
            element.dataset.testid?.match(/viewfinder/)?.[0],
          box: element.getBoundingClientRect(),
        }));
      const overlap = (a, b) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5;
      return controls.flatMap(({ name, box }, at) =>
        [
          !name && "a control has no label",
          Math.min(box.width, box.height) < 43.9 && `${name} is too small`,
          (box.left < safe.left - 0.5 ||
            box.right > innerWidth - safe.right + 0.5) &&
            `${name} is cut at the side`,
          isFixed &&
            (box.top < safe.top - 0.5 ||
              box.bottom > innerHeight - safe.bottom + 0.5) &&
            `${name} is cut at the end`,
          ...controls
            .slice(0, isFixed ? at : 0)
            .map(
              (other) =>
                overlap(box, other.box) && `${name} overlaps ${other.name}`,
            ),
        ].filter(Boolean),
      );
    },
    [insets, fixed],
  );

for (const [width, height, insets] of SCREENS)
  test(`every screen fits ${width} × ${height}, with labelled, thumb-sized controls`, async ({
    launch,
  }) => {
    const phone = await launch({ viewport: { width, height } });
    await (
      await phone.page.context().newCDPSession(phone.page)
    ).send("Emulation.setSafeAreaInsetsOverride", { insets });
    await phone.page.reload();
    async function expectTidy(id, fixed = false) {
      await phone.byId(id).waitFor();
      await expect
        .poll(() => layoutFaults(phone.page, insets, fixed))
        .toEqual([]);
    }
    await expectTidy("new-project", true);
    await phone.createProject(
      "A very long name, ".repeat(3),
      await streetLongAgo(),
    );
    await phone.openCamera();
    await expectTidy("snap", true);
    await phone.openTools();
    await expectTidy("mode-overlay", true);
    await phone.tapTool("Fine adjust");
    await phone.shoot();
    await expectTidy("shutter", true);
    await phone.byId("mode-video").tap();
    await expectTidy("upgrade-sheet");
    await phone.byId("back").tap();
    await phone.byId("back").tap();
    await expectTidy("capture-item");
    await phone.byId("capture-compare").tap();
    await expectTidy("compare-divider", true);
    await phone.byId("back").tap();
    await phone.byLabel("Edit project").tap();
    await expectTidy("project-name");
    await phone.page.reload();
    await expectTidy("project-card");
    await phone.byLabel("Settings").tap();
    await expectTidy("restore");
  });

for (const textScale of [1, 2])
  test(`the Camera's controls and words are whole in small and short windows, with text at ${textScale * 100}%`, async ({
    launch,
  }) => {
    const phone = await launch({ permissions: ["camera"] });
    await setTextScale(phone.page, textScale);
    await phone.createProject("Chapel", await streetLongAgo());
    await phone.openCamera();
    async function expectWhole() {
      for (const [width, height] of CAMERA_WINDOWS) {
        await phone.page.setViewportSize({ width, height });
        await phone.painted();
        await expect
          .poll(
            async () => [
              ...(await layoutFaults(phone.page, NO_NOTCH, true)),
              ...(await textFaults(phone.page)),
            ],
            `${width} × ${height}`,
          )
          .toEqual([]);
      }
    }
    await expectWhole();
    await phone.openTools();
    await expectWhole();
    await phone.tapTool("Fine adjust");
    await phone.shoot();
    await expect(phone.byText("Saved without location")).toBeVisible();
    await expect(phone.byLabel("Make larger")).toBeVisible();
    await expectWhole();

    // Here there is no room for a second column of tools, so they close up.
    await phone.page.setViewportSize({ width: 568, height: 260 });
    for (const id of ["back", "reset-alignment", "opacity-slider", "shutter"])
      await expect(phone.byId(id)).toBeInViewport({ ratio: 1 });
  });

test("the Camera names its less usual controls, in text of 11 px or more with room for descenders", async ({
  launchCamera,
}) => {
  const phone = await launchCamera();
  await phone.openTools();
  for (const word of [
    /^Flip horizontal$/,
    /^Flip vertical$/,
    /^Reset$/,
    /^Hide$/,
    /^Blink$/,
    /^PRO$/,
    /^Turn the phone/,
  ]) {
    const { size, height } = await phone.byText(word).evaluate((text) => ({
      size: parseFloat(getComputedStyle(text).fontSize),
      height:
        parseFloat(getComputedStyle(text).lineHeight) || text.offsetHeight,
    }));
    expect(size).toBeGreaterThanOrEqual(11);
    expect(height / size).toBeGreaterThan(1.2);
  }
});

test("the focused field stays in view when a keyboard takes half of the screen", async ({
  launch,
}) => {
  const phone = await launch({ viewport: { width: 320, height: 568 } });
  await phone.byId("new-project").tap();
  await phone.byId("project-name").tap();
  await phone.page.setViewportSize({ width: 320, height: 300 });
  await expect(phone.byId("project-name")).toBeInViewport({ ratio: 1 });
  await expect(phone.byId("save-project")).toBeInViewport({ ratio: 1 });
});

test("an import's error is in view on the smallest screen", async ({
  launch,
}) => {
  const phone = await launch({ viewport: { width: 568, height: 320 } });
  await phone.byId("new-project").tap();
  await phone.pick(Buffer.from("no picture"));
  await expect(phone.byId("form-error")).toBeInViewport({ ratio: 1 });
});
