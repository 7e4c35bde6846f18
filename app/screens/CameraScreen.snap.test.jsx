import { act, screen, within } from "@testing-library/react-native";
import sharp from "sharp";
import {
  liningUp,
  streetFromAside,
  streetLongAgo,
  streetToday,
} from "../../e2e/rig/street";
import { dottedScene } from "../../e2e/rig/targets";
import phone from "../../test/fakes/phone";
import { dialogTitles, replaceOverlay } from "../../test/library";
import { rawOf } from "../../test/pictures";
import {
  cameraReady,
  emitFix,
  gesture,
  openCamera,
  overlayStyle,
  pass,
  rest,
  seeId,
  seeText,
  showStage,
  storedCaptures,
  tapId,
  tapLabel,
  tapTool,
  touch,
  turnScreen,
  until,
} from "../../test/screens";
import StoredImage from "../components/ui/StoredImage";
import * as matching from "../services/background/matchPictures";
import * as pixels from "../services/drawing/pixels";
import { saveEntitlement } from "../stores/entitlement";
import { recordOf } from "../stores/library/records";
import {
  compose,
  IDENTITY,
  scaling,
  translation,
} from "../utils/geometry/matrix";

afterEach(() => jest.restoreAllMocks());

const buyPro = () => saveEntitlement({ isPro: true, state: "active" });

async function switchToVideo() {
  await tapId("mode-video");
  await until(() => expect(screen.getByTestId("mode-video")).toBeChecked());
  await cameraReady();
}

/** Taps Snap, and holds back the matcher's answer, cancelled or not. `find` puts the scene a tenth to the right. */
async function startSnap() {
  let search;
  jest
    .spyOn(matching, "matchPictures")
    .mockImplementationOnce(({ start, readScene }, options) =>
      readScene(64, options).then(
        () =>
          new Promise((resolve, reject) => {
            search = {
              find: ({ fit = "whole", move = translation(0.1, 0) } = {}) =>
                act(async () =>
                  resolve({ matrix: compose(start, move), verdict: { fit } }),
                ),
              giveUp: () => act(async () => resolve(null)),
              fail: () => act(async () => reject(new Error("Out of memory"))),
            };
          }),
      ),
    );
  await tapId("snap");
  await until(() => expect(search).toBeDefined());
  return search;
}

