import { act, fireEvent, screen } from "@testing-library/react-native";
import { gps } from "exifr";
import { StyleSheet } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import sharp from "sharp";
import { shiftBetween } from "../../e2e/rig/compare";
import { streetLongAgo, streetRoughlyFramed } from "../../e2e/rig/street";
import phone from "../../test/fakes/phone";
import {
  addRecording,
  addShot,
  relaunch,
  replaceOverlay,
} from "../../test/library";
import { cornersOf, rawOf, storedPixels, UPRIGHT } from "../../test/pictures";
import {
  emitFix,
  openCamera,
  openProject,
  pass,
  seeId,
  seeText,
  showStage,
  storedCaptures,
  tap,
  tapId,
  tapLabel,
  until,
} from "../../test/screens";
import * as background from "../services/background/runInBackground";
import { PRIORITY } from "../stores/backgroundQueue";
import { saveRegistration } from "../stores/library/captures";
import { matchCapture, savePins } from "../stores/library/matching";
import { recordOf } from "../stores/library/records";
import {
  autoRegistration,
  MATCHER_VERSION,
} from "../utils/compare/registration";
import { EXIF_BYTES, readExif } from "../utils/formats/exif";
import { IDENTITY, transformPoint } from "../utils/geometry/matrix";

afterEach(() => jest.restoreAllMocks());

const captureIn = (projectId) => recordOf(projectId).captures[0];

/** The stage is about 360 × 240, and shows the whole old photo. */
async function openCompare(prepare) {
  const projectId = await openProject(addShot);
  prepare?.(captureIn(projectId));
  await tapId("capture-compare");
  await showStage();
  return projectId;
}

/** Points are of the stage. */
const touch = (kind, ...points) => {
  const { left, top } = StyleSheet.flatten(
    screen.getByTestId("compare-stage").props.style,
  );
  const touches = points.map(([x, y], id) => ({ id, x: x + left, y: y + top }));
  return act(async () =>
    getByGestureTestId("compare-stage").handlers[`onTouches${kind}`](
      { allTouches: touches, changedTouches: touches },
      { end() {} },
    ),
  );
};

async function swipe(from, to) {
  await touch("Down", from);
  await touch("Up", to);
  await pass(500);
}

/** Where Skia is told to draw that spot of the shot, which is the `index`th picture on the stage. */
function drawnAt(index, spot) {
  const { matrix } = screen.UNSAFE_getAllByType("SkiaRect")[index].props;
  const { x, y } = transformPoint(matrix.get(), spot);
  return [Math.round(x), Math.round(y)];
}

const exportEnded = () =>
  until(() => expect(screen.getByTestId("compare-share")).toBeEnabled());

async function shared(id) {
  const count = phone.shared.length;
  if (!screen.queryByTestId(id)) await tapId("compare-pair");
  await tapId(id);
  await until(() => expect(phone.shared).toHaveLength(count + 1));
  await exportEnded();
  const { name, bytes } = phone.shared.at(-1);
  return { name, bytes: Buffer.from(bytes), ...(await storedPixels(bytes)) };
}

test("a rough shot is matched behind the Camera, and comes out as Then and Now in register", async () => {
  phone.screenDeg = 90;
  phone.sensor.scene = await rawOf(sharp(await streetRoughlyFramed()));
  const projectId = await openCamera(async (id) =>
    replaceOverlay(id, await streetLongAgo()),
  );
  emitFix(47.46, 18.95);
  await tapId("shutter");
  const [stored] = await storedCaptures(projectId, 1);
  const bytes = phone.stored(stored.fileUri);
  expect([stored.lat, stored.registration]).toEqual([47.46, null]);
  expect(phone.steps).not.toContain("background");

  await pass(1000);
  await until(() => expect(captureIn(projectId).registration.inUse).toBe(true));
  expect({ ...captureIn(projectId), registration: null }).toEqual(stored);
  expect(phone.stored(stored.fileUri)).toBe(bytes);

  await tapId("capture-toast");
  await showStage();
  await seeId("fit-whole");
  const [then, now] = [await shared("share-then"), await shared("share-now")];
  expect(now.name).toBe(then.name.replace(" then.jpg", " now.jpg"));
  expect([then.width, then.height]).toEqual([now.width, now.height]);
  for (const across of [0.12, 0.62])
    expect(await shiftBetween(then, now, { across, down: 0.6 })).toBeLessThan(
      1.5,
    );
  expect(await gps(now.bytes)).toBeUndefined();
  expect(readExif(now.bytes.subarray(0, EXIF_BYTES)).takenAt).toBe(
    stored.takenAt.replace(/\.\d+/, ".000"),
  );
  expect(then.bytes.includes("Exif")).toBe(false);
});

