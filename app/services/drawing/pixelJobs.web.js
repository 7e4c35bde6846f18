// The browser's own canvas does these. A warp is in drawSheet.web.js.
import { greyFromRgba, MID_GREY } from "../../utils/grey";
import { decodeWithin } from "../encoding/canvas.web";

export { shrinkLuma } from "./shrinkLuma.web";

export async function decodeRgba({ bytes, maxSide }) {
  const context = await decodeWithin(new Blob([bytes]), maxSide, MID_GREY);
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  return { data, width, height };
}

export const decodeGrey = (input) => decodeRgba(input).then(greyFromRgba);

export async function encodePng({ data, width, height }) {
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext("2d")
    .putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
