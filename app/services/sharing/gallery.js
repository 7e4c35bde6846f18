import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import { explainedError } from "../../utils/errors";
import { deleteTempFile, copyToTempFile } from "../storage/files";

/** Asks to add only, never to read. Android 11 and later need no grant for that. */
export async function ensureGalleryPermission() {
  if (Platform.OS === "android" && Platform.Version >= 30) return true;
  return (await requestPermissionsAsync(true, [])).granted;
}

export async function addToGallery(path, name) {
  if (!(await ensureGalleryPermission()))
    throw explainedError("Access to the gallery is denied.");
  const named = await copyToTempFile(path, name);
  try {
    await Asset.create(named.uri);
  } finally {
    deleteTempFile(named);
  }
}