describe("Snap", () => {
  async function openBefore(street) {
    phone.screenDeg = phone.gravityDeg = 90;
    phone.sensor.scene = await rawOf(sharp(await street()).resize(800, 600));
    return openCamera(async (id) => replaceOverlay(id, await streetLongAgo()));
  }

  test.each([
    [
      "with no placing",
      [
        [200, 200],
        [300, 200],
      ],
    ],
    [
      "from a speck at the frame's edge",
      [
        [510, 380],
        [520, 380],
      ],
    ],
    [
      "from far too large",
      [
        [-200, 0],
        [700, 0],
      ],
    ],
  ])("it lays the old street on today's %s", async (_, fingersTo) => {
    await openBefore(streetToday);
    const fingers = liningUp({ x: 0, y: 0, width: 520, height: 390 });
    await gesture(...fingers.map((pair) => pair.map(({ x, y }) => [x, y])));
    const right = await overlayStyle();
    await tapTool("reset-alignment");
    await gesture(
      [
        [200, 200],
        [300, 200],
      ],
      fingersTo,
    );
    await tapId("snap");
    await seeId("fit-whole");
    await pass(300);
    const snapped = await overlayStyle();
    const error = (name) => Math.abs(snapped[name] - right[name]);
    expect(Math.hypot(error("translateX"), error("translateY"))).toBeLessThan(
      1,
    );
    expect(error("rotate")).toBeLessThan(0.2);
    expect(error("scaleX")).toBeLessThan(0.005);
  });

  test.each([
    ["from the right spot", streetToday, "fit-whole", /Fits throughout/],
    ["from the wrong spot", streetFromAside, "fit-partial", /far disagree/],
    ["elsewhere", dottedScene, "fit-none", /Not found/],
  ])(
    "%s, Snap, the shot's row and Compare give one verdict",
    async (_, street, verdict, words) => {
      const id = await openBefore(street);
      const expectVerdict = async () =>
        expect(await seeId(verdict)).toHaveTextContent(words);
      await tapId("snap");
      await expectVerdict();
      expect(phone.haptics.includes("heavy")).toBe(verdict === "fit-whole");
      emitFix(47.46, 18.95);
      await tapId("shutter");
      await storedCaptures(id, 1);
      await tapId("back");
      await seeId("capture-item");
      await pass(1000);
      await expectVerdict();
      await tapId("capture-compare");
      await showStage();
      await seeId("compare-stage");
      await expectVerdict();
    },
  );

  test.each([
    ["a drag", () => gesture([[100, 100]], [[103, 100]])],
    ["Undo", () => tapLabel("Undo")],
    ["turning the phone", () => turnScreen(90)],
    [
      "zooming",
      async () => {
        await tapTool("mode-camera");
        await gesture(
          [
            [100, 100],
            [200, 100],
          ],
          [
            [80, 100],
            [220, 100],
          ],
        );
      },
    ],
  ])(
    "the verdict outlasts time, opacity, a touch and a shot, but not %s",
    async (_, change) => {
      const id = await openCamera();
      await (await startSnap()).find();
      await pass(60000);
      await tapId("opacity-up");
      await touch("Down", [[100, 100]]);
      await touch("Up", [[100, 100]]);
      emitFix(47.46, 18.95);
      await tapId("shutter");
      await storedCaptures(id, 1);
      expect(screen.getByTestId("fit-whole")).toBeOnTheScreen();
      await change();
      expect(screen.queryByTestId("fit-whole")).toBeNull();
    },
  );

  test.each([
    ["whole", translation(-0.4, 0), /Fits, but much is outside.* Aim left/],
    ["whole", scaling(0.4), /Fits, but it is small.* zoom in/],
    ["parallax", translation(0, 0.6), /tap Guide.* outside: aim down/],
    ["sparse", IDENTITY, /Fits in part: too little survives/],
  ])("a %s fit is no success with more to do: %#", async (fit, move, words) => {
    await openCamera();
    await (await startSnap()).find({ fit, move });
    await seeText(words);
    expect(phone.haptics).not.toContain("heavy");
  });

  test("it glides, is felt and saved, keeps no picture, and is one Undo", async () => {
    phone.screenDeg = phone.gravityDeg = 90;
    const id = await openCamera();
    const home = await overlayStyle();
    const shift = async () =>
      (await overlayStyle()).translateX - home.translateX;
    const cached = phone.pathsUnder("Caches");
    const search = await startSnap();
    await seeText(/Hold still/);
    await tapId("snap");
    await tapId("opacity-up");
    await search.find();
    await pass(30);
    const midway = await shift();
    expect(midway > 1 && midway < 50).toBe(true);
    await pass(600);
    expect(await shift()).toBeCloseTo(52);
    await until(() => expect(recordOf(id).alignment.offsetX).toBeCloseTo(0.1));
    expect(phone.haptics.at(-1)).toBe("heavy");
    expect(phone.camera.exposures).toEqual(["silent"]);
    expect([recordOf(id).captures, phone.pathsUnder("Caches")]).toEqual([
      [],
      cached,
    ]);
    await tapLabel("Undo");
    expect(await shift()).toBe(0);
    expect(screen.getByLabelText("Undo")).toBeDisabled();
  });

  test("unsure or failed, it moves nothing, says so, and can be tried again", async () => {
    await openCamera();
    const home = await overlayStyle();
    await (await startSnap()).giveUp();
    await seeText(/Not found. Aim at the scene/);
    await (await startSnap()).fail();
    expect(dialogTitles()).toEqual(["Snap did not work"]);
    await tapLabel("OK");
    expect(await overlayStyle()).toEqual(home);
  });

  test.each([
    ["the shutter", (id) => tapId("shutter").then(() => storedCaptures(id, 1))],
    ["Reset", () => tapTool("reset-alignment")],
    ["turning the phone", () => turnScreen(90)],
    ["Video mode", switchToVideo],
    [
      "going to the background",
      () => act(async () => phone.setAppState("background")),
    ],
    ["leaving", () => tapId("back")],
  ])(
    "%s cancels it, and the late answer moves nothing",
    async (_, interrupt) => {
      const id = await openCamera(buyPro);
      const search = await startSnap();
      await interrupt(id);
      expect(matching.matchPictures.mock.calls[0][1].signal.aborted).toBe(true);
      await search.find();
      await pass(1000);
      expect(recordOf(id).alignment.offsetX).toBe(0);
      expect(phone.haptics).not.toContain("heavy");
      expect(screen.queryByText(/Hold still|Fits/)).toBeNull();
      expect(dialogTitles()).toEqual([]);
    },
  );

  test("a finger that was already down cancels it by moving, however near the answer is", async () => {
    await openCamera();
    const home = await overlayStyle();
    await touch("Down", [[100, 100]]);
    await touch("Move", [[102, 100]]);
    const search = await startSnap();
    await touch("Move", [[105, 100]]);
    await search.find();
    await pass(500);
    expect((await overlayStyle()).translateX).toBeCloseTo(home.translateX + 5);
  });

  test.each([
    ["lands", 0],
    ["has dragged", 20],
  ])(
    "a finger that %s and then rests neither cancels it nor clears its verdict",
    async (_, way) => {
      await openCamera();
      const finger = [[100 + way, 100]];
      await touch("Down", [[100, 100]]);
      await touch("Move", finger);
      const search = await startSnap();
      await rest(finger);
      await search.find();
      await rest(finger);
      await touch("Up", finger);
      await gesture(finger, finger);
      expect(screen.getByTestId("fit-whole")).toBeOnTheScreen();
      for (let step = way ? 2 : 1; step > 0; step--) await tapLabel("Undo");
      expect(screen.getByLabelText("Undo")).toBeDisabled();
    },
  );

  test("a second Snap that changes nothing to be seen is no step of Undo", async () => {
    await openCamera();
    const home = await overlayStyle();
    await (await startSnap()).find();
    await pass(500);
    await (await startSnap()).find({ move: translation(0.001, 0) });
    await tapLabel("Undo");
    expect(await overlayStyle()).toEqual(home);
    expect(screen.getByLabelText("Undo")).toBeDisabled();
  });

  test("the old photo is read once, however often it is tapped", async () => {
    await openCamera();
    const reads = jest.spyOn(pixels, "readGrey");
    for (let tap = 0; tap < 2; tap++) {
      await tapId("snap");
      await seeText(/Fits|Not found/);
      await pass(500);
    }
    const stored = reads.mock.calls.filter(([file]) => !file.uri);
    expect([stored.length, phone.camera.exposures.length]).toEqual([1, 2]);
  });

  test("on a full disk it says so", async () => {
    await openCamera();
    phone.freeBytes = 0;
    await tapId("snap");
    await seeText("Not enough space");
  });

  test("it is off in Video mode", async () => {
    await openCamera(buyPro);
    await switchToVideo();
    expect(screen.getByTestId("snap")).toBeDisabled();
  });
});

