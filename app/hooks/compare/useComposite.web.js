// view-shot's html2canvas would redraw the page on its own thread, so a worker draws the layers.
import { drawLayers } from "../../services/drawing/warp.web";
import { queueExport } from "../../stores/exportJobs";

const withComposite = ({ sheet, layers }, consume, options) =>
  queueExport(
    (turn) => drawLayers({ size: sheet, layers }, "jpg", turn),
    options,
  ).then(consume);

export default function useComposite() {
  return { composite: null, withComposite };
}
