// What the Camera's status line says. The first that applies wins.
import {
  orientationOf,
  suitsOtherOrientation,
} from "../../utils/geometry/alignment";
import {
  isBlinking,
  isHidden,
  isOverlaySeen,
  isPeeking,
} from "./overlayDisplay";

export const SEARCHING = "Hold still: looking for the scene…";

export const FEED_STATUS = {
  off: "Starting the camera…",
  starting: "Starting the camera…",
  denied: "The camera is off",
  failed: "The camera is off",
};

/** Something that the user may not have meant, or null. */
export function warningFor(state, { zoomInfo, video }) {
  if (isPeeking(state)) return "Overlay hidden while you hold";
  if (isHidden(state)) return "Overlay hidden. Show it in Tools";
  if (!isOverlaySeen(state)) return "Overlay at 0%. Slide the ruler to see it";
  const { cameraZoom } = state.alignment;
  const zoom = cameraZoom > 0 && !video ? zoomInfo(cameraZoom) : null;
  return zoom?.isSmall
    ? `Zoomed in: photos will be only ${zoom.photo.width}×${zoom.photo.height}\u00a0px`
    : null;
}

export function hintFor(
  state,
  { overlay, frame, isDrawingOutline, showsTools, wayToLastTake },
  { video },
) {
  if (isDrawingOutline) return "Drawing the outline…";
  if (state.mode === "camera") return "Pinch to zoom the camera";
  if (isBlinking(state)) return "Blinking: what jumps is not lined up";
  if (state.fine) return "Tap to step, hold to repeat";
  if (wayToLastTake) return wayToLastTake;
  if (suitsOtherOrientation(state.alignment, overlay, orientationOf(frame)))
    return "Turn the phone to suit this photo";
  if (showsTools) return "Drag and pinch the old photo";
  return video
    ? "Drag and pinch to line up. Snap needs Photo mode"
    : "Aim at the scene, then Snap";
}
