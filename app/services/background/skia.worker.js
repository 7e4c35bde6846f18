// A worker of its own, so that only an export or a trim loads CanvasKit's 8 MB.
import * as headless from "@shopify/react-native-skia/lib/module/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { expose } from "comlink";
import { warpWithSkia } from "../drawing/skiaDrawing";
import { straightenWithSkia } from "../drawing/trimDrawing";

const skia = () => ({ ...headless, ...headless.getSkiaExports() });

expose({
  load: () => LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  warp: (input) => warpWithSkia(skia(), input),
  straighten: (input) => straightenWithSkia(skia(), input),
});
