import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { noSpaceError } from "../../utils/errors";
import {
  JPEG_QUALITY,
  shrunkTo,
  THUMBNAIL_SIDE,
  viewfinderCrop,
} from "../../utils/geometry/framing";
import { deleteTempFile, lastBytes } from "../storage/files";

export const SYSTEM_READS_TIFF = Platform.OS === "ios";

const ENCODINGS = {
  jpg: { format: SaveFormat.JPEG, ending: [0xff, 0xd9] },
  png: { format: SaveFormat.PNG, ending: [0xae, 0x42, 0x60, 0x82] },
};

/** Runs `work` on the edited image, and releases all that was made for it. */
async function withRendered(source, edit, work) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    edit(context);
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function encode(image, extension) {
  const { format, ending } = ENCODINGS[extension];
  const { uri, width, height } = await image.saveAsync({
    format,
    compress: JPEG_QUALITY,
  });
  // Android reports success for a file that a full disk cut short.
  if (!uri || lastBytes({ uri }, ending.length).join() !== ending.join()) {
    if (uri) deleteTempFile({ uri });
    throw noSpaceError();
  }
  return { file: { uri }, width, height };
}

function encodeWithin(image, limit, extension) {
  const size = shrunkTo(image, limit);
  if (size.width === image.width && size.height === image.height)
    return encode(image, extension);
  return withRendered(
    image,
    (context) => context.resize(size),
    (small) => encode(small, extension),
  );
}

/** Null on failure: a capture is never given up for want of a thumbnail. */
export const thumbnailFrom = (image) =>
  encodeWithin(image, THUMBNAIL_SIDE, "jpg").then(
    ({ file }) => file,
    () => null,
  );

/** Turns, crops and encodes what the camera grabbed. The phone has zoomed it already. */
export async function encodeShot({ picture, turnDeg, orientation }) {
  const turned =
    turnDeg % 180 ? { width: picture.height, height: picture.width } : picture;
  const crop = viewfinderCrop(turned, orientation);
  const frame = (context) => {
    if (turnDeg) context.rotate(turnDeg);
    if (crop.width < turned.width || crop.height < turned.height)
      context.crop(crop);
  };
  try {
    return await withRendered(picture, frame, async (image) => ({
      ...(await encode(image, "jpg")),
      thumb: await thumbnailFrom(image),
    }));
  } finally {
    picture.release();
  }
}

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
