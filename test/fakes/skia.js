// The real Skia, as CanvasKit, behind the library's own API. Views only keep their props.
import { View } from "react-native";

export * from "@shopify/react-native-skia/lib/commonjs/skia/types/Image";
export const [Canvas, Group, Image] = [View, "SkiaGroup", "SkiaImage"];

/** A native object, which crosses runtimes by reference. */
export class HostObject {}
export const Skia = new HostObject();

// Node's own require: CanvasKit needs a TextDecoder that the phone presets replace.
const nodeRequire = process
  .getBuiltinModule("module")
  .createRequire(__filename);
let loading;

export const loadSkia = () =>
  (loading ??= nodeRequire("canvaskit-wasm/full")().then((canvasKit) => {
    const web = require("@shopify/react-native-skia/lib/commonjs/skia/web");
    Object.assign(Skia, web.JsiSkApi(canvasKit));
  }));
