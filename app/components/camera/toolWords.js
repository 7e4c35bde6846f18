import { isHidden } from "../../stores/camera/overlayDisplay";
import { formatTenths } from "../../utils/text";

/** A phone does not tell its magnification, so there it is a share of the camera's range. */
export function describeZoom(zoom, zoomInfo) {
  if (zoom === 0) return null;
  const factor = zoomInfo(zoom)?.factor;
  return factor
    ? `${formatTenths(factor)}×`
    : `+${Math.max(1, Math.round(zoom * 100))}%`;
}

/** What the tools have left in force, a few letters for each. */
export const toolsInForce = (state, zoomInfo) =>
  [
    isHidden(state) && "Hidden",
    (state.alignment.flipH || state.alignment.flipV) && "Flipped",
    state.mode === "camera" && "Pinch zooms",
    describeZoom(state.alignment.cameraZoom, zoomInfo),
  ].filter(Boolean);
