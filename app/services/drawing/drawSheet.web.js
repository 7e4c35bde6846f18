// The job worker's part of a warp: the browser decodes, cuts out the tiles, and encodes.
import { releaseProxy, transfer } from "comlink";
import pLimit from "p-limit";
import { JPEG_QUALITY } from "../../utils/geometry/framing";
import { planWarp } from "../../utils/geometry/warpPlan";
import { emptyCanvas } from "../encoding/canvas.web";
import { freePixels } from "./freePixels.web";

// Safari on a phone may give no larger canvas.
const SURE_CANVAS_PIXELS = 4096 * 4096;
// One tile is drawn while the next is on its way.
const TILES_PER_WORKER = 2;
// So that a cancelled job has let go of its pictures before the next one decodes.
const inTurn = pLimit(1);

const contextOf = ({ width, height }) =>
  new OffscreenCanvas(width, height).getContext("2d", {
    willReadFrequently: true,
  });

/** A canvas that is too large takes no paint, or gives no context. */
function canHold(size) {
  try {
    const context = contextOf(size);
    context.fillRect(0, 0, 1, 1);
    const isPainted = context.getImageData(0, 0, 1, 1).data[3] > 0;
    emptyCanvas(context.canvas);
    return isPainted;
  } catch {
    return false;
  }
}

/** Only a single picture is ever that large. Both sides of a pair shrink alike. */
function withinCanvasLimit(sheet) {
  const { width, height } = sheet.size;
  const factor = Math.sqrt(SURE_CANVAS_PIXELS / (width * height));
  if (factor >= 1 || canHold(sheet.size)) return sheet;
  const size = {
    width: Math.floor(width * factor),
    height: Math.floor(height * factor),
  };
  return { ...sheet, size, layers: [{ ...sheet.layers[0], size }] };
}

function cutOut(bitmap, { left, top, width, height }) {
  const context = contextOf({ width, height });
  context.drawImage(bitmap, left, top, width, height, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  emptyCanvas(context.canvas);
  return transfer({ data, width, height }, [data.buffer]);
}

function paste(context, layer, picture, { drawn, place }) {
  context.putImageData(
    new ImageData(picture.data, picture.width),
    layer.left + drawn.left,
    layer.top + drawn.top,
    place.left - drawn.left,
    place.top - drawn.top,
    place.width,
    place.height,
  );
  freePixels(picture);
}

async function drawLayer(context, layer, workers, warpOn) {
  const bitmap = await createImageBitmap(layer.file);
  const tiles = planWarp(layer.matrix, bitmap, layer.size);
  async function feed(worker) {
    while (tiles.length > 0) {
      const tile = tiles.shift();
      const picture = await warpOn(worker, cutOut(bitmap, tile.source), tile);
      paste(context, layer, picture, tile);
    }
  }
  try {
    await Promise.all(
      Array.from({ length: workers * TILES_PER_WORKER }, (_, lane) =>
        feed(lane % workers),
      ),
    );
  } finally {
    tiles.length = 0;
    bitmap.close();
  }
}

async function draw({ size, layers, type, background, workers }, warpOn) {
  const context = contextOf(size);
  if (!context) throw new Error("There is not enough free memory.");
  try {
    for (const layer of layers)
      await drawLayer(context, layer, workers, warpOn);
    context.globalCompositeOperation = "destination-over";
    context.fillStyle = background;
    context.fillRect(0, 0, size.width, size.height);
    return await context.canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  } finally {
    emptyCanvas(context.canvas);
  }
}

/** Gives a Blob. `warpOn(worker, picture, tile)` runs `warpTile` on one of the sheet's `workers`. */
export const drawSheet = (sheet, warpOn) =>
  inTurn(() => draw(withinCanvasLimit(sheet), warpOn)).finally(() =>
    warpOn[releaseProxy](),
  );
