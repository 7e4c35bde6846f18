// A trimmed picture is a cache in its overlay's folder. No record names it.
import {
  discardTrimmed,
  storeTrimmed,
  trimmedCopies,
} from "../../services/import/trimmedCopies";
import {
  fileExists,
  firstBytes,
  listFolder,
  remove,
} from "../../services/storage/files";
import { withFilesLock } from "../../services/storage/lock";
import { isJpeg } from "../../utils/formats/jpeg";
import { isPng } from "../../utils/formats/png";
import { folderOf, TRIM_FOLDER_PREFIX } from "../../utils/library/paths";
import { photoOf, trimmedOverlayOf } from "../../utils/library/projectRecord";
import { PRIORITY, queueJob } from "../backgroundQueue";

const SIGNATURE_BYTES = 8;

/** What a save takes to give `photo` this trim, or with null to undo its trim. It holds temp files. */
export const draftTrim = async (photo, trim) =>
  trim
    ? queueJob((turn) => trimmedCopies(photo, trim, turn), {
        priority: PRIORITY.urgent,
      })
    : { trim };

// A power cut can leave a file empty.
const isReady = ({ uri, trim }) =>
  !trim ||
  firstBytes(uri, SIGNATURE_BYTES)
    .then((bytes) => isJpeg(bytes) || isPng(bytes))
    .catch(() => false);

/** The path of an overlay's picture, which is drawn again if it was lost. For use within a job. */
export async function pictureOf(overlay, turn) {
  if (await isReady(overlay)) return overlay.uri;
  const { uri, whole, trim } = overlay;
  const trimmed = await trimmedCopies(photoOf(whole), trim, turn);
  await withFilesLock(
    async () => (await fileExists(whole.uri)) && storeTrimmed(trimmed, uri),
  ).finally(() => discardTrimmed(trimmed));
  return uri;
}

/** The same, from outside the queue. */
export const ensurePicture = async (overlay, { signal } = {}) =>
  (await isReady(overlay))
    ? overlay.uri
    : queueJob((turn) => pictureOf(overlay, turn), {
        key: overlay.uri,
        priority: PRIORITY.urgent,
        signal,
      });

/** Removes the caches of every trim but the project's own. Never rejects: the next trim tries again. */
export async function removeOtherTrims(project) {
  const folder = folderOf(project.overlayUri);
  const own = folderOf(trimmedOverlayOf(project).uri);
  const others = (await listFolder(folder).catch(() => []))
    .filter((name) => name.startsWith(TRIM_FOLDER_PREFIX))
    .map((name) => `${folder}/${name}`)
    .filter((path) => path !== own);
  await Promise.allSettled(others.map(remove));
}
