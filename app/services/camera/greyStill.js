import { throwIfAborted } from "../../utils/abort";
import { noSpaceError } from "../../utils/errors";
import { centredFrame, turnToScreen } from "../../utils/geometry/framing";
import { readGrey } from "../drawing/pixels";
import { encode, withReduced, withRendered } from "../encoding/manipulator";
import { deleteTempFile } from "../storage/files";

// The frame may be only a part of the picture.
const DECODE_MARGIN = 2;

function encodeTurned(picture, hold) {
  const turnDeg = turnToScreen(picture, hold);
  return withRendered(
    picture,
    (context) => turnDeg && context.rotate(turnDeg),
    (image) => encode(image, "jpg"),
  );
}

/** The viewfinder's frame out of `still`, a temp file that is deleted. */
export async function greyOfStill(still, hold, maxSide, options) {
  // iOS answers without a file when it could not write one.
  if (!still.uri) throw noSpaceError();
  let small;
  try {
    throwIfAborted(options?.signal);
    small = await withReduced(still, DECODE_MARGIN * maxSide, (picture) =>
      encodeTurned(picture, hold),
    );
    const crop = centredFrame(small, hold.orientation);
    return await readGrey(small.file, maxSide, { ...options, crop });
  } finally {
    [still, small?.file].forEach(deleteTempFile);
  }
}
