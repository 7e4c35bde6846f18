// The real Skia, as CanvasKit, behind the library's own API. Views only keep their props.
import { JsiSkSurface } from "@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkSurface";
import { View } from "react-native";

export * from "@shopify/react-native-skia/lib/commonjs/skia/types/Image";
export { ClipOp } from "@shopify/react-native-skia/lib/commonjs/skia/types/Canvas";
export { TileMode } from "@shopify/react-native-skia/lib/commonjs/skia/types/ImageFilter";
export const [Canvas, Rect, ImageShader] = [View, "SkiaRect", "SkiaShader"];

/** A native object, which crosses runtimes by reference. */
export class HostObject {}
export const Skia = new HostObject();

// Node's own require: CanvasKit needs a TextDecoder that the phone presets replace.
const startCanvasKit = process
  .getBuiltinModule("module")
  .createRequire(__filename)("canvaskit-wasm/full");

export async function loadSkia() {
  // That module outlives a test file, so all files share one instance.
  const canvasKit = await (startCanvasKit.started ??= startCanvasKit());
  const web = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  const api = web.JsiSkApi(canvasKit);
  const [decode, record] = [
    api.Image.MakeImageFromEncoded.bind(api.Image),
    api.PictureRecorder,
  ];
  // A phone's surface is premultiplied (JsiSkSurfaceFactory.h), and CanvasKit's own is not.
  api.Surface.Make = (width, height) => {
    const pixels = canvasKit.Malloc(Uint8Array, 4 * width * height);
    const format = {
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    };
    pixels.toTypedArray().fill(0);
    const raster = canvasKit.MakeRasterDirectSurface(format, pixels, 4 * width);
    const surface = new JsiSkSurface(canvasKit, raster);
    surface.dispose = () => {
      raster.delete();
      canvasKit.Free(pixels);
    };
    return surface;
  };
  const decodeBytes = (bytes) => decode(api.Data.fromBytes(bytes));
  // A phone's surface has no colour space (JsiSkSurfaceFactory.h), so no profile is applied.
  api.Image.MakeImageFromEncoded = (data) => {
    const marker = Buffer.from(data.ref).indexOf("ICC_PROFILE");
    if (marker < 0) return decode(data);
    const bytes = new Uint8Array(data.ref);
    const untagged = () =>
      Object.assign(decodeBytes(bytes.with(marker, 0)), {
        withProfile: () => decodeBytes(bytes),
        makeNonTextureImage: untagged,
      });
    return untagged();
  };
  // Except in a picture shader, which has an sRGB surface of its own (SkPictureShader.cpp).
  api.PictureRecorder = () => {
    const recorder = record();
    const begin = recorder.beginRecording.bind(recorder);
    recorder.beginRecording = (bounds) => {
      const canvas = begin(bounds);
      for (const name of ["drawImage", "drawImageOptions", "drawImageCubic"]) {
        const draw = canvas[name].bind(canvas);
        canvas[name] = (image, ...rest) =>
          draw(image.withProfile?.() ?? image, ...rest);
      }
      return canvas;
    };
    return recorder;
  };
  Object.assign(Skia, api);
}