test("an earlier shot is searched when Compare opens, once, and stays as shot if nothing is sure", async () => {
  await openProject(async (id) => {
    await replaceOverlay(id, await streetLongAgo());
    await addShot(id);
  });
  await tapId("capture-compare");
  await showStage();
  await seeText(/Not found, so this is as shot.\sAdjust/);
  await tapId("back");
  const jobs = jest.spyOn(background, "runInBackground");
  await tapId("capture-compare");
  await showStage();
  await until(() => screen.getByTestId("compare-stage"));
  expect(jobs.mock.calls.map(([name]) => name)).toEqual([
    "displayCopy",
    "displayCopy",
  ]);
});

describe("the verdict", () => {
  const verdicts = () =>
    screen.queryAllByTestId(/^fit-/).map(({ props }) => props.testID);
  const judged = (fit) =>
    autoRegistration({ matrix: IDENTITY, verdict: { fit, misfit: 1 } });
  const FIRST_MATCHER = { matcherVersion: 1, verdict: null };
  const openWith = (registration) =>
    openProject(async (id) =>
      saveRegistration(id, await addShot(id), () => registration),
    );

  test.each([
    ["whole", judged("whole"), ["fit-whole"], /Fits throughout/],
    ["parallax", judged("parallax"), ["fit-partial"], /spot is wrong/],
    ["sparse", judged("sparse"), ["fit-partial"], /too little survives/],
    ["not found", autoRegistration(null), ["fit-none"], /Not found/],
    ["set aside", { ...judged("whole"), inUse: false }, [], /^As shot, /],
    ["unjudged", { ...judged("whole"), ...FIRST_MATCHER }, [], /did not judge/],
    [
      "pinned",
      { ...judged("whole"), origin: "pins", verdict: null },
      [],
      /your pins/,
    ],
  ])(
    "is the same on the row and in Compare, and the stored fit stays: %s",
    async (_, registration, shown, words) => {
      const projectId = await openWith(registration);
      await seeId("capture-item");
      await pass(2000);
      expect(verdicts()).toEqual(shown);
      await tapId("capture-compare");
      await showStage();
      await seeId("compare-stage");
      expect(verdicts()).toEqual(shown);
      expect(screen.getByText(words)).toBeOnTheScreen();
      expect(captureIn(projectId).registration).toEqual(registration);
    },
  );

  const FOUND_NOTHING = { ...autoRegistration(null), ...FIRST_MATCHER };
  test.each([
    ["a shot whose match was cut short", null],
    ["a shot in which an older matcher found nothing", FOUND_NOTHING],
  ])("comes to the row of %s", async (_, registration) => {
    const projectId = await openWith(registration);
    await seeText("Matching…");
    await pass(1000);
    await seeId(/^fit-/);
    expect(captureIn(projectId).registration.matcherVersion).toBe(
      MATCHER_VERSION,
    );
  });
});

test("a search that ends after the user has pinned leaves the pins alone", async () => {
  const projectId = await openProject(addShot);
  const pins = [{ from: { x: 0.5, y: 0.5 }, to: { x: 0.4, y: 0.5 } }];
  await act(() =>
    Promise.all([
      matchCapture(captureIn(projectId), { priority: PRIORITY.awaited }),
      savePins(captureIn(projectId), pins),
    ]),
  );
  expect(phone.steps).toContain("background");
  expect(captureIn(projectId).registration).toMatchObject({ pins });
});

test("a missing shot is named as the cause", async () => {
  await openCompare(({ fileUri }) =>
    phone.files.delete(`${phone.container}/Documents/${fileUri}`),
  );
  await seeText("The shot could not be loaded");
  await seeText("A file is missing from this device.");
  await seeText("File missing.");
  expect(screen.getByTestId("compare-pair")).toBeDisabled();
});

test("the divider ends where a fast swipe lifts, and a pinch zooms up to 8× and leaves it alone", async () => {
  await openCompare();
  const percent = () =>
    screen.getByTestId("compare-divider").props["aria-valuenow"];
  const shotWidth = () =>
    drawnAt(0, { x: 1, y: 0 })[0] - drawnAt(0, { x: 0, y: 0 })[0];
  const whole = shotWidth();
  await swipe([180, 100], [400, 100]);
  expect(percent()).toBe(100);
  await touch("Down", [175, 120]);
  await touch("Down", [175, 120], [185, 120]);
  await touch("Up", [80, 120], [280, 120]);
  await pass(50);
  expect([percent(), shotWidth()]).toEqual([100, 8 * whole]);
});

