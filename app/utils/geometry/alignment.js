// The overlay's geometry. Lengths are in short sides of the frame and measured
// from its centre, since neither changes against the scene when the phone turns.
// Worklets are not hoisted: each stands above its callers.
import { clamp, wrapDegrees } from "../numbers";
import {
  compose,
  rotation,
  scaling,
  similarity,
  transformPoint,
  translation,
} from "./matrix";

const MIN_SCALE = 0.1;
const MAX_SCALE = 10;
// Some of the overlay stays within this circle, which both orientations show.
const KEEP_IN_VIEW_RADIUS = 0.45;

export const GRIDS = ["off", "thirds", "fine"];

/** What Reset gives. */
export const DEFAULT_PLACEMENT = {
  scale: 1,
  rotationDeg: 0,
  offsetX: 0,
  offsetY: 0,
  flipH: false,
  flipV: false,
  cameraZoom: 0,
};

export function newAlignment(projectId, grid) {
  return {
    projectId,
    ...DEFAULT_PLACEMENT,
    opacity: 50,
    grid,
    outline: false,
    orientation: "portrait",
  };
}

export function clampOpacity(opacity) {
  return clamp(Math.round(opacity), 0, 100);
}

export function orientationOf(size) {
  "worklet";
  return size.width > size.height ? "landscape" : "portrait";
}

export function shortSide(size) {
  "worklet";
  return Math.min(size.width, size.height);
}

export function frameOf(orientation, short) {
  "worklet";
  const long = (short * 4) / 3;
  return orientation === "landscape"
    ? { width: long, height: short }
    : { width: short, height: long };
}

/** The overlay at scale 1: just fitting a frame held the way that suits it. */
export function fittedSize(photo) {
  "worklet";
  const frame = frameOf(orientationOf(photo), 1);
  const fit = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * fit, height: photo.height * fit };
}

function centreOf(alignment) {
  "worklet";
  const frame = frameOf(alignment.orientation, 1);
  return {
    x: alignment.offsetX * frame.width,
    y: alignment.offsetY * frame.height,
  };
}

function centredAt(alignment, centre, orientation) {
  "worklet";
  const frame = frameOf(orientation, 1);
  return {
    ...alignment,
    offsetX: centre.x / frame.width,
    offsetY: centre.y / frame.height,
    orientation,
  };
}

/** The same place in the scene, with offsets for a frame held another way. */
export function inOrientation(alignment, orientation) {
  return alignment.orientation === orientation
    ? alignment
    : centredAt(alignment, centreOf(alignment), orientation);
}

/** The overlay's centre and sides in a frame's pixels. A flipped side is negative. */
function boundsIn(frame, alignment, photo) {
  "worklet";
  const short = shortSide(frame);
  const centre = centreOf(alignment);
  const size = fittedSize(photo);
  const pixels = short * alignment.scale;
  return {
    x: frame.width / 2 + centre.x * short,
    y: frame.height / 2 + centre.y * short,
    width: (alignment.flipH ? -pixels : pixels) * size.width,
    height: (alignment.flipV ? -pixels : pixels) * size.height,
  };
}

/** Carries fractions of the old photo to fractions of the frame. */
export function overlayMatrix(alignment, photo, orientation) {
  const frame = frameOf(orientation, 1);
  const { x, y, width, height } = boundsIn(frame, alignment, photo);
  return compose(
    translation(-0.5, -0.5),
    scaling(width, height),
    rotation(alignment.rotationDeg),
    translation(x, y),
    scaling(1 / frame.width, 1 / frame.height),
  );
}

/**
 * The same for a view of size `box`, laid out at the frame's top left. Layout snaps
 * to whole pixels and transforms do not, so the transform makes up the difference.
 */
export function overlayTransform(alignment, frame, photo, box) {
  "worklet";
  const { x, y, width, height } = boundsIn(frame, alignment, photo);
  return [
    { translateX: x - box.width / 2 },
    { translateY: y - box.height / 2 },
    { rotate: `${alignment.rotationDeg.toFixed(6)}deg` },
    { scaleX: width / box.width },
    { scaleY: height / box.height },
  ];
}

