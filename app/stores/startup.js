import { keepAppOffline, takeWaitingUpdate } from "../services/offline";
import { prepareFiles } from "../services/storage/files";
import { onChangeInOtherTab } from "../services/storage/keyValues";
import { unlockOrientation } from "../services/camera/screenOrientation";
import { loadEntitlement } from "./entitlement";
import { listOwedCopies, makeOwedCopies } from "./library/galleryCopies";
import { recoverInterruptedVideos } from "./library/interruptedVideos";
import { openLibrary, reopenProject } from "./library/recovery";
import { remakeLostThumbnails } from "./library/thumbnails";
import { followStore } from "./purchases";
import { loadSettings } from "./settings";
import { loadStorageRisk } from "./storageRisk";

async function finishInterruptedWork(opening) {
  // Listed at once, before this run's own shots are noted.
  const [owed] = await Promise.all([listOwedCopies(), opening]);
  // Not awaited: it waits for as long as another tab records.
  recoverInterruptedVideos();
  await Promise.all([makeOwedCopies(owed), remakeLostThumbnails()]);
}

const loadPreferences = () => Promise.all([loadSettings(), loadEntitlement()]);

function followOtherTab(key) {
  const projectId = /:index:(.+?):/.exec(key)?.[1];
  return projectId ? reopenProject(projectId) : loadPreferences();
}

/** Resolves once the screens can show. `finishing` is the work that goes on behind them. */
export async function startUp() {
  // The app works without these.
  await Promise.allSettled([
    takeWaitingUpdate(),
    prepareFiles(),
    loadStorageRisk(),
    unlockOrientation(),
  ]);
  keepAppOffline();
  onChangeInOtherTab(followOtherTab);
  const [{ opening }] = await Promise.all([openLibrary(), loadPreferences()]);
  followStore();
  return { finishing: finishInterruptedWork(opening) };
}
