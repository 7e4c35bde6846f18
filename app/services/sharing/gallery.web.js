// A browser's gallery is its downloads folder.
import { download } from "./download.web";
import { blobOf } from "../storage/files.web";

export const ensureGalleryPermission = async () => true;
export const addToGallery = async (path, name) =>
  download(await blobOf(path), name);
