// `build:web` has Workbox write sw.js. A new version's worker waits while any page is
// open, since taking over deletes the files that the old version's pages still load.
import { sleep } from "../utils/timeout";

const OPEN_PAGE_LOCK = "rephotography-open-page";
const TAKEOVER_MS = 5000;

// Plain http has none, and the development server's files must stay fresh.
const serviceWorker = __DEV__ ? undefined : navigator.serviceWorker;

export function keepAppOffline() {
  // What fails is tried again at the next launch.
  serviceWorker?.register("sw.js").catch(() => {});
}

/** Also counts this page as open, until it goes. */
async function isOnlyPage() {
  await new Promise((onHeld) =>
    navigator.locks.request(OPEN_PAGE_LOCK, { mode: "shared" }, () => {
      onHeld();
      return new Promise(() => {});
    }),
  );
  const { held } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_PAGE_LOCK).length === 1;
}

// To the browser a reloaded tab was never closed, so the update would wait for ever.
export async function takeWaitingUpdate() {
  if (!serviceWorker) return;
  const [isAlone, registration] = await Promise.all([
    isOnlyPage(),
    serviceWorker.getRegistration(),
  ]);
  if (!isAlone || !registration?.waiting || !serviceWorker.controller) return;
  serviceWorker.oncontrollerchange = () => location.reload();
  registration.waiting.postMessage({ type: "SKIP_WAITING" });
  await sleep(TAKEOVER_MS);
  serviceWorker.oncontrollerchange = null;
}
