import { download } from "./download.web";
import { blobOf } from "../storage/files.web";

export const removeSharedCopies = async () => {};

export async function shareFile(source, name) {
  const blob = await blobOf(source);
  const files = [new File([blob], name, { type: blob.type })];
  if (!navigator.canShare?.({ files })) return download(blob, name);
  await navigator.share({ files }).catch((error) => {
    // The browser refuses once the tap is a few seconds old.
    if (error.name !== "AbortError") download(blob, name);
  });
}
