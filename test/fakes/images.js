// Real pixels through sharp, with the quirks of expo-image-manipulator, expo-image,
// expo-video and react-native-view-shot.
import { View } from "react-native";
import sharp from "sharp";
import { edit, quarters, rawOf, turned } from "../pictures";
import phone, { diskFullError, isIOS } from "./phone";
import { loadSkia, Skia } from "./skia";

export const imageRef = (pixels, more) =>
  phone.nativeObject({
    pixels,
    width: pixels.width,
    height: pixels.height,
    ...more,
  });

// sharp reads no BMP. Skia, which is Android's decoder, does.
async function bmpAsPng(bytes) {
  await loadSkia();
  const data = Skia.Data.fromBytes(new Uint8Array(bytes));
  return Buffer.from(Skia.Image.MakeImageFromEncoded(data).encodeToBytes());
}

async function decode(uri, limit) {
  phone.step("decode");
  const bytes = Buffer.from(phone.read(uri));
  const start = bytes.toString("latin1", 0, 2);
  // A phone paints what is missing from a JPEG grey, and says nothing.
  const file = sharp(start === "BM" ? await bmpAsPng(bytes) : bytes, {
    failOn: start === "\xff\xd8" ? "none" : "warning",
  });
  const { format } = await file.metadata();
  if (format === "tiff" && !isIOS) throw new Error("Could not load the image");
  // Phones differ in whether they heed the EXIF of a PNG or WebP, so one here does not.
  if (isIOS || format === "jpeg") file.autoOrient();
  const pixels = await rawOf(
    limit
      ? file.resize(limit, limit, { fit: "inside", withoutEnlargement: true })
      : file,
  );
  phone.decodes.push(Math.max(pixels.width, pixels.height));
  return { ...pixels, format };
}

async function save(pixels, { format, compress, base64 }) {
  const isFull = phone.step("encode");
  if (isFull && isIOS) throw diskFullError();
  const { width, height } = pixels;
  phone.encodes.push({ width, height, compress, base64 });
  const bytes = await edit(pixels)
    .toFormat(format, format === "jpeg" ? { quality: compress * 100 } : {})
    .toBuffer();
  // Android ignores the encoder's failure.
  return {
    uri: phone.putInCache(format, isFull ? bytes.subarray(0, -40) : bytes),
    width,
    height,
  };
}

/** As Bitmap.createScaledBitmap: each pixel comes from the four nearest, however far it shrinks. */
function bilinear(source, { width, height }) {
  const taps = (count, from) =>
    Array.from({ length: count }, (_, at) => {
      const centre = Math.max(0, ((at + 0.5) * from) / count - 0.5);
      const first = Math.floor(centre);
      return {
        first,
        second: Math.min(first + 1, from - 1),
        part: centre - first,
      };
    });
  const columns = taps(width, source.width);
  const across = (row, { first, second, part }, channel) =>
    (1 - part) * source.data[4 * (row * source.width + first) + channel] +
    part * source.data[4 * (row * source.width + second) + channel];
  const data = new Uint8ClampedArray(4 * width * height);
  let at = 0;
  for (const { first, second, part } of taps(height, source.height))
    for (const column of columns)
      for (let channel = 0; channel < 4; channel++)
        data[at++] =
          (1 - part) * across(first, column, channel) +
          part * across(second, column, channel);
  return { data, width, height };
}

function manipulate(source) {
  const isRef = typeof source !== "string";
  if (isRef && !phone.nativeObjects.has(source))
    throw new Error("Cannot use a released shared object");
  if (isRef && !isIOS && source.pixels.format === "gif")
    throw new Error("The drawable cannot be converted to a bitmap");
  const edits = [];
  const adding = (make) => (argument) =>
    edits.push((pixels) => make(pixels, argument));
  return phone.nativeObject({
    rotate: adding(turned),
    flip: adding((pixels, way) =>
      rawOf(
        edit(pixels)
          .flop(way === "horizontal")
          .flip(way === "vertical"),
      ),
    ),
    resize: adding((pixels, size) =>
      isIOS
        ? rawOf(edit(pixels).resize({ ...size, fit: "fill" }))
        : bilinear(pixels, size),
    ),
    crop: adding((pixels, { originX, originY, width, height }) =>
      rawOf(
        edit(pixels).extract({ left: originX, top: originY, width, height }),
      ),
    ),
    async renderAsync() {
      let pixels = isRef ? source.pixels : await decode(source);
      for (const apply of edits) pixels = await apply(pixels);
      phone.step("render");
      return imageRef(
        { ...pixels, format: "bitmap" },
        { saveAsync: (options) => save(pixels, options) },
      );
    },
  });
}

export const manipulator = {
  ImageManipulator: { manipulate },
  FlipType: { Horizontal: "horizontal", Vertical: "vertical" },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
};

export const expoImage = {
  Image: Object.assign((props) => <View testID="image" {...props} />, {
    loadAsync: async (uri, { maxWidth }) =>
      imageRef(await decode(uri, maxWidth)),
    clearDiskCache: async () => true,
  }),
};

function createVideoPlayer() {
  let isLoaded = false;
  return phone.nativeObject({
    async replaceAsync({ uri }) {
      if (phone.read(uri).length <= 3) throw new Error("Cannot open the video");
      // iOS resolves before the main thread has set the item.
      if (isIOS) setTimeout(() => (isLoaded = true), 0);
      else isLoaded = true;
    },
    async generateThumbnailsAsync() {
      phone.step("videoFrame");
      return isLoaded ? [imageRef(quarters(432, 768))] : [];
    },
  });
}

export const video = {
  createVideoPlayer,
  useVideoPlayer: (uri) => ({
    uri,
    play() {},
    addListener: () => ({ remove() {} }),
  }),
  VideoView: View,
};

export const viewShot = {
  async captureRef(view, options) {
    phone.step("viewShot");
    phone.viewShotOptions = options;
    const uri = phone.putInCache(
      "jpg",
      await edit(quarters(8, 8)).jpeg().toBuffer(),
    );
    return isIOS ? phone.pathOf(uri) : uri;
  },
  releaseCapture: (place) =>
    phone.files.delete(isIOS ? place : phone.pathOf(place)),
};
