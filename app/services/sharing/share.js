import { shareAsync } from "expo-sharing";
import { mimeTypeOf } from "../../utils/library/paths";
import { adoptFile, copyToTempFile, removeTempFolder } from "../storage/files";

const ZIP = "zip";
const folderFor = (projectId, part = "") => `shared/${projectId}/${part}`;

/**
 * Android apps read the copy after the sheet closes, so it stays until the next launch, or until
 * what it shows is deleted. That is a capture, or with no `id` any part of the project's zip.
 */
export async function shareFile(source, name, { projectId, id }) {
  const place = id ? copyToTempFile : adoptFile;
  const folder = folderFor(projectId, id ?? ZIP);
  const { uri } = await place(source, `${folder}/${name}`);
  await shareAsync(uri, { mimeType: mimeTypeOf(name) });
}

/** Of one capture, or with no `id` of a whole project. The project's zip goes with either. */
export async function removeSharedCopies({ projectId, id, onlyZip }) {
  await removeTempFolder(folderFor(projectId, ZIP));
  if (!onlyZip) await removeTempFolder(folderFor(projectId, id));
}
