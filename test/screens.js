// The whole app on the pretend phone, worked through its screens.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import Root from "../app/Root";
import { useCaptureQueue } from "../app/stores/library/captureQueue";
import { recordOf } from "../app/stores/library/records";
import phone from "./fakes/phone";
import { addProject, relaunch } from "./library";
import { trembles } from "./tremble";

const realTimeout = setTimeout;

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  }),
);
afterEach(async () => {
  await queueEmptied();
  jest.clearAllTimers();
});

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Waits in real time for sharp's threads, while the fake clock creeps. */
export async function until(check) {
  for (let tries = 3000; ; tries--) {
    try {
      return check();
    } catch (error) {
      if (tries === 0) throw error;
    }
    await act(() => new Promise((resolve) => realTimeout(resolve, 3)));
    await pass(1);
  }
}

const queueEmptied = () =>
  until(() => expect(useCaptureQueue.getState().waiting).toBe(0));

export const tap = (element) => act(async () => void fireEvent.press(element));
export const tapId = async (id) =>
  tap(await until(() => screen.getByTestId(id)));
export const tapLabel = async (label) =>
  tap(await until(() => screen.getByLabelText(label)));
export const seeId = (id) => until(() => screen.getByTestId(id));
export const seeText = (text) => until(() => screen.getByText(text));

/** Taps one of the Camera's tools, by its label or test ID, and leaves them open. */
export async function tapTool(name) {
  const find = () =>
    screen.queryByTestId(name) ?? screen.queryByLabelText(name);
  if (!find()) await tapId("camera-tools");
  await tap(find());
}

export function turnScreen(screenDeg) {
  phone.screenDeg = screenDeg;
  const [width, height] = screenDeg % 180 ? [844, 390] : [390, 844];
  const size = { width, height, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

export async function launch() {
  await relaunch();
  turnScreen(phone.screenDeg);
  render(<Root />);
  await until(() => screen.getByTestId("new-project"));
}

export async function openProject(prepare) {
  await relaunch();
  const projectId = await addProject();
  await prepare?.(projectId);
  await launch();
  await tapId("project-card");
  return projectId;
}

export const cameraReady = () =>
  until(() => screen.getByTestId("camera-ready"));

export async function openCamera(prepare) {
  phone.grants = { camera: true, location: true, ...phone.grants };
  const projectId = await openProject(prepare);
  await tapId("open-camera");
  await cameraReady();
  await pass(10);
  return projectId;
}

/** Lays out Compare, and waits for its search. */
export async function showStage() {
  const layout = { width: 392, height: 500 };
  fireEvent(await seeId("compare-room"), "layout", { nativeEvent: { layout } });
  await seeId("match-status");
}

export async function storedCaptures(projectId, count) {
  await until(() => expect(recordOf(projectId).captures).toHaveLength(count));
  await queueEmptied();
  return recordOf(projectId).captures;
}

/** The overlay's animated style as one flat object of numbers. */
export async function overlayStyle() {
  await pass(20);
  const { opacity, transform } = getAnimatedStyle(
    screen.getByTestId("overlay"),
  );
  const flat = Object.assign({ opacity }, ...transform);
  return { ...flat, rotate: parseFloat(flat.rotate) };
}

const manager = { activate() {}, fail() {}, end() {} };
const touchesOf = (points) =>
  points.map(([x, y, id], at) => ({ id: id ?? at, x, y }));

let shake;
beforeEach(() => {
  shake = trembles();
});

const send = (kind, allTouches, changedTouches = allTouches) =>
  getByGestureTestId("viewfinder").handlers[`onTouches${kind}`](
    { allTouches, changedTouches },
    manager,
  );

/** Fingers on the viewfinder tremble about those points. */
export const rest = (points, frames = 12) =>
  act(async () => {
    for (let frame = 0; frame < frames; frame++)
      send("Move", touchesOf(points).map(shake));
  });

/** Sends one touch event to the viewfinder. Points are `[x, y, id?]`. Fingers tremble as they land. */
export async function touch(kind, all, changed = all) {
  await act(async () => send(kind, touchesOf(all), touchesOf(changed)));
  if (kind !== "Down") return;
  await rest(all, 3);
  await act(async () => send("Move", touchesOf(all)));
}

export async function gesture(from, to) {
  await touch("Down", from);
  await touch("Move", to);
  await rest(to, 3);
  await touch("Move", to);
  await touch("Up", to);
}

export function emitFix(latitude, longitude, ageMs = 0) {
  phone.emit("position", {
    coords: { latitude, longitude, accuracy: 5 },
    timestamp: Date.now() - ageMs,
  });
}
