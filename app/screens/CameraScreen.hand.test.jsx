import Slider from "@react-native-community/slider";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import phone from "../../test/fakes/phone";
import {
  gesture,
  openCamera,
  overlayStyle,
  pass,
  rest,
  storedCaptures,
  tapId,
  tapLabel,
  tapTool,
  touch,
  turnScreen,
} from "../../test/screens";
import { acceptPress } from "../stores/lastTap";

const slider = () => screen.UNSAFE_getByType(Slider);
const spokenOpacity = () =>
  screen.getByTestId("opacity-slider").props["aria-valuetext"];

/**
 * One event of the finger on a button, at a point from its top left. The gesture ends
 * after its last touch event (GestureHandlerOrchestrator.kt, RNLongPressHandler.m).
 */
const finger = (id, kind, x = 20, y = 20) =>
  act(async () => {
    const { handlers } = getByGestureTestId(id);
    handlers[`onTouches${kind}`]?.({
      changedTouches: [{ x, y, absoluteX: 160 + x, absoluteY: 760 + y }],
    });
    if (kind === "Up" || kind === "Cancelled") handlers.onFinalize();
  });

describe("a button", () => {
  test("shoots once while another is held, with the overlay where a third finger has it", async () => {
    const id = await openCamera();
    await touch("Down", [[100, 100]]);
    await touch("Move", [[196, 100]]);
    await finger("opacity-up", "Down");
    await pass(480);
    await finger("opacity-up", "Up");
    await finger("opacity-down", "Down");
    await finger("shutter", "Down");
    await finger("shutter", "Up", 20.4, 19.7);
    const [shot] = await storedCaptures(id, 1);
    expect(shot.alignmentSnapshot).toMatchObject({
      offsetX: expect.closeTo(0.25),
      opacity: 53,
    });
  });

  test.each([
    ["trembles over its edge", 43, 44.5, "51%"],
    ["rolls across it", 5, 40, "51%"],
    ["slides off it", 22, 50, "50%"],
  ])("under a finger that %s", async (_, from, to, opacity) => {
    await openCamera();
    const layout = { width: 44, height: 44 };
    fireEvent(screen.getByTestId("opacity-up"), "layout", {
      nativeEvent: { layout },
    });
    await finger("opacity-up", "Down", from);
    await finger("opacity-up", "Move", to);
    await finger("opacity-up", "Up", to);
    expect(spokenOpacity()).toBe(opacity);
  });

  test("is pressed once by VoiceOver and by TalkBack, and not by a touch that is cancelled", async () => {
    await openCamera();
    await finger("opacity-up", "Down");
    await finger("opacity-up", "Cancelled");
    await pass(1000);
    fireEvent(screen.getByTestId("opacity-down"), "accessibilityTap");
    fireEvent(screen.getByTestId("opacity-down"), "click", { nativeEvent: {} });
    expect([spokenOpacity(), phone.camera.exposures]).toEqual([
      "48%",
      undefined,
    ]);
  });
});

test("turning the phone takes the slider from under the finger, at the value that it had", async () => {
  await openCamera();
  const grabbed = slider();
  await act(async () => grabbed.props.onSlidingStart(50));
  await act(async () => grabbed.props.onValueChange(70));
  turnScreen(90);
  expect([slider() === grabbed, slider().props.value]).toEqual([false, 70]);
});

test("after a second tap that it ignored, the ruler follows a finger whose landing it does not hear", async () => {
  await openCamera();
  const spot = { pageX: 200, pageY: 700 };
  act(() => void acceptPress(spot, false));
  screen.UNSAFE_root.findAllByProps({ "aria-hidden": true })
    .find(({ props }) => props.onMoveShouldSetResponderCapture)
    .props.onStartShouldSetResponderCapture({ nativeEvent: spot });
  await act(async () => slider().props.onSlidingComplete(20));
  expect(spokenOpacity()).toBe("50%");
  await pass(1000);
  // Android tells of a later finger only the view that the first is on (JSTouchDispatcher.kt).
  await touch("Down", [[100, 100]]);
  await act(async () => slider().props.onSlidingComplete(70));
  expect(spokenOpacity()).toBe("70%");
});

test("a finger on the overlay that Android's slider cancels leaves it where it was, as one step to undo", async () => {
  await openCamera();
  const home = await overlayStyle();
  await touch("Down", [[100, 100]]);
  await touch("Move", [[160, 100]]);
  await touch("Cancelled", [[160, 100]]);
  await act(async () => slider().props.onSlidingComplete(70));
  expect(await overlayStyle()).toMatchObject({
    translateX: expect.closeTo(home.translateX + 60),
    opacity: 0.7,
  });
  await tapLabel("Undo");
  expect((await overlayStyle()).translateX).toBeCloseTo(home.translateX);
});

test("resting fingers move neither overlay nor zoom, and nudges of 1 and 2 px are exact", async () => {
  await openCamera();
  const home = await overlayStyle();
  const pair = [
    [100, 100],
    [140, 100],
  ];
  for (const mode of ["mode-camera", "mode-overlay"]) {
    await tapTool(mode);
    await touch("Down", pair);
    await rest(pair, 60);
    await touch("Up", pair);
  }
  expect(screen.getByLabelText("Undo")).toBeDisabled();
  await gesture([[100, 100]], [[102, 100]]);
  await touch("Down", [[100, 100]]);
  await touch("Move", [[100, 101.2]]);
  await touch("Up", [[100, 101.2]]);
  expect(await overlayStyle()).toMatchObject({
    translateX: expect.closeTo(home.translateX + 2, 6),
    translateY: expect.closeTo(home.translateY + 1.2, 6),
  });
});

test("at 0%, each change of the overlay is shown for a moment, and the opacity stays", async () => {
  await openCamera();
  await act(async () => slider().props.onSlidingComplete(0));
  for (const change of [
    () => tapTool("Flip horizontal"),
    () => tapTool("reset-alignment"),
    () => tapLabel("Undo"),
  ]) {
    await change();
    await pass(1000);
    expect((await overlayStyle()).opacity).toBe(0.5);
    await pass(1000);
    expect([(await overlayStyle()).opacity, spokenOpacity()]).toEqual([
      0,
      "0%",
    ]);
  }
  await tapLabel("Undo");
  await tapId("opacity-up");
  expect((await overlayStyle()).opacity).toBe(0.01);
});
