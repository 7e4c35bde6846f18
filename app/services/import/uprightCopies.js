import { Image } from "expo-image";
import { FlipType } from "expo-image-manipulator";
import { Platform } from "react-native";
import { uprightTurn } from "../../utils/formats/orientation";
import { THUMBNAIL_SIDE } from "../../utils/geometry/framing";
import { deleteTempFile } from "../storage/files";
import { encodeWithin, withRendered } from "../encoding/manipulator";

export const SYSTEM_READS_TIFF = Platform.OS === "ios";

function turnUpright(context, orientation) {
  const { isMirrored, degrees } = uprightTurn(orientation);
  if (isMirrored) context.flip(FlipType.Horizontal);
  if (degrees) context.rotate(degrees);
}

/** Upright copies of a source (see decodableSource.js), one within each of `limits`, largest first. */
export async function uprightCopies(source, limits, extension) {
  // The manipulator decodes at full size; expo-image can decode smaller, but
  // gives a GIF in a form that the manipulator refuses on Android.
  const isLarge =
    Math.max(source.width, source.height) > limits[0] && source.type !== "gif";
  const reduced =
    isLarge &&
    (await Image.loadAsync(source.file.uri, {
      maxWidth: limits[0],
      maxHeight: limits[0],
    }));
  const copies = [];
  try {
    await withRendered(
      reduced || source.file.uri,
      (context) => turnUpright(context, source.orientation),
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

/** A temp file, from a source that is an upright JPEG. */
export const thumbnailOfJpeg = async (source) =>
  (await uprightCopies(source, [THUMBNAIL_SIDE], "jpg"))[0].file;
