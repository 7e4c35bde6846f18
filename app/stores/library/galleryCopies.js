// A copy that the gallery is owed is noted in an empty file, so that a kill or a refusal only delays it.
import pLimit from "p-limit";
import { addToGallery } from "../../services/sharing/gallery";
import {
  fileExists,
  listFolder,
  remove,
  writeText,
} from "../../services/storage/files";
import { describeError } from "../../utils/errors";
import { captureFileName } from "../../utils/fileNames";
import { queueJob } from "../backgroundQueue";
import { showNotice } from "../messages";
import { useSettings } from "../settings";
import { captureOf } from "./captures";
import { recordOf } from "./records";

const FOLDER = "gallery-queue";

const noteOf = ({ projectId, id }) => `${FOLDER}/${projectId}_${id}`;
const isWanted = () => useSettings.getState().saveToGallery;
// Shots of the same second share a name.
const serially = pLimit(1);

// Those to try again once the gallery takes a copy.
const refused = [];

const copyToGallery = (pending) =>
  serially(async () => {
    const capture = captureOf(pending.projectId, pending.id);
    if (capture && isWanted() && (await fileExists(capture.fileUri))) {
      const { name } = recordOf(pending.projectId).project;
      await addToGallery(capture.fileUri, captureFileName(name, capture));
    }
    await remove(noteOf(pending)).catch(() => {});
  });

export const makeOwedCopies = (owed) =>
  Promise.all(
    owed.map((pending) =>
      queueJob(() => copyToGallery(pending).catch(() => refused.push(pending))),
    ),
  );

/** Runs `save`, which never rejects, and then copies what it stored, if the setting is on. */
export async function withGalleryCopy(pending, save) {
  if (!isWanted()) return save();
  const noting = writeText(noteOf(pending), "").catch(() => {});
  const [result] = await Promise.all([save(), noting]);
  try {
    await copyToGallery(pending);
    makeOwedCopies(refused.splice(0));
  } catch (error) {
    refused.push(pending);
    showNotice(
      `Saved here, but not to the gallery yet. ${describeError(error)}`,
    );
  }
  return result;
}

export async function listOwedCopies() {
  refused.length = 0;
  return (await listFolder(FOLDER).catch(() => [])).map((name) => {
    const [projectId, id] = name.split("_");
    return { projectId, id };
  });
}
