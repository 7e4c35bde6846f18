import { Image } from "expo-image";
import { Platform } from "react-native";
import { deleteTempFile } from "../storage/files";
import { encodeWithin, withRendered } from "./manipulator";

export const SYSTEM_READS_TIFF = Platform.OS === "ios";

/** Upright copies of a picture, one within each of `limits`, largest first. */
export async function uprightCopies(tempFile, info, limits, extension) {
  // The manipulator decodes at full size; expo-image can decode smaller, but
  // gives a GIF in a form that the manipulator refuses on Android.
  const isLarge =
    Math.max(info.width, info.height) > limits[0] && info.type !== "gif";
  const reduced =
    isLarge &&
    (await Image.loadAsync(tempFile.uri, {
      maxWidth: limits[0],
      maxHeight: limits[0],
    }));
  const copies = [];
  try {
    await withRendered(
      reduced || tempFile.uri,
      () => {},
      async (image) => {
        for (const limit of limits)
          copies.push(await encodeWithin(image, limit, extension));
      },
    );
    return copies;
  } catch (error) {
    copies.forEach(({ file }) => deleteTempFile(file));
    throw error;
  } finally {
    if (reduced) {
      reduced.release();
      // It would keep the picture after its project is deleted.
      Image.clearDiskCache();
    }
  }
}
