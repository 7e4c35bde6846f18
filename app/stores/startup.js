import { prepareFiles } from "../services/storage/files";
import { onChangeInOtherTab } from "../services/storage/otherTabs";
import { unlockOrientation } from "../services/camera/screenOrientation";
import { followStore, loadEntitlement } from "./entitlement";
import { withErrorDialog } from "./messages";
import { loadRecords } from "./library/records";
import { loadSettings } from "./settings";

const loadAll = () =>
  withErrorDialog("Your projects could not be read", () =>
    Promise.all([loadSettings(), loadEntitlement(), loadRecords()]),
  );

export async function startUp() {
  // The app works without the first two.
  await Promise.allSettled([prepareFiles(), unlockOrientation(), loadAll()]);
  followStore();
  onChangeInOtherTab(loadAll);
}
