import { prepareFiles } from "../services/storage/files";
import { onChangeInOtherTab } from "../services/storage/keyValues";
import { unlockOrientation } from "../services/camera/screenOrientation";
import { followStore, loadEntitlement } from "./entitlement";
import { showError, withErrorDialog } from "./messages";
import { listOwedCopies, makeOwedCopies } from "./library/galleryCopies";
import { recoverInterruptedVideos } from "./library/interruptedVideos";
import { loadRecords, useRecords } from "./library/records";
import { recoverLibrary } from "./library/recovery";
import { loadSettings } from "./settings";

const READ_FAILURE = "Your projects could not be read";

/** Resolves to the ids of the projects that did not load. */
async function loadAll() {
  const [unloadedIds = []] = await Promise.all([
    loadRecords().catch((error) => showError(error, READ_FAILURE)),
    loadSettings(),
    loadEntitlement(),
  ]);
  return unloadedIds;
}

async function finishInterruptedWork(recovering) {
  // Listed at once, before this run's own shots are noted.
  const [owed] = await Promise.all([listOwedCopies(), recovering]);
  // Not awaited: it waits for as long as another tab records.
  recoverInterruptedVideos();
  await makeOwedCopies(owed);
}

/** Resolves once the screens can show. `finishing` is the work that goes on behind them. */
export async function startUp() {
  const [unloadedIds] = await Promise.all([
    loadAll(),
    // The app works without these.
    Promise.allSettled([prepareFiles(), unlockOrientation()]),
  ]);
  followStore();
  onChangeInOtherTab(loadAll);
  const recovering = withErrorDialog(READ_FAILURE, () =>
    recoverLibrary(unloadedIds),
  );
  const finishing = finishInterruptedWork(recovering);
  const isEmpty = Object.keys(useRecords.getState().records).length === 0;
  // The list must not say "No projects yet" of projects that are coming back.
  if (isEmpty || unloadedIds.length > 0) await recovering;
  return { finishing };
}
