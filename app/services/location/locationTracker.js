import { watchPosition } from "./watchPosition";

const WAIT_MS = 5000;
// About 15 m at a walk.
const STALE_MS = 10000;

/** Follows the position between `start` and `stop`, and tells it to each shot. */
export function createLocationTracker() {
  const waiting = new Set();
  let latest = null;
  let hasAsked = false;
  let stopWatching;

  const isFresh = (position) =>
    position && Date.now() - position.timestamp <= STALE_MS;
  const fixOf = ({ coords }) => ({
    lat: coords.latitude,
    lon: coords.longitude,
    accuracy: coords.accuracy,
  });
  const answerAll = (answer) => waiting.forEach((settle) => settle(answer));

  function stop() {
    stopWatching?.();
    latest = null;
  }

  function start() {
    stop();
    stopWatching = watchPosition({
      mayAsk: !hasAsked,
      onPosition(position) {
        if (!isFresh(position)) return;
        latest = position;
        answerAll({ fix: fixOf(position) });
      },
      onRefusal: (reason) => answerAll({ reason }),
    });
    hasAsked = true;
  }

  /** `answer` gives `{ fix }` or `{ reason }` within 5 s; `fix` is set as soon as there is one. */
  function locate() {
    const request = { fix: isFresh(latest) ? fixOf(latest) : null };
    request.answer = new Promise((resolve) => {
      if (request.fix) return resolve({ fix: request.fix });
      const timer = setTimeout(() => settle({ reason: "late" }), WAIT_MS);
      function settle(answer) {
        clearTimeout(timer);
        waiting.delete(settle);
        request.fix = answer.fix ?? null;
        resolve(answer);
      }
      waiting.add(settle);
      // A new watch reports at once where a resting one is silent.
      if (waiting.size === 1) start();
    });
    return request;
  }

  return { start, stop, locate };
}
