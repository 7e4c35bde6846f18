import { shareAsync } from "expo-sharing";
import { mimeTypeOf } from "../../utils/library/paths";
import { copyToTempFile, removeTempFolder } from "../storage/files";

const folderFor = ({ projectId, id = "" }) => `shared/${projectId}/${id}`;

/**
 * Android apps read the copy after the sheet closes, so it stays until the
 * next launch, or until the `capture` that it shows is deleted.
 */
export async function shareFile(source, name, capture) {
  const { uri } = await copyToTempFile(source, `${folderFor(capture)}/${name}`);
  await shareAsync(uri, { mimeType: mimeTypeOf(name) });
}

/** Of one capture, or with no `id` of a whole project. */
export const removeSharedCopies = ({ projectId, id }) =>
  removeTempFolder(folderFor({ projectId, id }));
