import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { noSpaceError } from "../../utils/errors";
import {
  halvingSteps,
  JPEG_QUALITY,
  shrunkTo,
} from "../../utils/geometry/framing";
import { deleteTempFile, lastBytes } from "../storage/files";

const ENCODINGS = {
  jpg: { format: SaveFormat.JPEG, ending: [0xff, 0xd9] },
  png: { format: SaveFormat.PNG, ending: [0xae, 0x42, 0x60, 0x82] },
};

// Android resizes in one bilinear step, which skips pixels below half the size.
const resizeSteps =
  Platform.OS === "android" ? halvingSteps : (_, goal) => [goal];

/** Runs `work` on a file's picture, upright and within `limit`. The manipulator would decode it at full size. */
export async function withReduced({ uri }, limit, work) {
  const picture = await Image.loadAsync(uri, {
    maxWidth: limit,
    maxHeight: limit,
  });
  try {
    return await work(picture);
  } finally {
    picture.release();
    // expo-image would keep a copy.
    Image.clearDiskCache();
  }
}

/** Runs `work` on the edited image, and releases all that was made for it. */
export async function withRendered(source, edit, work) {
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

export async function encode(image, extension) {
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

export function encodeWithin(image, limit, extension) {
  const size = shrunkTo(image, limit);
  if (size.width === image.width && size.height === image.height)
    return encode(image, extension);
  return withRendered(
    image,
    (context) =>
      resizeSteps(image, size).forEach((step) => context.resize(step)),
    (small) => encode(small, extension),
  );
}