describe("Outline", () => {
  const shownFile = () =>
    within(screen.getByTestId("overlay")).UNSAFE_getByType(StoredImage).props
      .file;

  test("it takes the photo's place, is no step of Undo, and the project remembers it", async () => {
    const id = await openCamera();
    const photo = shownFile();
    const home = await overlayStyle();
    await tapTool("Flip vertical");
    await tapTool("Hide overlay");
    await tapId("overlay-outline");
    await until(() => expect(shownFile()).toMatch(/outline.*png$/));
    expect((await overlayStyle()).opacity).toBe(0.5);
    await tapLabel("Undo");
    expect(await overlayStyle()).toEqual(home);
    await tapId("back");
    await until(() => expect(recordOf(id).alignment.outline).toBe(true));
    await tapId("open-camera");
    await until(() => expect(shownFile()).toMatch(/outline.*png$/));
    await tapId("overlay-outline");
    expect(shownFile()).toBe(photo);
  });

  test("if it cannot be drawn, the photo stays and the switch goes off", async () => {
    await openCamera();
    const photo = shownFile();
    phone.fault = { at: "background", kind: "error" };
    await tapId("overlay-outline");
    await seeText("The outline could not be drawn");
    await tapLabel("OK");
    expect(screen.getByTestId("overlay-outline")).not.toBeChecked();
    expect(shownFile()).toBe(photo);
  });
});
