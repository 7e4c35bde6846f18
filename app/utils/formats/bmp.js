import { imageMeta } from "image-meta";
import { textAt, viewOf } from "./bytes";

export function isWholeBmp(bytes) {
  if (bytes.length < 38) return false;
  const view = viewOf(bytes);
  const isOs2 = bytes[14] === 12;
  const isCompressed = !isOs2 && ![0, 3, 6].includes(bytes[30]);
  const { width, height } = imageMeta(bytes);
  const rowBytes = Math.ceil((width * bytes[isOs2 ? 24 : 28]) / 32) * 4;
  const length = isCompressed ? view.getUint32(34, true) : rowBytes * height;
  return view.getUint32(10, true) + length <= bytes.length;
}

/** Whether it holds a colour profile that is not named sRGB. Android would ignore that. */
export function hasBmpProfile(bytes) {
  if (bytes[14] !== 124 || textAt(bytes, 70, 4) !== "DEBM") return false;
  const profile = textAt(bytes, 14 + viewOf(bytes).getUint32(126, true), 1024);
  return !/s\0?R\0?G\0?B/.test(profile);
}
