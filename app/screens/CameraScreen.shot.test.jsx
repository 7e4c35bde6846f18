import { act, screen } from "@testing-library/react-native";
import * as exifr from "exifr";
import { Platform } from "react-native";
import phone, { isIOS } from "../../test/fakes/phone";
import { cornersOf, storedPixels, UPRIGHT } from "../../test/pictures";
import {
  cameraReady,
  emitFix,
  gesture,
  launch,
  openCamera,
  pass,
  seeText,
  storedCaptures,
  tapId,
  tapLabel,
  tapTool,
  turnScreen,
  until,
} from "../../test/screens";
import { recordOf } from "../stores/library/records";
import { saveSettings, useSettings } from "../stores/settings";

const gpsOf = (bytes) => exifr.gps(Buffer.from(bytes));
const NOTICE = /Saved without location/;

async function shoot(projectId) {
  const count = recordOf(projectId).captures.length + 1;
  await tapId("shutter");
  return (await storedCaptures(projectId, count))[0];
}

function holdCamera() {
  let open;
  phone.camera.gate = new Promise((resolve) => (open = resolve));
  return () => act(async () => open());
}

describe("the shot is what the viewfinder showed", () => {
  // What the phone felt since the camera opened: a turn in degrees, or null for lying flat.
  const HOLDS = [
    [0],
    [90],
    [180],
    [270],
    [40],
    [50],
    [230],
    [320],
    [null],
    [90, null],
    [270, null],
    [180, null],
  ];

  afterEach(() => jest.restoreAllMocks());

  async function expectUprightShot(screenDeg, [first, ...later]) {
    Object.assign(phone, { screenDeg, gravityDeg: first });
    const id = await openCamera();
    later.forEach(phone.tilt);
    const capture = await shoot(id);
    const pixels = await storedPixels(phone.stored(capture.fileUri));
    const size = screenDeg
      ? { width: 160, height: 120 }
      : { width: 120, height: 160 };
    expect(cornersOf(pixels)).toEqual(UPRIGHT);
    expect(pixels).toMatchObject(size);
    expect(capture).toMatchObject(size);
  }

  test.each(
    [0, 90, 270].flatMap((screenDeg) =>
      HOLDS.map((holds) => [screenDeg, holds]),
    ),
  )("screen at %i°, phone held %j", expectUprightShot);

  if (isIOS)
    test.each([
      [90, [90]],
      [90, [null]],
      [90, [270]],
      [90, [270, null]],
      [0, [90]],
      [0, [180, null]],
    ])("iOS 16, screen at %i°, phone held %j", async (screenDeg, holds) => {
      jest.spyOn(Platform, "Version", "get").mockReturnValue("16.7");
      await expectUprightShot(screenDeg, holds);
    });

  test("a flip from one landscape to the other with the camera open", async () => {
    Object.assign(phone, { screenDeg: 90, gravityDeg: 90 });
    const id = await openCamera();
    phone.tilt(270);
    turnScreen(270);
    expect(
      cornersOf(await storedPixels(phone.stored((await shoot(id)).fileUri))),
    ).toEqual(UPRIGHT);
  });

  test("a pattern too fine for the thumbnail becomes an even grey there", async () => {
    const [width, height] = [3024, 4032];
    const row = Buffer.from(
      Array.from({ length: 4 * width }, (_, at) =>
        at % 4 === 3 || at % 16 < 8 ? 255 : 0,
      ),
    );
    phone.sensor.scene = {
      data: Buffer.concat(Array(height).fill(row)),
      width,
      height,
    };
    const { thumbUri } = await shoot(await openCamera());
    const thumb = await storedPixels(phone.stored(thumbUri));
    const levels = thumb.data
      .subarray(40, 4 * thumb.width - 40)
      .filter((_, at) => at % 4 === 1);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(64);
  });

  test("a wide sensor is cropped to the frame, zoom is not applied twice, and the photo is encoded once", async () => {
    phone.sensor = { width: 1600, height: 900 };
    const id = await openCamera();
    await tapTool("mode-camera");
    await gesture(
      [
        [100, 100],
        [150, 100],
      ],
      [
        [50, 100],
        [200, 100],
      ],
    );
    phone.encodes = [];
    expect(await shoot(id)).toMatchObject({ width: 900, height: 1200 });
    expect(phone.encodes).toEqual([
      { width: 900, height: 1200, compress: 0.92 },
      { width: 480, height: 640, compress: 0.92 },
    ]);
    expect(phone.nativeObjects.size).toBe(0);
    expect(phone.pathsUnder("Caches")).toEqual([]);
  });
});

