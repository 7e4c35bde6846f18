// From the camera's picture to what the viewfinder showed.
import { frameOf, orientationOf } from "./alignment";
import { magnificationAt, ZOOM_CURVES } from "./cameraZoom";
import { wrapDegrees } from "../numbers";

export const JPEG_QUALITY = 0.92;
export const WORKING_SIDE = 4096;
export const THUMBNAIL_SIDE = 640;

/** The largest centred crop, in whole pixels, of exactly the frame's shape. */
export function viewfinderCrop(picture, orientation, magnification = 1) {
  const shape = frameOf(orientation, 3);
  const fit = Math.min(
    picture.width / shape.width,
    picture.height / shape.height,
  );
  const unit = Math.max(1, Math.floor(fit / magnification));
  const width = shape.width * unit;
  const height = shape.height * unit;
  return {
    originX: Math.floor((picture.width - width) / 2),
    originY: Math.floor((picture.height - height) / 2),
    width,
    height,
  };
}

/** As `viewfinderCrop`, in parts of a pixel: in a small picture, rounding would show. */
export function centredFrame(picture, orientation) {
  const shape = frameOf(orientation, 1);
  const fit = Math.min(
    picture.width / shape.width,
    picture.height / shape.height,
  );
  const { width, height } = frameOf(orientation, fit);
  return {
    originX: (picture.width - width) / 2,
    originY: (picture.height - height) / 2,
    width,
    height,
  };
}

const SMALL_PHOTO_SIDE = 1000;

/** What a browser's zoom leaves of the sensor: `photo` is the crop. */
export function digitalZoomInfo(sensor, orientation, zoom) {
  const factor = magnificationAt(zoom, ZOOM_CURVES.web);
  const photo = viewfinderCrop(sensor, orientation, factor);
  const isSmall = Math.max(photo.width, photo.height) < SMALL_PHOTO_SIDE;
  return { factor, photo, isSmall };
}

/** The 16:9 band of the frame that a phone's video sees: it has the sensor's whole long side. */
export function videoWindow(frame) {
  const shortSide = (Math.max(frame.width, frame.height) * 9) / 16;
  const { width, height } =
    orientationOf(frame) === "landscape"
      ? { ...frame, height: shortSide }
      : { ...frame, width: shortSide };
  return {
    width,
    height,
    left: (frame.width - width) / 2,
    top: (frame.height - height) / 2,
  };
}

/** How far the phone is turned clockwise, by Android's own rule; null when it lies flat. */
export function tiltFromGravity({ x, y, z }) {
  return (x * x + y * y) * 4 < z * z
    ? null
    : (Math.atan2(-x, y) * 180) / Math.PI;
}

// A tablet that is landscape by nature reads its tilt 90° high. Leaning the
// guess this far serves it and phones alike.
const TILT_BIAS = 30;

const turnOf = (orientation) => (orientation === "landscape" ? 90 : 0);

/**
 * The clockwise turn from a picture that is upright by gravity to one that is
 * upright on the screen. The picture's shape leaves two candidates, 180° apart,
 * so a rough tilt is enough to choose. A camera that `mayFollowScreen` has done
 * so if the shapes agree.
 */
export function turnToScreen(
  picture,
  { tiltDeg, mayFollowScreen, screenDeg, orientation },
) {
  // The system's word can be unknown or stale, and the frame's shape cannot.
  const isScreenUnsure = screenDeg % 180 !== turnOf(orientation);
  const shapesAgree = orientationOf(picture) === orientation;
  if (shapesAgree && (isScreenUnsure || mayFollowScreen)) return 0;
  if (isScreenUnsure) screenDeg = turnOf(orientation);
  const candidate = turnOf(orientationOf(picture));
  const isNear = Math.abs(wrapDegrees(tiltDeg - TILT_BIAS - candidate)) < 90;
  return (screenDeg - (isNear ? candidate : candidate + 180) + 360) % 360;
}

/** `size` shrunk, if need be, until its long side is at most `limit`. */
export function shrunkTo(size, limit) {
  "worklet";
  const factor = Math.min(1, limit / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * factor)),
    height: Math.max(1, Math.round(size.height * factor)),
  };
}

/** The sizes on the way from `size` down to `goal`, each at least half of the one before. */
export function halvingSteps(size, goal) {
  const half = {
    width: Math.ceil(size.width / 2),
    height: Math.ceil(size.height / 2),
  };
  return half.width > goal.width || half.height > goal.height
    ? [half, ...halvingSteps(half, goal)]
    : [goal];
}
