import { GRIDS } from "../utils/geometry/alignment";
import { createStoredState } from "./storedState";

export const [useSettings, loadSettings, saveSettings] = createStoredState(
  "settings",
  {
    defaultGrid: "off",
    embedLocation: true,
    saveToGallery: false,
    locationNoticeShown: false,
  },
  (settings) =>
    GRIDS.includes(settings.defaultGrid) &&
    typeof settings.embedLocation === "boolean",
  // The user may have turned it off, and a wrong guess would leak positions.
  { embedLocation: false },
);
