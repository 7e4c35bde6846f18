// From what the camera grabbed to JPEGs. Each function frees the `shot` that it is given.
import { THUMBNAIL_SIDE, viewfinderCrop } from "../../utils/geometry/framing";
import { turnedSize } from "../../utils/geometry/matrix";
import { encode, encodeWithin, withRendered } from "./manipulator";

/** How many shots may wait as raw pixels. */
export const maxShotsInMemory = () => 3;

/** A temp file, or null on failure: a capture is never given up for want of a thumbnail. */
export const thumbnailFrom = (image) =>
  encodeWithin(image, THUMBNAIL_SIDE, "jpg").then(
    ({ file }) => file,
    () => null,
  );

/** Runs `work` on the picture, turned and cropped. The phone has zoomed it already. */
function withFramed({ picture, turnDeg, orientation }, work) {
  const turned = turnedSize(picture, turnDeg / 90);
  const crop = viewfinderCrop(turned, orientation);
  const frame = (context) => {
    if (turnDeg) context.rotate(turnDeg);
    if (crop.width < turned.width || crop.height < turned.height)
      context.crop(crop);
  };
  return withRendered(picture, frame, work).finally(() => picture.release());
}

/** `{ file, width, height, thumb }`. `thumb` is a promise, so that it is made while the photo is stored. */
export const encodeShot = (shot) =>
  new Promise((resolve, reject) => {
    withFramed(shot, async (image) => {
      const photo = await encode(image, "jpg");
      const thumb = thumbnailFrom(image);
      resolve({ ...photo, thumb });
      await thumb;
    }).catch(reject);
  });
