// The stores on the pretend phone, with no screen.
import {
  discardDraft,
  draftOverlay,
} from "../app/services/import/overlayImport";
import {
  queuePhoto,
  queueVideo,
  useCaptureQueue,
} from "../app/stores/library/captureQueue";
import { createPendingCapture } from "../app/stores/library/captures";
import { useMessages } from "../app/stores/messages";
import { createProject, editProject } from "../app/stores/library/projects";
import { recordOf, useRecords } from "../app/stores/library/records";
import { useRecovery } from "../app/stores/library/recovery";
import { startUp } from "../app/stores/startup";
import { imageRef } from "./fakes/images";
import phone from "./fakes/phone";
import { oldPhoto, quarters } from "./pictures";

export async function relaunch(fault = null) {
  phone.restart();
  phone.fault = fault;
  [useRecords, useRecovery, useMessages, useCaptureQueue].forEach((store) =>
    store.setState(store.getInitialState()),
  );
  await inItsTime((await startUp()).finishing);
}

/** Awaits background jobs, which wait for a quiet moment, under a fake clock too. */
async function inItsTime(promise) {
  let isDone = false;
  promise.finally(() => (isDone = true));
  while (!isDone) {
    await new Promise(setImmediate);
    if (!isDone && "clock" in setTimeout) jest.advanceTimersByTime(100);
  }
}

export const draftOf = (bytes) =>
  draftOverlay({ uri: phone.putInCache("bin", bytes) });

export async function addProject(name = "Chapel", bytes = undefined) {
  const draft = await draftOf(bytes ?? (await oldPhoto()));
  return createProject({ name, note: "" }, draft).finally(() =>
    discardDraft(draft),
  );
}

export async function replaceOverlay(projectId, bytes) {
  const draft = await draftOf(bytes);
  const { name, note } = recordOf(projectId).project;
  await editProject(projectId, { name, note: note ?? "" }, draft).finally(() =>
    discardDraft(draft),
  );
}

/** Resolves to the capture's id once the queue has done all that it will. */
export async function addShot(projectId, location = null) {
  const pending = createPendingCapture(
    recordOf(projectId).alignment,
    "landscape",
  );
  await queuePhoto(
    pending,
    {
      picture: imageRef(quarters(160, 120)),
      turnDeg: 0,
      orientation: "landscape",
    },
    location,
  );
  return pending.id;
}

export async function addRecording(projectId, thumb = null) {
  const pending = createPendingCapture(
    recordOf(projectId).alignment,
    "portrait",
  );
  await queueVideo(pending, {
    file: { uri: phone.putInCache("mp4", [1, 2, 3]) },
    thumb,
    extension: "mp4",
    width: 1080,
    height: 1920,
    durationMs: 4200,
  });
  return pending.id;
}

/** Stores a recording but for its thumbnail. Resolves to a function that finishes it, with these bytes. */
export async function addRecordingUpToThumbnail(projectId) {
  let giveThumbnail;
  const saving = addRecording(
    projectId,
    new Promise((resolve) => (giveThumbnail = resolve)),
  );
  await new Promise(setImmediate);
  return (bytes) => {
    giveThumbnail({ uri: phone.putInCache("jpg", bytes) });
    return saving;
  };
}

export const lateFix = (fix = { lat: 1, lon: 2 }) => ({
  fix: null,
  answer: Promise.resolve({ fix }),
});

export const allRecords = () => Object.values(useRecords.getState().records);
export const dialogTitles = () =>
  useMessages.getState().dialogs.map(({ title }) => title);
/** Where formats 1 and 2 kept a project. */
export const recordKey = (projectId) => `rephotography:project:${projectId}`;
export const storedJson = (path) => JSON.parse(Buffer.from(phone.stored(path)));
export const storedPaths = () =>
  phone.pathsUnder("Documents").map((path) => path.split("/Documents/")[1]);

/** Puts a sample from test/fixtures on the phone. */
export function install({ records, files }) {
  for (const [key, record] of Object.entries(records))
    phone.records.set(key, JSON.stringify(record));
  for (const [name, base64] of Object.entries(files)) {
    const path = `${phone.container}/Documents/${name}`;
    phone.files.set(path, new Uint8Array(Buffer.from(base64, "base64")));
  }
}
