// Projects out of and into the pretend phone.
import { pickLargeFile } from "../app/services/import/pickers";
import { adoptFile } from "../app/services/storage/files";
import { exportProject, importProject } from "../app/stores/library/archives";
import phone from "./fakes/phone";

const QUIET = { onProgress() {} };

export async function exportedZip(projectId, options) {
  await exportProject(projectId, { ...QUIET, ...options });
  return phone.shared.at(-1).bytes;
}

export async function importZip(bytes, options) {
  phone.nextPick = bytes;
  const file = await adoptFile(await pickLargeFile());
  return importProject(file, { ...QUIET, ...options });
}