test("pins hold, a fold is refused, and As shot is kept with the capture", async () => {
  const projectId = await openCompare();
  const pins = () => captureIn(projectId).registration.pins;
  const places = () => pins().map(({ to }) => drawnAt(1, to));
  await tapLabel("Adjust");
  await swipe([180, 120], [180, 120]);
  expect(pins()).toEqual([]);
  await swipe([60, 60], [70, 70]);
  await swipe([300, 60], [290, 80]);
  await swipe([180, 200], [180, 10]);
  await seeText(/That would fold the picture/);
  expect(places()).toEqual([
    [70, 70],
    [290, 80],
  ]);

  await swipe([75, 75], [75, 75]);
  await tapLabel("Remove pin");
  await pass(50);
  expect(places()).toEqual([[290, 80]]);
  expect(drawnAt(1, { x: 0.5, y: 0.5 })).toEqual([180, 150]);

  await tapLabel("Done");
  await tapLabel("As shot");
  await seeText("As shot, the way you lined it up.");
  screen.unmount();
  await relaunch();
  expect(captureIn(projectId).registration).toMatchObject({
    origin: "pins",
    inUse: false,
  });
});

test("Share lays out both sides at 2560 px, and takes its picture only once they have loaded", async () => {
  await openCompare();
  await tapId("compare-pair");
  await tapId("compare-share");
  const [then, now] = await until(() => {
    const pictures = screen.UNSAFE_root.findAll(
      ({ type, props }) => typeof type === "string" && props.onLoad,
    );
    expect(pictures.filter(({ props }) => props.source)).toHaveLength(2);
    return pictures;
  });
  for (const picture of [now, now, then]) {
    const { uri } = picture.props.source;
    const pixels = await storedPixels(phone.read(uri));
    // Each is its half of the slider, less the line.
    const corner = picture === then ? 0 : 1;
    expect(cornersOf(pixels)[corner]).toBe(UPRIGHT[corner]);
    expect(pixels.width).toBe(1276);
    await pass(500);
    expect(phone.steps).not.toContain("viewShot");
    fireEvent(picture, "load", { source: { url: uri } });
  }
  await exportEnded();
  expect(phone.shared[0].name).toMatch(/^Chapel .* slider\.jpg$/);
  expect(phone.viewShotOptions).toEqual({
    format: "jpg",
    quality: 0.92,
    useRenderInContext: true,
  });
  // Only the copy that the share sheet was given.
  expect(phone.pathsUnder("Caches")).toHaveLength(1);
});

test("an export on a full disk says so, and works once there is room", async () => {
  await openCompare();
  phone.freeBytes = 0;
  await tapId("compare-pair");
  await tapId("share-now");
  await seeText("Not enough space");
  expect(phone.pathsUnder("Caches")).toEqual([]);
  await tapLabel("OK");
  phone.freeBytes = 1e9;
  expect(cornersOf(await shared("share-now"))).toEqual(UPRIGHT);
});

