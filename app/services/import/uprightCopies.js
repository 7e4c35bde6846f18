import { FlipType } from "expo-image-manipulator";
import { Platform } from "react-native";
import { uprightTurn } from "../../utils/formats/orientation";
import { THUMBNAIL_SIDE } from "../../utils/geometry/framing";
import { deleteTempFile } from "../storage/files";
import {
  encodeWithin,
  withReduced,
  withRendered,
} from "../encoding/manipulator";

export const SYSTEM_READS_TIFF = Platform.OS === "ios";

function turnUpright(context, orientation) {
  const { isMirrored, degrees } = uprightTurn(orientation);
  if (isMirrored) context.flip(FlipType.Horizontal);
  if (degrees) context.rotate(degrees);
}

/** Upright copies of a source (see decodableSource.js), one within each of `limits`, largest first. */
export async function uprightCopies(source, limits, extension) {
  const copies = [];
  const copyFrom = (picture) =>
    withRendered(
      picture,
      (context) => turnUpright(context, source.orientation),
      async (image) => {
        for (const limit of limits)
          copies.push(await encodeWithin(image, limit, extension));
      },
    );
  // On Android a reduced GIF comes in a form that the manipulator refuses.
  const isLarge =
    Math.max(source.width, source.height) > limits[0] && source.type !== "gif";
  try {
    await (isLarge
      ? withReduced(source.file, limits[0], copyFrom)
      : copyFrom(source.file.uri));
    return copies;
  } catch (error) {
    copies.forEach(({ file }) => deleteTempFile(file));
    throw error;
  }
}

/** A temp file, from a source that is an upright JPEG. */
export const thumbnailOfJpeg = async (source) =>
  (await uprightCopies(source, [THUMBNAIL_SIDE], "jpg"))[0].file;
