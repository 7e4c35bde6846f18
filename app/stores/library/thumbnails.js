// Makes again the thumbnails that a kill or a full disk cost.
import { videoThumbnail } from "../../services/encoding/videoThumbnail";
import { uprightCopies } from "../../services/import/uprightCopies";
import {
  copyToTempFile,
  deleteTempFile,
  fileExists,
  moveToStorage,
  retainFileUri,
} from "../../services/storage/files";
import { THUMBNAIL_SIDE } from "../../utils/geometry/framing";
import { extensionOf, overlayThumbnail } from "../../utils/library/paths";
import { trimmedOverlayOf } from "../../utils/library/projectRecord";
import { queueJob } from "../backgroundQueue";
import { storeThumbnail } from "./captures";
import { useRecords, whileOverlayExists } from "./records";
import { pictureOf } from "./trimmedPictures";

async function thumbnailOfPicture(path, { width, height }) {
  const type = extensionOf(path);
  const file = await copyToTempFile(path);
  const source = { file, type, width, height, orientation: 1 };
  const [copy] = await uprightCopies(source, [THUMBNAIL_SIDE], type).finally(
    () => deleteTempFile(file),
  );
  return copy.file;
}

function thumbnailOfVideo(path) {
  let release;
  return new Promise((...settle) => (release = retainFileUri(path, ...settle)))
    .then(videoThumbnail)
    .finally(() => release());
}

async function remakeForCapture(capture) {
  const make = capture.kind === "photo" ? thumbnailOfPicture : thumbnailOfVideo;
  await storeThumbnail(capture, await make(capture.fileUri, capture));
}

async function remakeForOverlay(overlay, turn) {
  const uri = await pictureOf(overlay, turn);
  const thumb = await thumbnailOfPicture(uri, overlay);
  await whileOverlayExists(uri, () =>
    moveToStorage(thumb, overlayThumbnail(uri)),
  ).finally(() => deleteTempFile(thumb));
}

// One that fails is tried again at the next launch.
const whenIdle = (work) => queueJob(work).catch(() => {});

export async function remakeLostThumbnails(
  records = Object.values(useRecords.getState().records),
) {
  for (const { project, captures } of records) {
    const overlay = trimmedOverlayOf(project);
    if (!(await fileExists(overlayThumbnail(overlay.uri))))
      await whenIdle((turn) => remakeForOverlay(overlay, turn));
    for (const capture of captures.filter(({ thumbUri }) => !thumbUri))
      await whenIdle(() => remakeForCapture(capture));
  }
}
