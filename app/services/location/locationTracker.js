import { watchPosition } from "./watchPosition";

const WAIT_MS = 5000;
// About 15 m at a walk.
const STALE_MS = 10000;
const LATE = { reason: "late" };

const isRecent = (time) => Date.now() - time <= STALE_MS;
const fixOf = ({ coords }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracy: coords.accuracy,
});

/** Follows the position from `start` until `stop`, and after that while a shot still waits for it. */
export function createLocationTracker() {
  const waiting = new Set();
  let latest = null;
  let isWanted = false;
  let hasAsked = false;
  let stopWatching;

  const answerAll = (answer) => waiting.forEach((settle) => settle(answer));

  function endWatch() {
    stopWatching?.();
    stopWatching = null;
    latest = null;
  }

  function endWatchIfUnused() {
    if (!isWanted && waiting.size === 0) endWatch();
  }

  function restartWatch() {
    endWatch();
    stopWatching = watchPosition({
      mayAsk: !hasAsked,
      onPosition(position) {
        if (!isRecent(position.timestamp)) return;
        latest = position;
        answerAll({ fix: fixOf(position) });
      },
      onRefusal: (reason) => answerAll({ reason }),
    });
    hasAsked = true;
  }

  /** `answer` gives `{ fix }` or `{ reason }` within 5 s; `fix` is set as soon as there is one. */
  function locate() {
    const askedAt = Date.now();
    const request = {
      fix: latest && isRecent(latest.timestamp) ? fixOf(latest) : null,
    };
    request.answer = new Promise((resolve) => {
      if (request.fix) return resolve({ fix: request.fix });
      const timer = setTimeout(() => settle(LATE), WAIT_MS);
      function settle(heard) {
        // A suspended app's timers stand still, and its user walks on.
        const answer = isRecent(askedAt) ? heard : LATE;
        clearTimeout(timer);
        waiting.delete(settle);
        endWatchIfUnused();
        request.fix = answer.fix ?? null;
        resolve(answer);
      }
      waiting.add(settle);
      // A new watch reports at once where a resting one is silent.
      if (waiting.size === 1) restartWatch();
    });
    return request;
  }

  return {
    locate,
    start() {
      isWanted = true;
      if (waiting.size === 0) restartWatch();
    },
    stop() {
      isWanted = false;
      endWatchIfUnused();
    },
  };
}
