import Slider from "@react-native-community/slider";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import phone, { isIOS } from "../../test/fakes/phone";
import {
  cameraReady,
  gesture,
  openCamera,
  openProject,
  overlayStyle,
  pass,
  seeText,
  tapId,
  tapLabel,
  tapTool,
  touch,
  turnScreen,
  until,
} from "../../test/screens";

const slider = (event, value) =>
  act(async () => screen.UNSAFE_getByType(Slider).props[event](value));
const spokenOpacity = () =>
  screen.getByTestId("opacity-slider").props["aria-valuetext"];
const storedAlignment = (id) =>
  JSON.parse(phone.records.get(`rephotography:index:${id}:alignment`)).value;
const nativeCamera = () =>
  screen.queryByTestId("native-camera", { includeHiddenElements: true });
const near = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      expect.closeTo(value, 4),
    ]),
  );

// About the centre of the 384 × 512 frame: twice the size, a quarter turn, 10 right and 20 down.
const PINCH = [
  [
    [142, 256],
    [242, 256],
  ],
  [
    [202, 176],
    [202, 376],
  ],
];

describe("opacity", () => {
  test("acceptance 3: the slider takes the overlay from invisible to opaque, without a render of the camera", async () => {
    await openCamera();
    expect((await overlayStyle()).opacity).toBe(0.5);
    const { renders } = phone.camera;
    await slider("onSlidingStart", 50);
    for (let value = 0; value <= 100; value++) {
      await slider("onValueChange", value);
      expect((await overlayStyle()).opacity).toBe(value / 100);
      expect(
        screen.getByTestId("opacity-value", { includeHiddenElements: true }),
      ).toHaveTextContent(`${value}%`);
    }
    await slider("onSlidingComplete", 100);
    expect(spokenOpacity()).toBe("100%");
    expect(phone.camera.renders).toBe(renders);
    expect(phone.haptics).toEqual([
      "heavy",
      ...Array(9).fill("light"),
      "heavy",
    ]);
  });

  test("− and + step by one, repeat when held and stop at the ends; a screen reader can step too", async () => {
    await openCamera();
    await tapId("opacity-down");
    expect(spokenOpacity()).toBe("49%");
    fireEvent(screen.getByLabelText("Overlay opacity"), "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });
    expect(spokenOpacity()).toBe("48%");
    fireEvent(screen.getByTestId("opacity-up"), "longPress");
    await pass(5000);
    fireEvent(screen.getByTestId("opacity-up"), "pressOut");
    expect(spokenOpacity()).toBe("100%");
    await tapId("opacity-down");
    await pass(500);
    expect(spokenOpacity()).toBe("99%");
  });

  test("a hidden overlay keeps its value, says where it is, ignores touches, and returns with the slider", async () => {
    await openCamera();
    const before = await overlayStyle();
    await tapTool("Hide overlay");
    await gesture(...PINCH);
    expect(await overlayStyle()).toEqual({ ...before, opacity: 0 });
    await seeText(/Overlay hidden/);
    await slider("onSlidingStart", 50);
    expect(await overlayStyle()).toEqual(before);
  });

  test("a hold on the eye peeks and goes back to how it was, but shows a hidden overlay", async () => {
    await openCamera();
    const eye = () => screen.getByLabelText("Hide overlay");
    await tapTool("Blink");
    fireEvent(eye(), "longPress");
    expect((await overlayStyle()).opacity).toBe(0);
    fireEvent(eye(), "pressOut");
    expect(screen.getByLabelText("Blink")).toBeChecked();
    await tapTool("Hide overlay");
    fireEvent(eye(), "longPress");
    fireEvent(eye(), "pressOut");
    expect((await overlayStyle()).opacity).toBe(0.5);
  });

  test("Blink swings between 0 and 100, leaves the stored value alone, and stops at the slider", async () => {
    const id = await openCamera();
    await tapTool("Blink");
    const seen = [];
    for (let frame = 0; frame < 130; frame++)
      seen.push((await overlayStyle()).opacity);
    expect([Math.min(...seen.slice(60)), Math.max(...seen.slice(60))]).toEqual([
      expect.closeTo(0, 1),
      expect.closeTo(1, 1),
    ]);
    await gesture(...PINCH);
    await pass(1000);
    expect(storedAlignment(id)).toMatchObject({ opacity: 50, scale: 2 });
    await slider("onSlidingStart", 50);
    await pass(300);
    expect((await overlayStyle()).opacity).toBe(0.5);
  });
});

describe("alignment", () => {
  test("acceptance 4: pinch, rotate and drag are restored on reopening", async () => {
    await openCamera();
    const home = await overlayStyle();
    const { renders } = phone.camera;
    await gesture(...PINCH);
    const placed = await overlayStyle();
    expect(placed).toMatchObject(
      near({
        translateX: home.translateX + 10,
        translateY: home.translateY + 20,
        rotate: 90,
        scaleX: 2 * home.scaleX,
      }),
    );
    expect(phone.camera.renders).toBe(renders);
    await tapId("back");
    await tapId("open-camera");
    expect(await overlayStyle()).toEqual(placed);
  });

  test("acceptance 5: in Camera mode a pinch zooms on the platform's curve, and the overlay stays", async () => {
    await openCamera();
    const before = await overlayStyle();
    await tapTool("mode-camera");
    for (const magnification of [2, 4]) {
      await gesture(...PINCH);
      const { zoom } = nativeCamera().props;
      expect(isIOS ? 100 ** zoom : 10 * zoom).toBeCloseTo(magnification);
      expect(screen.getByTestId("mode-camera")).toHaveTextContent(
        `Camera+${Math.round(zoom * 100)}%`,
      );
    }
    expect(await overlayStyle()).toEqual(before);
  });

  test("acceptance 6: thirds has 2 + 2 lines, and fine has more", async () => {
    await openCamera();
    const directions = () =>
      screen
        .queryAllByTestId("grid-line")
        .map(({ props }) => (props.x1 === props.x2 ? "|" : "-"))
        .join("");
    expect(directions()).toBe("");
    await tapTool("Grid: off");
    expect(directions()).toBe("||--");
    await tapTool("Grid: thirds");
    expect(directions()).toBe("|".repeat(8) + "-".repeat(11));
  });

  test("acceptance 12: turning lays the screen out anew and keeps the overlay on the scene", async () => {
    await openCamera();
    await gesture(...PINCH);
    const portrait = await overlayStyle();
    const camera = nativeCamera();
    turnScreen(90);
    expect(screen.getByTestId("viewfinder")).toHaveStyle({
      width: 520,
      height: 390,
    });
    // The overlay's box is 520 × 347 here, and the short side has gone from 384 to 390.
    expect(await overlayStyle()).toMatchObject(
      near({
        translateX: (10 * 390) / 384,
        translateY: 21.5 + (20 * 390) / 384,
        rotate: 90,
        scaleX: 2,
      }),
    );
    expect(nativeCamera() === camera).toBe(true);
    turnScreen(0);
    expect(await overlayStyle()).toEqual(portrait);
  });

  test("fingers come, go and are cancelled with no jump, and the whole touch is one Undo", async () => {
    await openCamera();
    const home = await overlayStyle();
    const shifted = async (by) =>
      expect(await overlayStyle()).toEqual(
        near({ ...home, translateX: home.translateX + by }),
      );
    await touch("Down", [[100, 100]]);
    await touch("Move", [[102, 100]]);
    await touch(
      "Down",
      [
        [102, 100],
        [200, 200],
      ],
      [[200, 200, 1]],
    );
    await touch(
      "Down",
      [
        [102, 100],
        [200, 200],
        [50, 300],
      ],
      [[50, 300, 2]],
    );
    await touch("Move", [
      [102, 100],
      [200, 200],
      [90, 340],
    ]);
    await shifted(2);
    await touch(
      "Up",
      [
        [102, 100],
        [200, 200],
        [90, 340],
      ],
      [[102, 100, 0]],
    );
    await touch("Move", [
      [203, 200, 1],
      [93, 340, 2],
    ]);
    await touch("Cancelled", [
      [0, 0, 1],
      [0, 0, 2],
    ]);
    await shifted(5);
    await tapLabel("Undo");
    await shifted(0);
    expect(screen.getByLabelText("Undo")).toBeDisabled();
  });

  test("Undo takes back Reset, flips and gestures in turn, and never the opacity", async () => {
    await openCamera();
    const steps = [await overlayStyle()];
    for (const act of [
      () => gesture(...PINCH),
      () => tapTool("Flip horizontal"),
      () => tapTool("Flip vertical"),
    ]) {
      await act();
      steps.push(await overlayStyle());
    }
    expect(steps[3]).toEqual({
      ...steps[1],
      scaleX: -steps[1].scaleX,
      scaleY: -steps[1].scaleY,
    });
    await tapTool("reset-alignment");
    expect(await overlayStyle()).toEqual(steps[0]);
    await tapId("opacity-up");
    for (const step of steps.reverse()) {
      await tapLabel("Undo");
      expect(await overlayStyle()).toEqual({ ...step, opacity: 0.51 });
    }
  });

  test("it is saved within a second with the finger still down, and at once on going to the background", async () => {
    const id = await openCamera();
    await touch("Down", PINCH[0]);
    await touch("Move", PINCH[1]);
    await pass(999);
    expect(storedAlignment(id).scale).toBe(2);
    await tapId("opacity-up");
    await act(async () => phone.setAppState("background"));
    expect(storedAlignment(id).opacity).toBe(51);
  });

  test("a save that failed is told beside Fine adjust, and tried again on leaving", async () => {
    const id = await openCamera();
    const { freeBytes } = phone;
    phone.freeBytes = 0;
    await tapTool("Fine adjust");
    await tapLabel("Make larger");
    await pass(1000);
    await seeText(/Alignment not saved/);
    expect(screen.getByLabelText("Make larger")).toBeEnabled();
    phone.freeBytes = freeBytes;
    await tapId("back");
    await until(() => expect(storedAlignment(id).scale).toBeCloseTo(1.001, 6));
  });
});

describe("with a finger on the viewfinder", () => {
  test("its gesture never activates, which would cancel every other touch", async () => {
    await openCamera();
    const manager = { activate: jest.fn(), end: jest.fn(), fail: jest.fn() };
    const touches = [{ id: 0, x: 9, y: 9 }];
    for (const kind of ["Down", "Move", "Up"])
      await act(async () =>
        getByGestureTestId("viewfinder").handlers[`onTouches${kind}`](
          { allTouches: touches, changedTouches: touches },
          manager,
        ),
      );
    expect(Object.values(manager).map(({ mock }) => mock.calls.length)).toEqual(
      [0, 0, 1],
    );
  });
});

describe("the camera's life", () => {
  test("it runs, keeps the screen awake and follows the position only while in front", async () => {
    await openCamera();
    const inUse = () => [
      nativeCamera() !== null,
      phone.awake,
      phone.listening("position"),
      phone.listening("gravity") > 0,
    ];
    expect(inUse()).toEqual([true, 1, 1, true]);
    await act(async () => phone.setAppState("background"));
    expect(inUse()).toEqual([false, 0, 0, false]);
    await act(async () => phone.setAppState("active"));
    await until(() => expect(inUse()).toEqual([true, 1, 1, true]));
    await tapId("mode-video");
    expect(inUse()).toEqual([false, 0, 0, false]);
  });

  test("a first visit asks for the camera, then for location, once each", async () => {
    await openProject();
    await tapId("open-camera");
    await until(() => expect(phone.listening("position")).toBe(1));
    await cameraReady();
    expect(phone.prompts).toEqual(["camera", "location"]);
  });

  test("denied: it explains, leaves no idle control live, opens settings, and works on the return", async () => {
    phone.answers.camera = false;
    await openProject();
    await tapId("open-camera");
    await tapLabel("Open settings");
    expect(Linking.openSettings).toHaveBeenCalled();
    const liveControls = screen
      .getAllByRole(/button|switch|radio|adjustable/, { disabled: false })
      .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
    expect(liveControls).toEqual([
      "Back",
      "Open settings",
      "Try again",
      "Video, needs Pro",
    ]);
    expect(screen.getByTestId("camera-status")).toHaveTextContent(
      "The camera is off",
    );
    await act(async () => phone.setAppState("background"));
    phone.grants.camera = true;
    await act(async () => phone.setAppState("active"));
    await cameraReady();
  });

  test("it says that it is starting", async () => {
    phone.grants.camera = true;
    phone.camera = { neverReady: true };
    await openProject();
    await tapId("open-camera");
    await pass(1000);
    expect(screen.getByTestId("camera-status")).toHaveTextContent(
      "Starting the camera…",
    );
    expect(screen.getByTestId("snap")).toBeDisabled();
  });

  test.each([
    [
      { mountError: "It is in use by another app" },
      "It could not be started. Close any other app that is using it.",
    ],
    [{ neverReady: true }, "It did not answer."],
  ])("a camera with %j says so and can be retried", async (fault, message) => {
    phone.grants.camera = true;
    phone.camera = fault;
    await openProject();
    await tapId("open-camera");
    await pass(10);
    await pass(12000);
    expect(screen.getByText(message)).toBeOnTheScreen();
    phone.camera = {};
    await tapLabel("Try again");
    await cameraReady();
  });
});
