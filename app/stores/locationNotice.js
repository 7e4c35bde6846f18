import { showNotice } from "./messages";
import { saveSettings, useSettings } from "./settings";

const NO_POSITION = {
  denied: "Saved without location: access is denied.",
  off: "Saved without location: it is switched off.",
  late: "Saved without location: no fix came in 5 s.",
  unwritten: "Saved without location: it could not be written.",
};

/** Says why a photo has no position, once in the app's life. */
export async function tellOnce(reason) {
  if (useSettings.getState().locationNoticeShown) return;
  showNotice(NO_POSITION[reason]);
  useSettings.setState({ locationNoticeShown: true });
  await saveSettings({}).catch(() => {});
}
