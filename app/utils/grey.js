/** Transparent parts are laid on this, which makes the least of an edge. */
export const MID_GREY = "#808080";

/** The luma of opaque RGBA pixels. */
export function greyFromRgba({ data, width, height }) {
  "worklet";
  const grey = new Uint8Array(width * height);
  for (let at = 0, from = 0; at < grey.length; at++, from += 4)
    grey[at] =
      (77 * data[from] + 150 * data[from + 1] + 29 * data[from + 2] + 128) >> 8;
  return { data: grey, width, height };
}
