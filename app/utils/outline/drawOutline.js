// From an old photo's grey pixels to a clear picture of its lines.
"worklet";
import { gradients } from "../matching/greyImage";
import { denoise } from "./denoise";
import { traceEdges } from "./edges";
import { chooseLines } from "./salience";
import { paintLines } from "./strokes";

/** The long side at which to read the photo. */
export const OUTLINE_SOURCE_SIDE = 720;
const OUTLINE_SIDE = 1440;

const MIN_SLOPE = 0.008;
const MIN_LEVEL_SLOPE = 0.5;

/** Every second point, averaged with its neighbours. */
function polyline(points, scaleX, scaleY) {
  const line = [points[0]];
  for (let at = 2; at < points.length - 1; at += 2) {
    const [a, b, c] = [points[at - 1], points[at], points[at + 1]];
    line.push({ x: (a.x + b.x + c.x) / 3, y: (a.y + b.y + c.y) / 3 });
  }
  line.push(points[points.length - 1]);
  return line.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY }));
}

/** RGBA pixels of the photo's shape, or null once cancelled. */
export function drawOutline(grey, isCancelled) {
  const print = denoise(grey);
  if (isCancelled()) return null;
  const slopes = gradients(print.image);
  const minSlope =
    Math.max(MIN_LEVEL_SLOPE, MIN_SLOPE * print.contrast) / print.sigma;
  const curves = traceEdges(slopes, minSlope);
  if (isCancelled()) return null;
  const lines = chooseLines(curves, slopes, print);
  if (isCancelled()) return null;
  const scale = OUTLINE_SIDE / Math.max(grey.width, grey.height);
  const width = Math.round(grey.width * scale);
  const height = Math.round(grey.height * scale);
  return paintLines(
    lines.map((line) =>
      polyline(line, width / grey.width, height / grey.height),
    ),
    width,
    height,
  );
}