describe("the shutter", () => {
  test("each acknowledged press of a burst is stored, in order, with its own snapshot, three in memory at most", async () => {
    const id = await openCamera();
    const acknowledged = [];
    while (acknowledged.length < 10) {
      await tapId("opacity-up");
      phone.haptics = [];
      await tapId("shutter");
      if (phone.haptics.length)
        acknowledged.unshift(
          screen.getByTestId("opacity-slider").props["aria-valuenow"],
        );
      expect(
        [...phone.nativeObjects].filter(
          (object) => object.pixels && !object.saveAsync,
        ).length,
      ).toBeLessThanOrEqual(3);
      await until(() => expect(screen.getByTestId("shutter")).toBeEnabled());
    }
    const captures = await storedCaptures(id, 10);
    expect(
      captures.map(({ alignmentSnapshot }) => alignmentSnapshot.opacity),
    ).toEqual(acknowledged);
  });

  test("a press while the camera is busy is neither acknowledged nor stored, and the toast waits for storage", async () => {
    const id = await openCamera();
    const release = holdCamera();
    await tapId("shutter");
    await tapId("shutter");
    expect(phone.haptics).toEqual(["light"]);
    expect(screen.queryByTestId("capture-toast")).toBeNull();
    await release();
    await tapId("capture-toast");
    await until(() => screen.getByTestId("match-status"));
    expect(recordOf(id).captures).toHaveLength(1);
  });

  test.each([
    ["going back", () => tapId("back")],
    ["the background", () => act(async () => phone.setAppState("background"))],
  ])("%s during the exposure loses nothing", async (_, leave) => {
    const id = await openCamera();
    const release = holdCamera();
    await tapId("shutter");
    await leave();
    await release();
    await storedCaptures(id, 1);
    expect(screen.queryByTestId("native-camera")).toBeNull();
  });

  test("a camera that never answers ends in a message, and works again after it", async () => {
    const id = await openCamera();
    phone.camera.silent = true;
    await tapId("shutter");
    await pass(10000);
    await seeText("The camera did not answer");
    await tapLabel("OK");
    phone.camera.silent = false;
    await cameraReady();
    expect((await shoot(id)).kind).toBe("photo");
  });

  test("a full disk says Not enough space, with no toast", async () => {
    const id = await openCamera();
    phone.freeBytes = 0;
    await tapId("shutter");
    await seeText("Not enough space");
    expect(recordOf(id).captures).toEqual([]);
    expect(
      screen.queryByTestId("capture-toast", { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe("location", () => {
  test("acceptance 7: a fix goes into the file and the record", async () => {
    const id = await openCamera();
    emitFix(10, 10);
    emitFix(-33.85678, 151.2153);
    const capture = await shoot(id);
    expect(capture).toMatchObject({ lat: -33.85678, lon: 151.2153 });
    expect(await gpsOf(phone.stored(capture.fileUri))).toEqual({
      latitude: expect.closeTo(-33.85678, 6),
      longitude: expect.closeTo(151.2153, 6),
    });
  });

  test("a stale fix is not used; the photo is stored at once, and gains a fix that comes in time, in the gallery too", async () => {
    const id = await openCamera(() => saveSettings({ saveToGallery: true }));
    emitFix(1, 1);
    await pass(11000);
    const first = await shoot(id);
    emitFix(2, 2, 60000);
    expect([
      first.lat,
      await gpsOf(phone.stored(first.fileUri)),
      phone.gallery,
    ]).toEqual([null, undefined, []]);
    emitFix(47.5, 19);
    await until(() => expect(phone.gallery).toHaveLength(1));
    const [capture] = recordOf(id).captures;
    expect(capture).toMatchObject({ id: first.id, lat: 47.5, lon: 19 });
    expect(await gpsOf(phone.gallery[0].bytes)).toEqual({
      latitude: 47.5,
      longitude: 19,
    });
    expect([
      phone.stored(capture.fileUri),
      phone.stored(first.fileUri),
    ]).toEqual([phone.gallery[0].bytes, undefined]);
  });

  test.each(["back", "capture-toast"])(
    "a fix that comes after a tap on %s still goes into the photo, and then the watch ends",
    async (exit) => {
      const id = await openCamera();
      await shoot(id);
      await tapId(exit);
      await pass(2000);
      emitFix(47.5, 19);
      await until(() => expect(recordOf(id).captures[0].lat).toBe(47.5));
      expect(phone.listening("position")).toBe(0);
      await pass(5000);
      expect(
        await gpsOf(phone.stored(recordOf(id).captures[0].fileUri)),
      ).toEqual({ latitude: 47.5, longitude: 19 });
      expect(useSettings.getState().locationNoticeShown).toBe(false);
    },
  );

  test("with no fix, the watch ends 5 s after the shot, and the notice follows the user", async () => {
    await shoot(await openCamera());
    await tapId("back");
    await pass(5000);
    expect(screen.getByText(NOTICE)).toHaveTextContent(/no fix came/);
    expect(phone.listening("position")).toBe(0);
  });

  test("a fix that wakes a suspended app long after the shot is not taken for its place", async () => {
    const id = await openCamera();
    await shoot(id);
    jest.setSystemTime(Date.now() + 600000);
    emitFix(47.5, 19);
    await pass(5000);
    await seeText(NOTICE);
    expect(recordOf(id).captures[0].lat).toBeNull();
  });

  test.each([
    ["denied", () => (phone.grants.location = false), /denied/],
    ["switched off", () => (phone.locationServices = false), /switched off/],
    ["too late", () => {}, /no fix came/],
  ])(
    "acceptance 8: location %s gives no GPS and one notice, also across a relaunch",
    async (_, arrange, reason) => {
      arrange();
      const id = await openCamera();
      await shoot(id);
      await pass(5000);
      emitFix(47.5, 19);
      expect(screen.getByText(NOTICE)).toHaveTextContent(reason);
      await pass(11000);
      await shoot(id);
      await pass(5000);
      expect(screen.queryByText(NOTICE)).toBeNull();
      screen.unmount();
      await launch();
      await tapId("project-card");
      await tapId("open-camera");
      await cameraReady();
      await shoot(id);
      await pass(5000);
      expect(screen.queryByText(NOTICE)).toBeNull();
      for (const { fileUri, lat } of recordOf(id).captures)
        expect([lat, await gpsOf(phone.stored(fileUri))]).toEqual([
          null,
          undefined,
        ]);
    },
  );

  test("with embedLocation off it is never asked for or watched, and the date is still written", async () => {
    phone.grants.location = undefined;
    const id = await openCamera(() => saveSettings({ embedLocation: false }));
    const capture = await shoot(id);
    await pass(5000);
    const tags = await exifr.parse(Buffer.from(phone.stored(capture.fileUri)));
    expect([
      phone.prompts,
      phone.listening("position"),
      capture.lat,
      tags.latitude,
    ]).toEqual([[], 0, null, undefined]);
    expect(tags.DateTimeOriginal.getTime()).toBe(
      Math.floor(Date.parse(capture.takenAt) / 1000) * 1000,
    );
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

test("a gallery that refuses never costs the app's own copy", async () => {
  const id = await openCamera(() =>
    saveSettings({ saveToGallery: true, embedLocation: false }),
  );
  phone.fault = { at: "gallery", kind: "error" };
  const capture = await shoot(id);
  await seeText(/Saved here, but not to the gallery/);
  expect(phone.stored(capture.fileUri).length).toBeGreaterThan(0);
});