/** From the frame's centre to the overlay's nearest point. */
function gapOf(alignment, photo) {
  "worklet";
  const { scale, rotationDeg } = alignment;
  const size = fittedSize(photo);
  const reachX = (size.width * scale) / 2;
  const reachY = (size.height * scale) / 2;
  const own = transformPoint(rotation(-rotationDeg), centreOf(alignment));
  return transformPoint(rotation(rotationDeg), {
    x: own.x - clamp(own.x, -reachX, reachX),
    y: own.y - clamp(own.y, -reachY, reachY),
  });
}

/** Snap may have left it further out `before`, and from there it must not jump. */
function keptInView(alignment, before, photo) {
  "worklet";
  const centre = centreOf(alignment);
  if (Math.hypot(centre.x, centre.y) <= KEEP_IN_VIEW_RADIUS) return alignment;
  const [gap, was] = [gapOf(alignment, photo), gapOf(before, photo)];
  const most = Math.max(KEEP_IN_VIEW_RADIUS, Math.hypot(was.x, was.y));
  const excess = Math.max(0, 1 - most / Math.hypot(gap.x, gap.y));
  return centredAt(
    alignment,
    { x: centre.x - gap.x * excess, y: centre.y - gap.y * excess },
    alignment.orientation,
  );
}

/**
 * Carries the overlay's point under `from` to `to` (both in the frame's pixels),
 * scaling by `factor` and turning by `turnDeg` about it.
 */
export function carryOverlay(alignment, motion, frame, photo) {
  "worklet";
  const { from, to, factor = 1, turnDeg = 0 } = motion;
  if (!Number.isFinite(from.x + from.y + to.x + to.y + factor + turnDeg))
    return alignment;
  const scale = clamp(alignment.scale * factor, MIN_SCALE, MAX_SCALE);
  const rotationDeg = wrapDegrees(alignment.rotationDeg + turnDeg);
  const { x, y } = transformPoint(
    similarity({ from, to, factor: scale / alignment.scale, turnDeg }),
    boundsIn(frame, alignment, photo),
  );
  const centre = {
    x: (x - frame.width / 2) / shortSide(frame),
    y: (y - frame.height / 2) / shortSide(frame),
  };
  return centredAt(
    { ...alignment, scale, rotationDeg },
    centre,
    orientationOf(frame),
  );
}

/** As `carryOverlay`, but by a hand, which must not lose the overlay. */
export function moveOverlay(alignment, motion, frame, photo) {
  "worklet";
  const carried = carryOverlay(alignment, motion, frame, photo);
  return carried === alignment
    ? alignment
    : keptInView(carried, alignment, photo);
}

/** A fine step: pixels, degrees and scale, about the overlay's own centre. */
export function nudgeOverlay(
  alignment,
  { dx = 0, dy = 0, turnDeg = 0, dScale = 0 },
  frame,
  photo,
) {
  const from = boundsIn(frame, alignment, photo);
  const to = { x: from.x + dx, y: from.y + dy };
  const factor = 1 + dScale / alignment.scale;
  return moveOverlay(alignment, { from, to, factor, turnDeg }, frame, photo);
}

/** Mirrors the overlay along the screen's axis, "flipH" or "flipV", however it is turned. */
export function flipOverlay(alignment, axis) {
  return {
    ...alignment,
    [axis]: !alignment[axis],
    rotationDeg: 0 - alignment.rotationDeg,
  };
}

/** True when the photo, as it is turned now, would suit the other orientation. */
export function suitsOtherOrientation(alignment, photo, orientation) {
  if (Math.max(photo.width, photo.height) < 1.1 * shortSide(photo))
    return false;
  const onItsSide = Math.abs(Math.abs(alignment.rotationDeg) - 90) < 45;
  return (orientationOf(photo) !== orientation) !== onItsSide;
}
