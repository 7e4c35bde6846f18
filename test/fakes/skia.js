// The real Skia, as CanvasKit, behind the library's own API. Views only keep their props.
import { View } from "react-native";

export * from "@shopify/react-native-skia/lib/commonjs/skia/types/Image";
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
  // A phone's surface has no colour space (JsiSkSurfaceFactory.h), so no profile is applied.
  function MakeImageFromEncoded(data) {
    const bytes = Buffer.from(data);
    const marker = bytes.indexOf("ICC_PROFILE");
    if (marker >= 0) bytes[marker] = 0;
    return canvasKit.MakeImageFromEncoded(bytes);
  }
  Object.assign(Skia, web.JsiSkApi({ ...canvasKit, MakeImageFromEncoded }));
}
