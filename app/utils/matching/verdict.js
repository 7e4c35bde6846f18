// The one rule for how good a fit is.
"worklet";
import { distance, transformPoint } from "../geometry/matrix";
import { VERDICT } from "./tuning";

/** How far off the worst part that is more than a few patches lies, in thousandths of the overlap's long side. */
function misfitOf(layers, matrix) {
  const { radius } = layers[0].model.frame;
  const residuals = layers
    .flatMap(({ inliers }) => inliers)
    .map(({ patch, to }) => distance(transformPoint(matrix, patch), to))
    .sort((a, b) => b - a);
  const outliers = Math.max(
    VERDICT.outliers,
    Math.round(VERDICT.outlierShare * residuals.length),
  );
  return (1000 * (residuals[outliers] ?? 0)) / (2 * radius);
}

/** The share of the old photo's detail, of that within the view, which lies among inliers. */
function coverOf({ searched }, layers, matrix) {
  const { patches, columns } = layers[0].search;
  const stride = columns + 2;
  const indexOf = ({ row, column }) => (row + 1) * stride + column + 1;
  const nearby = [];
  layers
    .flatMap(({ inliers }) => inliers)
    .forEach(({ patch }) => {
      for (let down = -stride; down <= stride; down += stride)
        for (let across = -1; across <= 1; across++) {
          const at = indexOf(patch) + down + across;
          nearby[at] = (nearby[at] ?? 0) + 1;
        }
    });
  let covered = 0;
  let all = 0;
  patches.forEach((patch) => {
    const { x, y } = transformPoint(matrix, patch);
    if (x < 0 || y < 0 || x > searched.width || y > searched.height) return;
    const detail = Math.max(0, patch.strength - VERDICT.blank);
    all += detail;
    if (nearby[indexOf(patch)] >= 2) covered += detail;
  });
  return covered / all;
}

/**
 * `{ fit, misfit }` for `matrix`, by a survey. The fit is "whole"; or "parallax", if near and
 * far disagree; or "sparse", if too little survives to tell.
 */
export function verdictOf(pair, { layers, doubtful }, matrix) {
  const misfit = misfitOf(layers, matrix);
  if (misfit > VERDICT.mostMisfit) return { fit: "parallax", misfit };
  const isWhole =
    misfitOf(layers.concat(doubtful), matrix) <= VERDICT.mostMisfit &&
    coverOf(pair, layers, matrix) >= VERDICT.leastCover;
  return { fit: isWhole ? "whole" : "sparse", misfit };
}
