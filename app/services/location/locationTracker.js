import { watchPosition } from "./watchPosition";

const WAIT_MS = 5000;
// About 15 m at a walk.
const STALE_MS = 10000;
// A resting watch is silent, and a new one reports at once.
const RENEW_MS = STALE_MS / 2;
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
  const followers = new Set();
  let latest = null;
  let timers = [];
  let isWanted = false;
  let hasAsked = false;
  let stopWatching;

  const answerAll = (answer) => waiting.forEach((settle) => settle(answer));

  const recentFix = () =>
    latest && isRecent(latest.timestamp) ? fixOf(latest) : null;

  function tellFollowers() {
    timers.forEach(clearTimeout);
    const fix = recentFix();
    followers.forEach((follower) => follower(fix));
    if (!fix || followers.size === 0) return;
    const msLeft = latest.timestamp + STALE_MS - Date.now();
    timers = [
      setTimeout(restartWatch, RENEW_MS),
      setTimeout(tellFollowers, msLeft + 1),
    ];
  }

  function endWatch() {
    stopWatching?.();
    stopWatching = null;
    latest = null;
    tellFollowers();
  }

  function endWatchIfUnused() {
    if (!isWanted && waiting.size === 0) endWatch();
  }

  function restartWatch() {
    stopWatching?.();
    stopWatching = watchPosition({
      mayAsk: !hasAsked,
      onPosition(position) {
        if (!isRecent(position.timestamp)) return;
        latest = position;
        tellFollowers();
        answerAll({ fix: fixOf(position) });
      },
      onRefusal: (reason) => answerAll({ reason }),
    });
    hasAsked = true;
  }

  /** `answer` gives `{ fix }` or `{ reason }` within 5 s; `fix` is set as soon as there is one. */
  function locate() {
    const askedAt = Date.now();
    const request = { fix: recentFix() };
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
      if (waiting.size === 1) restartWatch();
    });
    return request;
  }

  return {
    locate,
    /** Gives `follower` each fix, and null when the last has gone stale. It starts no watch. */
    follow(follower) {
      followers.add(follower);
      tellFollowers();
      return () => {
        followers.delete(follower);
        tellFollowers();
      };
    },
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
