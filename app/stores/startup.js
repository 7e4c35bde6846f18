import { prepareFiles } from "../services/storage/files";
import { onChangeInOtherTab } from "../services/storage/keyValues";
import { unlockOrientation } from "../services/camera/screenOrientation";
import { sleep } from "../utils/timeout";
import { loadEntitlement } from "./entitlement";
import { showError, withErrorDialog } from "./messages";
import { listOwedCopies, makeOwedCopies } from "./library/galleryCopies";
import { recoverInterruptedVideos } from "./library/interruptedVideos";
import {
  loadRecentProjects,
  trackRecentProjects,
} from "./library/recentProjects";
import { loadRecords, useRecords } from "./library/records";
import { recoverLibrary } from "./library/recovery";
import { followStore } from "./purchases";
import { loadSettings } from "./settings";

const READ_FAILURE = "Your projects could not be read";
// Lets the first screen draw before the rest of a large library is read.
const FIRST_SCREEN_MS = 300;

/** Resolves to the ids of the projects that did not load. */
const loadLibrary = () =>
  loadRecords().catch((error) => {
    showError(error, READ_FAILURE);
    return [];
  });

const recover = (unloadedIds) =>
  withErrorDialog(READ_FAILURE, () => recoverLibrary(unloadedIds));

/** Resolves once the list can be shown. Behind it, `recovering` makes the library whole. */
async function openLibrary() {
  if (await loadRecentProjects())
    return {
      recovering: sleep(FIRST_SCREEN_MS).then(loadLibrary).then(recover),
    };
  const unloadedIds = await loadLibrary();
  const recovering = recover(unloadedIds);
  const isEmpty = Object.keys(useRecords.getState().records).length === 0;
  // The list must not say "No projects yet" of projects that are coming back.
  if (isEmpty || unloadedIds.length > 0) await recovering;
  return { recovering };
}

async function finishInterruptedWork(recovering) {
  // Listed at once, before this run's own shots are noted.
  const [owed] = await Promise.all([listOwedCopies(), recovering]);
  // Not awaited: it waits for as long as another tab records.
  recoverInterruptedVideos();
  await makeOwedCopies(owed);
}

const loadPreferences = () => Promise.all([loadSettings(), loadEntitlement()]);

/** Resolves once the screens can show. `finishing` is the work that goes on behind them. */
export async function startUp() {
  // The app works without these.
  await Promise.allSettled([prepareFiles(), unlockOrientation()]);
  const [{ recovering }] = await Promise.all([
    openLibrary(),
    loadPreferences(),
  ]);
  recovering.then(trackRecentProjects);
  followStore();
  onChangeInOtherTab(() => Promise.all([loadLibrary(), loadPreferences()]));
  return { finishing: finishInterruptedWork(recovering) };
}
