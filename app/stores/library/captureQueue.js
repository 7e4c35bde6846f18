// The queue behind the shutter. It outlives the Camera screen, so leaving loses nothing.
import pLimit from "p-limit";
import { create } from "zustand";
import { encodeShot } from "../../services/encoding/encoder";
import { withJobsHeld } from "../backgroundQueue";
import { addPhoto, addPosition, addVideo } from "./captures";
import { withGalleryCopy } from "./galleryCopies";
import { tellOnce } from "../locationNotice";
import { showError } from "../messages";
import { useSettings } from "../settings";

/** `waiting` counts captures not yet stored; `stored` is the press of the last that was. */
export const useCaptureQueue = create(() => ({ waiting: 0, stored: null }));

const serially = pLimit(1);
const count = (change) =>
  useCaptureQueue.setState(({ waiting }) => ({ waiting: waiting + change }));

export const capturesStored = () => serially(() => {});

const unfinished = new Set();

/** The same, and also waits for the positions that are still to come. */
export async function capturesFinished() {
  await capturesStored();
  await Promise.allSettled([...unfinished]);
}

/** `work` is given the function by which it says that the capture is stored. */
async function enqueue(pending, failure, work) {
  count(1);
  // The toast of the shot before must not pass for this one.
  useCaptureQueue.setState({ stored: null });
  try {
    await withJobsHeld(() =>
      serially(work, () => useCaptureQueue.setState({ stored: pending })),
    );
    return true;
  } catch (error) {
    showError(error, failure);
    return false;
  } finally {
    count(-1);
  }
}

async function addLatePosition(pending, location) {
  const { fix, reason } = await location.answer;
  if (!fix) return tellOnce(reason);
  if (!useSettings.getState().embedLocation) return;
  await serially(() => addPosition(pending, fix)).catch(() =>
    tellOnce("unwritten"),
  );
}

async function savePhoto(pending, shot, location) {
  let fix = null;
  const isStored = await enqueue(
    pending,
    "The photo could not be saved",
    async (onStored) => {
      const photo = await encodeShot(shot);
      fix = location?.fix ?? null;
      await addPhoto(pending, photo, fix, onStored);
    },
  );
  if (isStored && location && !fix) await addLatePosition(pending, location);
}

/** `location` is a request of the location tracker, or null when no position is wanted. */
export const queuePhoto = (pending, shot, location) =>
  withGalleryCopy(pending, () => {
    const saving = savePhoto(pending, shot, location);
    unfinished.add(saving);
    return saving.finally(() => unfinished.delete(saving));
  });

export const queueVideo = (pending, video) =>
  withGalleryCopy(pending, () =>
    enqueue(pending, "The video could not be saved", (onStored) =>
      addVideo(pending, video, onStored),
    ),
  );
