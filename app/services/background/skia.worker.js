// A worker of its own, so that only an export loads CanvasKit's 8 MB.
import * as headless from "@shopify/react-native-skia/lib/module/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { expose } from "comlink";
import { warpWithSkia } from "../drawing/skiaDrawing";

expose({
  load: () => LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  warp: (input) =>
    warpWithSkia({ ...headless, ...headless.getSkiaExports() }, input),
});
