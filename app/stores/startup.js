import { prepareFiles } from "../services/storage/files";
import { onStoredElsewhere } from "../services/storage/otherTabs";
import { freeOrientation } from "../services/camera/screenOrientation";
import { followStore, loadEntitlement } from "./entitlement";
import { attempt } from "./messages";
import { loadRecords } from "./library/records";
import { loadSettings } from "./settings";

const loadAll = () =>
  attempt("Your projects could not be read", () =>
    Promise.all([loadSettings(), loadEntitlement(), loadRecords()]),
  );

export async function startUp() {
  // The app works without the first two.
  await Promise.allSettled([prepareFiles(), freeOrientation(), loadAll()]);
  followStore();
  onStoredElsewhere(loadAll);
}
