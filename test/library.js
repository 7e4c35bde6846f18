// The stores on the pretend phone, with no screen.
import {
  discardDraft,
  draftOverlay,
} from "../app/services/images/overlayImport";
import {
  queuePhoto,
  useCaptureQueue,
} from "../app/stores/library/captureQueue";
import { createPendingCapture } from "../app/stores/library/captures";
import { useMessages } from "../app/stores/messages";
import { createProject } from "../app/stores/library/projects";
import { recordOf, useRecords } from "../app/stores/library/records";
import { startUp } from "../app/stores/startup";
import { imageRef } from "./fakes/images";
import phone from "./fakes/phone";
import { oldPhoto, quarters } from "./pictures";

export async function relaunch() {
  phone.restart();
  [useRecords, useMessages, useCaptureQueue].forEach((store) =>
    store.setState(store.getInitialState()),
  );
  await startUp();
}

export const draftOf = (bytes) =>
  draftOverlay({ uri: phone.putInCache("bin", bytes) });

export async function addProject(name = "Chapel", bytes = undefined) {
  const draft = await draftOf(bytes ?? (await oldPhoto()));
  return createProject({ name, note: "" }, draft).finally(() =>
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

export const allRecords = () => Object.values(useRecords.getState().records);
export const dialogTitles = () =>
  useMessages.getState().dialogs.map(({ title }) => title);
