import { coveredRegion, frameOf, orientationOf } from "./alignment";

/** The room that the Camera's controls need beside the viewfinder. */
export const CAMERA_CONTROLS = { tools: 44, below: 224, beside: 188 };
const FRAME_MARGIN = 6;

/** The largest frame that fits; a short side divisible by 3 keeps it exactly 4:3. */
export function viewfinderFrame(area, orientation) {
  const { tools, below, beside } = CAMERA_CONTROLS;
  const room =
    orientationOf(area) === "landscape"
      ? { width: area.width - tools - beside, height: area.height }
      : {
          width: area.width - FRAME_MARGIN,
          height: area.height - tools - below,
        };
  const shape = frameOf(orientation, 3);
  const unit = Math.floor(
    Math.min(room.width / shape.width, room.height / shape.height),
  );
  return frameOf(orientation, 3 * Math.max(1, unit));
}

/**
 * Compare redraws the whole frame and looks at the covered part of it through a
 * pane that fits `room`. Whole pixels keep the shot and the overlay together.
 */
export function comparisonPane(capture, room, sideBySide) {
  const snapshot = capture.alignmentSnapshot;
  const orientation = orientationOf(capture);
  const region = coveredRegion(snapshot, snapshot.overlay, orientation);
  const fit = Math.min(
    room.width / (sideBySide ? 2 : 1) / region.width,
    room.height / region.height,
  );
  const short = 3 * Math.max(1, Math.floor(fit / 3));
  const left = Math.round(region.left * short);
  const top = Math.round(region.top * short);
  return {
    frame: frameOf(orientation, short),
    left,
    top,
    width: Math.max(1, Math.round((region.left + region.width) * short) - left),
    height: Math.max(1, Math.round((region.top + region.height) * short) - top),
  };
}
