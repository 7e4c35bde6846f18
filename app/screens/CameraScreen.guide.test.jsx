import { act, screen } from "@testing-library/react-native";
import sharp from "sharp";
import { stepsIn } from "../../e2e/rig/guideWords";
import phone, { isIOS } from "../../test/fakes/phone";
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
  storedCaptures,
  tapId,
  tapLabel,
  tapTool,
  touch,
  turnScreen,
  until,
} from "../../test/screens";
import { lookAt, oldPhotoOf, streetOf, walkerOf } from "../../test/street";
import { ZOOM_CURVE } from "../services/camera/capabilities";
import { saveEntitlement } from "../stores/entitlement";
import { recordOf } from "../stores/library/records";
import { magnificationAt } from "../utils/geometry/cameraZoom";
import { compose, translation } from "../utils/geometry/matrix";
import * as guides from "../utils/guide/guide";

afterEach(() => jest.restoreAllMocks());

const ADVICE = /^guide-/;
const shownAdvice = () => screen.queryByTestId(ADVICE)?.props.testID ?? null;
const pictureOf = ({ data, width, height }) =>
  sharp(Buffer.from(data), { raw: { width, height, channels: 1 } });

/** As `until`, with the clock running fast enough for the pauses between looks. */
const afterLooks = (check) =>
  until(() => {
    act(() => jest.advanceTimersByTime(20));
    return check();
  });

test("it walks the user to the spot, silently, and the shot from there fits throughout", async () => {
  const street = streetOf(1);
  const walker = walkerOf(1, 4);
  async function stand() {
    phone.sensor.scene = await rawOf(
      pictureOf(lookAt(street.walls, walker.spot, 1)),
    );
  }
  await stand();
  phone.screenDeg = phone.gravityDeg = 90;
  const id = await openCamera(async (projectId) =>
    replaceOverlay(
      projectId,
      await pictureOf(oldPhotoOf(street)).jpeg().toBuffer(),
    ),
  );
  const home = await overlayStyle();
  const cached = phone.pathsUnder("Caches");
  await tapId("guide");
  const heard = [];
  while (heard.length < 8) {
    await afterLooks(() => screen.getByTestId(ADVICE));
    heard.push(shownAdvice());
    if (shownAdvice() === "guide-here") break;
    expect(phone.haptics).not.toContain("heavy");
    const way = screen.queryByText(/^[\d½]+ steps? /);
    walker.walk(way ? stepsIn(way.props.children) : { right: 1 });
    await act(stand);
    await afterLooks(() => expect(shownAdvice()).toBeNull());
  }
  expect(heard.join(" ")).toMatch(/^guide-step .*guide-way .*guide-here$/);
  expect(walker.distance()).toBeLessThan(0.6);
  expect(phone.haptics.at(-1)).toBe("heavy");
  expect(new Set(phone.camera.exposures)).toEqual(new Set(["silent"]));

  emitFix(47.46, 18.95);
  await tapId("shutter");
  await storedCaptures(id, 1);
  await tapLabel("Undo");
  await pass(1000);
  await until(() =>
    expect(recordOf(id).captures[0].registration.verdict.fit).toBe("whole"),
  );
  expect(await overlayStyle()).toEqual(home);
  expect(screen.getByLabelText("Undo")).toBeDisabled();
  expect(phone.pathsUnder("Caches")).toEqual(cached);
}, 180000);

