"worklet";
// Paints lines as a bright core inside a dark edge, on a clear ground.
import { clamp } from "../numbers";

// In pixels from a line's middle. Each fades over the pixel around its rim.
const CORE_RADIUS = 2.1;
const EDGE_RADIUS = 4.6;
const REACH = EDGE_RADIUS + 0.5;
// Nearly as bright as white, which would pass for the scene's own window frames.
const CORE_RGB = [255, 245, 70];

/** Nearness is a byte that falls with the square of the distance, to 0 at `REACH`. */
const NEARNESS_FALL = 255 / (REACH * REACH);

/** The RGBA pixel for each nearness. */
function palette() {
  const bytes = new Uint8ClampedArray(256 * 4);
  for (let nearness = 1; nearness < 256; nearness++) {
    const distance = Math.sqrt((255 - nearness) / NEARNESS_FALL);
    const core = clamp(CORE_RADIUS + 0.5 - distance, 0, 1);
    bytes.set(
      CORE_RGB.map((value) => value * core),
      nearness * 4,
    );
    bytes[nearness * 4 + 3] = 255 * (REACH - distance);
  }
  return new Uint32Array(bytes.buffer);
}

/** The nearest line colours a pixel, so no line's dark edge cuts another's core. */
function paintSegment({ pixels, nearest, colours, width, height }, from, to) {
  const left = Math.max(0, Math.round(Math.min(from.x, to.x) - REACH));
  const right = Math.min(width, Math.round(Math.max(from.x, to.x) + REACH));
  const top = Math.max(0, Math.round(Math.min(from.y, to.y) - REACH));
  const bottom = Math.min(height, Math.round(Math.max(from.y, to.y) + REACH));
  const runX = to.x - from.x;
  const runY = to.y - from.y;
  const lengthSquared = runX * runX + runY * runY;
  for (let row = top; row < bottom; row++) {
    const y = row + 0.5 - from.y;
    let x = left + 0.5 - from.x;
    for (
      let at = row * width + left, end = row * width + right;
      at < end;
      at++, x++
    ) {
      const along = (x * runX + y * runY) / lengthSquared;
      const share = along > 1 ? 1 : along > 0 ? along : 0;
      const offX = x - share * runX;
      const offY = y - share * runY;
      const nearness = (255 - (offX * offX + offY * offY) * NEARNESS_FALL) | 0;
      if (nearness > nearest[at]) {
        nearest[at] = nearness;
        pixels[at] = colours[nearness];
      }
    }
  }
}

/** RGBA pixels, not premultiplied, of `lines`: lists of points. */
export function paintLines(lines, width, height) {
  const pixels = new Uint32Array(width * height);
  const nearest = new Uint8Array(width * height);
  const canvas = { pixels, nearest, colours: palette(), width, height };
  for (const line of lines)
    for (let at = 1; at < line.length; at++)
      paintSegment(canvas, line[at - 1], line[at]);
  return { data: new Uint8Array(pixels.buffer), width, height };
}
