import { UserError } from "../../utils/errors";
import { blobOf } from "../storage/files.web";
import { download } from "./download.web";

export const removeSharedCopies = async () => {};

const openSheet = (file) =>
  navigator.share({ files: [file] }).catch((error) => {
    // Chromium refuses some types and sizes only now.
    if (error.name !== "AbortError") download(file, file.name);
  });

const askForNewTap = (file) =>
  new UserError("Ready to share", file.name, [
    { label: "Share", run: () => openSheet(file) },
  ]);

/** A browser opens its sheet only within seconds of a tap. Later, this rejects with a question to show. */
export async function shareFile(source, name) {
  const blob = await blobOf(source);
  const file = new File([blob], name, { type: blob.type });
  if (!navigator.canShare?.({ files: [file] })) return download(blob, name);
  if (!navigator.userActivation?.isActive) throw askForNewTap(file);
  await openSheet(file);
}