describe("on the screen", () => {
  const WAY = { kind: "way", steps: { right: -3, ahead: -1.5 }, height: null };
  let made;

  /** Starts a guide that looks, but says only what `say` tells it to. */
  async function startGuide(prepare) {
    made = [];
    jest.spyOn(guides, "createGuide").mockImplementation((options) => {
      const guide = { ...options, look: (_, start) => (guide.start = start) };
      made.push(guide);
      return guide;
    });
    const id = await openCamera(prepare);
    await tapId("guide");
    await hasLooked(1);
    return id;
  }
  const hasLooked = (count) =>
    afterLooks(() => expect(made[count - 1].start).toBeDefined());
  /** With `shift`, the scene lies that share of the frame right of where the overlay lay at the last look. */
  const say = (advice, shift, guide = made.at(-1)) =>
    act(async () =>
      guide.onAdvice({
        ...advice,
        placement: shift && compose(guide.start, translation(shift, 0)),
      }),
    );
  /** The camera answers in real time, so the clock must not run past its timeout. */
  async function standStill(seconds) {
    const end = Date.now() + 1000 * seconds;
    while (Date.now() < end && shownAdvice()) {
      const { start } = made[0];
      await pass(4000);
      await afterLooks(
        () => shownAdvice() && expect(made[0].start).not.toBe(start),
      );
    }
  }
  async function zoom() {
    await tapTool("mode-camera");
    await gesture(
      [
        [150, 100],
        [250, 100],
      ],
      [
        [100, 100],
        [300, 100],
      ],
    );
  }

  test("the arrow points the way, and goes with the advice once the user moves", async () => {
    await startGuide();
    await say(WAY, 0.1);
    expect(screen.getByTestId("guide-way")).toHaveTextContent(
      "3 steps left, 1½ back",
    );
    const arrow = () =>
      screen.queryByTestId("walk-arrow", { includeHiddenElements: true });
    expect(parseFloat(arrow().props.style.transform[0].rotate)).toBeCloseTo(
      -116.6,
      1,
    );
    await tapId("opacity-up");
    expect([(await overlayStyle()).opacity, shownAdvice()]).toEqual([
      0.51,
      "guide-way",
    ]);
    await say({ kind: "moving" });
    expect([shownAdvice(), arrow()]).toEqual([null, null]);
  });

  test("one Undo takes back all of its moves and no more, and ends it", async () => {
    await startGuide();
    await gesture([[100, 100]], [[110, 100]]);
    const dragged = await overlayStyle();
    await say(WAY, 0.1);
    await gesture([[100, 100]], [[100, 120]]);
    await say(WAY, 0.2);
    await pass(300);
    expect(await overlayStyle()).not.toEqual(dragged);
    await tapLabel("Undo");
    await say(WAY, 0.3);
    expect([await overlayStyle(), shownAdvice()]).toEqual([dragged, null]);
    expect(screen.getByLabelText("Undo")).toBeEnabled();
  });

  test("it lays the overlay under a resting finger, but neither pulls it from a dragging one nor shows a hidden one for more than a moment", async () => {
    await startGuide();
    const home = await overlayStyle();
    await touch("Down", [[100, 100]]);
    await say(WAY, 0.1);
    await pass(300);
    expect(await overlayStyle()).not.toEqual(home);
    await touch("Move", [[110, 100]]);
    const dragged = await overlayStyle();
    await say(WAY, 0.2);
    await touch("Up", [[110, 100]]);
    await pass(300);
    expect(await overlayStyle()).toEqual(dragged);
    await tapTool("Hide overlay");
    await say(WAY, 0.1);
    expect(screen.getByLabelText("Hide overlay")).toBeChecked();
    expect((await overlayStyle()).opacity).toBe(0.5);
    await pass(2000);
    expect((await overlayStyle()).opacity).toBe(0);
  });

  test("fingers that rest after a pinch let it look again", async () => {
    await startGuide();
    await tapTool("mode-camera");
    const span = (half) => [
      [200 - half, 100],
      [200 + half, 100],
    ];
    await touch("Down", span(30));
    await touch("Move", span(60));
    for (let tenth = 0; tenth < 10; tenth++) {
      await rest(span(60), 3);
      await pass(100);
    }
    await until(() => expect(made[1].start).toBeDefined());
    await say(WAY);
    await rest(span(60));
    expect(shownAdvice()).toBe("guide-way");
  });

  test.each([
    ["zooming", zoom],
    ["turning the phone", () => turnScreen(90)],
    ["a flip", () => tapTool("Flip horizontal")],
  ])(
    "%s starts it afresh, and the old look's answer is dropped",
    async (_, change) => {
      const id = await startGuide();
      await say(WAY);
      await change();
      await say(WAY, 0.1, made[0]);
      expect(shownAdvice()).toBeNull();
      await hasLooked(2);
      await pass(1000);
      const { offsetX, cameraZoom } = recordOf(id).alignment;
      expect([made.length, offsetX, made[1].focal]).toEqual([
        2,
        0,
        0.75 * magnificationAt(cameraZoom, ZOOM_CURVE),
      ]);
    },
  );

  test.each([
    ["its button", () => tapId("guide")],
    ["Snap", () => tapId("snap").then(() => seeId(/^fit-/))],
    [
      "Video mode",
      async () => {
        await tapId("mode-video");
        await until(() => expect(screen.getByTestId("guide")).toBeDisabled());
      },
    ],
    [
      "a call",
      async () => {
        await act(async () => phone.setAppState("background"));
        await act(async () => phone.setAppState("active"));
        await cameraReady();
      },
    ],
    ["leaving", () => tapId("back")],
    [
      "a minute idle",
      async () => {
        await standStill(60);
        await seeText(/Guide has ended/);
      },
    ],
  ])("%s ends it: no more looks, and no late answer", async (_, end) => {
    const id = await startGuide(() =>
      saveEntitlement({ isPro: true, state: "active" }),
    );
    await say(WAY);
    await pass(400);
    await end();
    const looks = phone.camera.exposures.length;
    await say({ kind: "here" }, 0.3);
    await pass(2000);
    expect([shownAdvice(), phone.camera.exposures.length]).toEqual([
      null,
      looks,
    ]);
    expect(
      screen.queryByRole("switch", { name: "Guide", checked: true }),
    ).toBeNull();
    expect(recordOf(id).alignment.offsetX).not.toBeCloseTo(0.3);
    expect(dialogTitles()).toEqual([]);
  });

  test("each answer gives it another minute", async () => {
    await startGuide();
    await say({ kind: "step" });
    await standStill(50);
    await say(WAY);
    await standStill(50);
    expect(shownAdvice()).toBe("guide-way");
  });

  test("the shutter waits for one look at most, and Guide goes on after the shot", async () => {
    const id = await startGuide();
    let release;
    phone.camera.gate = new Promise((resolve) => (release = resolve));
    phone.camera.exposures = [];
    await afterLooks(() => expect(phone.camera.exposures).toEqual(["silent"]));
    await tapId("shutter");
    await pass(2000);
    expect(phone.camera.exposures).toEqual(
      isIOS ? ["silent"] : ["silent", "click"],
    );
    await act(async () => release());
    await storedCaptures(id, 1);
    await afterLooks(() =>
      expect(phone.camera.exposures.slice(0, 3)).toEqual([
        "silent",
        "click",
        "silent",
      ]),
    );
    expect([made.length, dialogTitles()]).toEqual([1, []]);
  });

  test("on a full disk it says so and ends", async () => {
    await startGuide();
    phone.freeBytes = 0;
    await afterLooks(() => screen.getByText("Not enough space"));
    await tapLabel("OK");
    expect(screen.getByTestId("guide")).not.toBeChecked();
  });
});