describe("a hand in Adjust", () => {
  async function adjust() {
    const projectId = await openCompare();
    await tapLabel("Adjust");
    await swipe([100, 100], [120, 100]);
    return () => captureIn(projectId).registration;
  }

  test("a second finger takes back the first one's drag, on the stage or anywhere else", async () => {
    const registration = await adjust();
    const before = registration();
    const others = (kind, count) =>
      fireEvent(screen.getByTestId("back").parent.parent.parent, kind, {
        nativeEvent: { touches: Array(count).fill({}) },
      });
    await touch("Down", [120, 100]);
    await touch("Move", [160, 100]);
    others("touchStart", 2);
    others("touchEnd", 1);
    await touch("Up", [170, 100]);
    others("touchEnd", 0);
    await touch("Down", [120, 100]);
    await touch("Move", [160, 100]);
    await touch("Down", [160, 100], [160, -20]);
    await touch("Up", [160, 100], [160, -20]);
    await pass(500);
    expect(registration()).toBe(before);
    expect(drawnAt(1, before.pins[0].to)).toEqual([120, 100]);
  });

  test("a resting finger makes no pin, and a quick nudge counts in full", async () => {
    const registration = await adjust();
    await touch("Down", [250, 150]);
    await pass(900);
    await touch("Up", [250.5, 149.5]);
    await pass(500);
    await swipe([120, 100], [125, 100]);
    expect(registration().pins.map(({ to }) => drawnAt(1, to))).toEqual([
      [125, 100],
    ]);
  });

  test("Undo brings back a removed pin, a moved one, and the fit before any", async () => {
    const registration = await adjust();
    const pinned = registration();
    await swipe([120, 100], [150, 130]);
    const moved = registration();
    await tapLabel("Remove pin");
    await pass(50);
    for (const earlier of [moved, pinned, pinned.beforePins]) {
      await tapLabel("Undo");
      await pass(50);
      expect(registration()).toEqual(earlier);
    }
    expect(screen.getByLabelText("Undo")).toBeDisabled();
  });

  test("a tap on a pin stores nothing, so As shot stays", async () => {
    const registration = await adjust();
    await swipe([300, 60], [290, 80]);
    await tapLabel("Done");
    await tapLabel("As shot");
    await seeText("As shot, the way you lined it up.");
    const before = registration();
    await tapLabel("Adjust");
    await swipe([120, 100], [122, 101]);
    await seeText(/As shot is in use/);
    expect(registration()).toBe(before);
  });

  test("a pin that is dragged off a zoomed picture stops at its edge, in sight", async () => {
    const projectId = await openCompare();
    await tapLabel("Adjust");
    await touch("Down", [170, 120], [190, 120]);
    await touch("Up", [160, 120], [200, 120]);
    await pass(50);
    await swipe([100, 20], [100, -40]);
    const [{ to }] = captureIn(projectId).registration.pins;
    expect(drawnAt(1, to).map(Math.abs)).toEqual([100, 0]);
  });

  test("a pin that will be cut off is told of", async () => {
    await openCompare();
    await tapLabel("Adjust");
    await swipe([20, 20], [20, 24]);
    expect(screen.queryByText(/A pin lies/)).toBeNull();
    await swipe([340, 20], [340, 90]);
    await seeText("A pin lies in the shade, which is cut off.");
  });
});

test("each cut of a pair has names of its own, and gets them back", async () => {
  await openCompare();
  const stem = async (side) =>
    (await shared(`share-${side}`)).name.replace(` ${side}.jpg`, "");
  const asShot = await stem("then");
  await tapLabel("Adjust");
  await swipe([100, 100], [140, 100]);
  await tapLabel("Done");
  const pinned = await stem("now");
  expect(pinned).not.toBe(asShot);
  expect(await stem("then")).toBe(pinned);
  await tapLabel("As shot");
  await seeText("As shot, the way you lined it up.");
  expect(await stem("now")).toBe(asShot);
});

describe("stepping through takes", () => {
  /** Take 2 is a video, 3 has lost its file, and 4 has another old photo. It opens on 4. */
  async function openTakes() {
    const projectId = await openProject(async (id) => {
      await addShot(id);
      await addRecording(id);
      await addShot(id);
      phone.files.delete(
        `${phone.container}/Documents/${captureIn(id).fileUri}`,
      );
      await replaceOverlay(id, await streetLongAgo());
      await addShot(id);
    });
    await tap((await until(() => screen.getAllByTestId("capture-compare")))[0]);
    await showStage();
    await seeId("compare-stage");
    return projectId;
  }
  async function step(label, take) {
    await tapLabel(label);
    await seeText(`Take ${take}`);
  }

  test("skips videos, passes a missing file, and keeps the view and the divider", async () => {
    await openTakes();
    expect(screen.getByLabelText("Next take")).toBeDisabled();
    const { width } = StyleSheet.flatten(
      screen.getByTestId("compare-stage").props.style,
    );
    await swipe([180, 100], [width / 4, 100]);
    await tapLabel("Blink");
    await step("Previous take", 3);
    await seeText("File missing.");
    await step("Previous take", 1);
    await seeId(/^fit-/);
    await seeId("compare-stage");
    expect(screen.getByLabelText("Previous take")).toBeDisabled();
    expect(screen.getByLabelText("Blink")).toBeChecked();
    await tapLabel("Slider");
    expect(screen.getByTestId("compare-divider").props["aria-valuenow"]).toBe(
      25,
    );
  });

  test("a deleted take gives way to the next, then the previous, and the last one to the project", async () => {
    const projectId = await openTakes();
    await step("Previous take", 3);
    for (const take of [3, 4, 1]) {
      await seeText(`Take ${take}`);
      await tapLabel("Delete take");
      await seeText(`Delete take ${take}?`);
      await tapId("confirm");
    }
    await seeId("open-camera");
    expect(recordOf(projectId).captures.map(({ kind }) => kind)).toEqual([
      "video",
    ]);
  });
});
