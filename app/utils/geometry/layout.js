import { clamp } from "../numbers";
import { frameOf, orientationOf } from "./alignment";

/** The room that the Camera's controls need beside the viewfinder. */
export const CAMERA_CONTROLS = {
  tools: 44,
  below: 224,
  beside: 188,
  tallest: 460,
};
const FRAME_MARGIN = 6;
const TOOL_COUNT = 7;
// The panel holds every control but the tool strip's. Four buttons stand abreast in the narrowest.
const PANEL_WIDTH = {
  least: 176,
  roomy: 204,
  wordy: 260,
  narrow: 320,
  most: 440,
};
// A narrow panel needs this height to give − and + a row of their own.
const STACKED_HEIGHT = 284;
// The deck, above the opacity, holds the status and a row of buttons, or two in a narrow panel.
const DECK_HEIGHT = { wide: 92, narrow: 136 };
const SPARE_ROW_HEIGHT = 50;
const ROOMY_SPARE_HEIGHT = 20;

/** The largest frame that fits; a short side divisible by 3 keeps it exactly 4:3. */
function viewfinderFrame(area, orientation) {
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

/** A column of tools too long for the window takes a second column, or failing that closes up. */
function toolColumns(height, spareWidth) {
  const { tools } = CAMERA_CONTROLS;
  const doubles =
    height < TOOL_COUNT * tools && spareWidth >= 2 * tools + PANEL_WIDTH.least;
  const columns = doubles ? 2 : 1;
  return {
    width: columns * tools,
    buttonHeight: Math.min(
      tools,
      Math.floor(height / Math.ceil(TOOL_COUNT / columns)),
    ),
  };
}

/** How the Camera shares out a safe area. The frame is served first, and the controls adapt. */
export function cameraLayout(area, orientation) {
  const frame = viewfinderFrame(area, orientation);
  const isBeside = orientationOf(area) === "landscape";
  const spareWidth = area.width - frame.width;
  const columns = isBeside ? toolColumns(area.height, spareWidth) : null;
  const width = Math.min(
    PANEL_WIDTH.most,
    isBeside ? spareWidth - columns.width : area.width,
  );
  const height = isBeside
    ? area.height
    : area.height - CAMERA_CONTROLS.tools - frame.height;
  const isNarrow = isBeside && width < PANEL_WIDTH.narrow;
  const spareHeight =
    height - (isNarrow ? STACKED_HEIGHT : CAMERA_CONTROLS.below);
  const hasSpareRow = spareHeight >= SPARE_ROW_HEIGHT;
  return {
    frame,
    isBeside,
    columns,
    panel: {
      width,
      margin: clamp(Math.floor((width - PANEL_WIDTH.least) / 6), 0, 8),
      isNarrow,
      isTerse: width < PANEL_WIDTH.wordy,
      stacksRuler: isNarrow && spareHeight >= 0,
      hasSpareRow,
      deckHeight:
        DECK_HEIGHT[isNarrow ? "narrow" : "wide"] +
        (hasSpareRow ? SPARE_ROW_HEIGHT : 0),
      isCramped: spareHeight < ROOMY_SPARE_HEIGHT || width < PANEL_WIDTH.roomy,
    },
  };
}
