import { act, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import phone, { isIOS } from "../../test/fakes/phone";
import {
  cameraReady,
  openCamera,
  pass,
  seeText,
  storedCaptures,
  tapId,
  tapLabel,
  turnScreen,
  until,
} from "../../test/screens";
import { saveEntitlement } from "../stores/entitlement";
import { saveAlignment } from "../stores/library/projects";
import { recordOf } from "../stores/library/records";

const nativeCamera = () => screen.getByTestId("native-camera");

async function openVideo(prepare) {
  const id = await openCamera(async (projectId) => {
    await saveEntitlement({ isPro: true, state: "active" });
    await prepare?.(projectId);
  });
  expect(phone.prompts).toEqual([]);
  await tapId("mode-video");
  await until(() => expect(nativeCamera().props.mode).toBe("video"));
  await cameraReady();
  return id;
}

async function startRecording() {
  const id = await openVideo();
  await tapLabel("Start recording");
  await pass(3000);
  return id;
}

test("a video is timed, stored with its size, holds the orientation meanwhile, and plays", async () => {
  const id = await startRecording();
  expect([
    phone.prompts,
    nativeCamera().props.mute,
    phone.locks.at(-1),
  ]).toEqual([["microphone"], false, "PORTRAIT_UP"]);
  expect(screen.getByText("0:03")).toBeOnTheScreen();
  await tapLabel("Stop recording");
  const [video] = await storedCaptures(id, 1);
  expect(video).toMatchObject({
    kind: "video",
    width: 432,
    height: 768,
    durationMs: 3000,
  });
  expect(video.fileUri).toMatch(isIOS ? /\.mov$/ : /\.mp4$/);
  expect([...phone.stored(video.fileUri)]).toEqual([1, 2, 3, 4]);
  expect([phone.locks.at(-1), phone.nativeObjects.size]).toEqual([
    "DEFAULT",
    0,
  ]);
  await tapId("capture-toast");
  expect(screen.getByTestId("video-player").props.player.uri).toContain(
    video.fileUri,
  );
});

test("a denied microphone records in silence", async () => {
  phone.answers.microphone = false;
  const id = await startRecording();
  expect(nativeCamera().props.mute).toBe(true);
  await tapLabel("Stop recording");
  await storedCaptures(id, 1);
});

test.each([
  ["going back", () => tapId("back")],
  ["the background", () => act(async () => phone.setAppState("background"))],
])("%s keeps what was recorded", async (_, leave) => {
  const id = await startRecording();
  await leave();
  await storedCaptures(id, 1);
  expect(screen.queryByTestId("native-camera")).toBeNull();
});

test("a stop straight after the start still ends the recording", async () => {
  const id = await openVideo();
  await tapLabel("Start recording");
  await tapLabel("Stop recording");
  await pass(500);
  await storedCaptures(id, 1);
});

const OVERDUE = /still finishing the video/;

test.each([
  ["Stop", () => tapLabel("Stop recording")],
  ["Back", () => tapId("back")],
])(
  "a video that is finished 40 s after %s is kept, with its own length",
  async (_, stop) => {
    phone.camera.finishMs = 40000;
    const id = await startRecording();
    await stop();
    expect(screen.getByRole("timer")).toHaveTextContent("Saving");
    await pass(16000);
    expect(screen.getByText(OVERDUE)).toBeOnTheScreen();
    await pass(25000);
    expect((await storedCaptures(id, 1))[0].durationMs).toBe(3000);
    expect(screen.queryByText(OVERDUE)).toBeNull();
  },
);

test("a camera that never finishes does not trap the user", async () => {
  phone.camera.finishMs = 1e9;
  await startRecording();
  await tapLabel("Stop recording");
  await pass(16000);
  await tapLabel("Keep waiting");
  await tapId("back");
  await tapLabel("Stop waiting");
  expect(screen.queryByTestId("native-camera")).toBeNull();
  expect(phone.locks.at(-1)).toBe("DEFAULT");
});

test("a video that comes after the user has stopped waiting is kept too", async () => {
  phone.camera.finishMs = 40000;
  const id = await startRecording();
  await tapLabel("Stop recording");
  await pass(16000);
  await tapLabel("Stop waiting");
  await pass(25000);
  await storedCaptures(id, 1);
});

test("a filling disk stops the recording in time, keeps it and says why; a full one refuses to start", async () => {
  phone.freeBytes = 500e6;
  const id = await startRecording();
  await act(async () => phone.camera.recording.runToLimit());
  await storedCaptures(id, 1);
  await seeText("Recording stopped: not enough space.");
  await tapLabel("Start recording");
  await seeText("Not enough space");
});

test("a recording that the camera drops says why", async () => {
  const id = await startRecording();
  await act(async () =>
    phone.camera.recording.fail(new Error("The encoder failed")),
  );
  await seeText("The video could not be recorded");
  expect(screen.queryByText(/encoder/)).toBeNull();
  expect(recordOf(id).captures).toEqual([]);
});

test("a video whose first frame cannot be read is kept all the same", async () => {
  const id = await startRecording();
  phone.fault = { at: "videoFrame", kind: "error" };
  await tapLabel("Stop recording");
  expect((await storedCaptures(id, 1))[0].thumbUri).toBeNull();
});

test.each([
  [0, 90],
  [90, 270],
])("a video is upright after a turn from %i° to %i°", async (from, to) => {
  Object.assign(phone, { screenDeg: from, gravityDeg: from });
  await openVideo();
  phone.tilt(to);
  turnScreen(to);
  await cameraReady();
  await tapLabel("Start recording");
  await pass(100);
  expect(phone.camera.recording.turnDeg).toBe(0);
});

test.each([0, 90])(
  "Video mode keeps the scene's size and zoom, with the screen at %i°",
  async (screenDeg) => {
    phone.screenDeg = screenDeg;
    await openVideo((id) =>
      saveAlignment(id, { ...recordOf(id).alignment, cameraZoom: 0.25 }),
    );
    const { width, height } = StyleSheet.flatten(
      screen.getByTestId("viewfinder").props.style,
    );
    expect(phone.camera).toMatchObject({
      sceneLength: expect.closeTo(Math.max(width, height)),
      zoom: 0.25,
    });
  },
);

test("the timer stops when the camera drops", async () => {
  await startRecording();
  await act(async () =>
    nativeCamera().props.onMountError({ message: "Camera session was reset" }),
  );
  expect(
    screen.queryByRole("timer", { includeHiddenElements: true }),
  ).toBeNull();
});
