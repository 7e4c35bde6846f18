// The queue behind the shutter. It outlives the Camera screen, so leaving loses nothing.
import pLimit from "p-limit";
import { create } from "zustand";
import { addToGallery } from "../../services/sharing/gallery";
import { encodeShot } from "../../services/images/encoder";
import { captureFileName } from "../../utils/fileNames";
import { addPhoto, addPosition, addVideo, captureOf } from "./captures";
import { showError, showNotice } from "../messages";
import { recordOf } from "./records";
import { saveSettings, useSettings } from "../settings";

const NO_POSITION = {
  denied: "Saved without location: access is denied.",
  off: "Saved without location: it is switched off.",
  late: "Saved without location: no fix came in 5 s.",
  unwritten: "Saved without location: it could not be written.",
};

/** `waiting` counts captures not yet stored; `stored` is the press of the last that was. */
export const useCaptureQueue = create(() => ({ waiting: 0, stored: null }));

const serially = pLimit(1);
const count = (change) =>
  useCaptureQueue.setState(({ waiting }) => ({ waiting: waiting + change }));

export const capturesStored = () => serially(() => {});

async function enqueue(pending, failure, work) {
  count(1);
  // The toast of the shot before must not pass for this one.
  useCaptureQueue.setState({ stored: null });
  try {
    await serially(work);
    useCaptureQueue.setState({ stored: pending });
    return true;
  } catch (error) {
    showError(error, failure);
    return false;
  } finally {
    count(-1);
  }
}

async function tellOnce(reason) {
  if (useSettings.getState().locationNoticeShown) return;
  showNotice(NO_POSITION[reason]);
  useSettings.setState({ locationNoticeShown: true });
  await saveSettings({}).catch(() => {});
}

async function addLatePosition(pending, location) {
  const { fix, reason } = await location.answer;
  if (!fix) return tellOnce(reason);
  if (!useSettings.getState().embedLocation) return;
  await serially(() => addPosition(pending, fix)).catch(() =>
    tellOnce("unwritten"),
  );
}

async function copyToGallery({ projectId, id }) {
  const capture = captureOf(projectId, id);
  if (!capture || !useSettings.getState().saveToGallery) return;
  const name = captureFileName(recordOf(projectId).project.name, capture);
  // In turn, since shots of the same second share a name.
  await serially(() => addToGallery(capture.fileUri, name)).catch((error) =>
    showNotice(`Saved here, but not to the gallery. ${error.message}`),
  );
}

/** `location` is a request of the location tracker, or null when no position is wanted. */
export async function queuePhoto(pending, shot, location) {
  let fix = null;
  const isStored = await enqueue(
    pending,
    "The photo could not be saved",
    async () => {
      const photo = await encodeShot(shot);
      fix = location?.fix ?? null;
      await addPhoto(pending, photo, fix);
    },
  );
  if (!isStored) return;
  if (location && !fix) await addLatePosition(pending, location);
  await copyToGallery(pending);
}

export async function queueVideo(pending, video) {
  if (
    await enqueue(pending, "The video could not be saved", () =>
      addVideo(pending, video),
    )
  )
    await copyToGallery(pending);
}
