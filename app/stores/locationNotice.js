import { hideNotice, showNotice } from "./messages";
import { saveSettings, useSettings } from "./settings";

const NO_POSITION = {
  denied: "Saved without location: access is denied.",
  off: "Saved without location: it is switched off.",
  late: "Saved without location: no fix came in 5 s.",
  unwritten: "Saved without location: it could not be written.",
};

const wasSeen = () => useSettings.getState().locationNoticeShown;

function markSeen() {
  if (wasSeen()) return;
  useSettings.setState({ locationNoticeShown: true });
  saveSettings({}).catch(() => {});
}

/** Says why a photo has no position, until the user has seen that once. */
export function tellOnce(reason) {
  if (wasSeen()) return;
  Object.values(NO_POSITION).forEach(hideNotice);
  showNotice(NO_POSITION[reason], markSeen);
}
