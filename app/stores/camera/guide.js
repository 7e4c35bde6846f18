// Guide at work: it looks over and over, and keeps the session's `advice` and the overlay up to date.
import { readReference } from "../../services/background/matchPictures";
import { runInBackground } from "../../services/background/runInBackground";
import { ZOOM_CURVE } from "../../services/camera/capabilities";
import { firmTap } from "../../services/haptics";
import { orientationOf, overlayMatrix } from "../../utils/geometry/alignment";
import { magnificationAt } from "../../utils/geometry/cameraZoom";
import { isVisibleMove, snapOverlay } from "../../utils/geometry/snap";
import { framingOf } from "../../utils/geometry/snapFraming";
import { createGuide } from "../../utils/guide/guide";
import { MATCH_SIDE } from "../../utils/matching/findMatch";
import { PRIORITY, queueJob } from "../backgroundQueue";
import { pictureOf } from "../library/trimmedPictures";
import { showError, showNotice } from "../messages";

// A phone's main lens, in long sides of the frame.
const UNZOOMED_FOCAL = 0.75;
const BETWEEN_LOOKS_MS = 200;
// For a pinch to end, and the lens or the turning phone to come to rest.
const SETTLE_MS = 400;
// Fingers that rest after a pinch still shake the zoom by this share.
const ZOOM_TREMBLE = 0.03;
// Looking costs battery, so Guide ends after this long with nothing new to say.
const IDLE_MS = 60000;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Looks taken with another lens, or of a photo flipped otherwise, do not go together. */
const isOtherView = ({ alignment: now }, { alignment: before }) =>
  ["cameraZoom", "flipH", "flipV"].some((name) => now[name] !== before[name]);

const magnificationOf = ({ alignment }) =>
  magnificationAt(alignment.cameraZoom, ZOOM_CURVE);

/** Looks until `signal` aborts. A shot stops a look, and the queue then begins it again. */
async function keepLooking(
  { session, overlay, frame, grabGrey },
  onAdvice,
  signal,
) {
  const inTurn = (work) =>
    queueJob(work, { priority: PRIORITY.awaited, signal });
  const alignmentNow = () => session.getState().alignment;
  const guide = createGuide({
    reference: await inTurn(async (turn) =>
      readReference(await pictureOf(overlay, turn), turn),
    ),
    focal: UNZOOMED_FOCAL * magnificationOf(session.getState()),
    run: runInBackground,
    onAdvice: (advice) => signal.aborted || onAdvice(advice),
  });
  for (;;) {
    await inTurn(async (turn) => {
      const grey = await grabGrey(MATCH_SIDE, turn);
      const start = overlayMatrix(
        alignmentNow(),
        overlay,
        orientationOf(frame),
      );
      await guide.look(grey, start, turn);
    });
    await pause(BETWEEN_LOOKS_MS);
  }
}

/**
 * Guides in one `frame`, and gives the function that stops it. `glideTo` lays the overlay.
 * `onEnd` asks to be stopped: after a fault, an Undo, or a long time idle.
 */
export function startGuide(view, { glideTo, onEnd }) {
  const { session, overlay, frame } = view;
  let looking;
  // The magnification at the last restart, until the first look begins.
  let settlingAt = null;
  let idleTimer;
  let lastSteps;
  let framing;

  function end() {
    looking.abort();
    onEnd();
  }

  function stayAwake() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => {
      showNotice("Guide has ended after a minute idle.");
      end();
    }, IDLE_MS);
  }

  function lay(placement) {
    const { alignment, isDragged } = session.getState();
    const laid = snapOverlay(alignment, placement, frame, overlay);
    framing = framingOf(laid, overlay);
    if (!isDragged)
      glideTo(laid, isVisibleMove(alignment, laid, frame, overlay));
  }

  function onAdvice({ placement, ...advice }) {
    if (placement) lay(placement);
    if (placement && advice.kind === "here") firmTap();
    if (advice.kind !== "moving" && advice.kind !== "thinking") {
      lastSteps = advice.steps;
      stayAwake();
    }
    session.setAdvice({ ...advice, framing, lastSteps });
  }

  async function lookOnceSettled(signal) {
    settlingAt = magnificationOf(session.getState());
    await pause(SETTLE_MS);
    if (signal.aborted) return;
    settlingAt = null;
    if (session.getState().mode === "camera") session.settle();
    await keepLooking(view, onAdvice, signal);
  }

  const isSettling = (state) =>
    settlingAt !== null &&
    Math.abs(magnificationOf(state) / settlingAt - 1) < ZOOM_TREMBLE;

  function restart() {
    looking?.abort();
    looking = new AbortController();
    const { signal } = looking;
    if (session.getState().advice?.kind !== "starting")
      session.setAdvice({ kind: "starting" });
    stayAwake();
    lookOnceSettled(signal).catch((error) => {
      if (signal.aborted) return;
      showError(error, "Guide did not work");
      end();
    });
  }

  const unsubscribe = session.live.subscribe((now, before) => {
    if (now.lastEdit !== before.lastEdit && now.lastEdit.isUndo) end();
    else if (isOtherView(now, before) && !isSettling(now)) restart();
  });
  restart();

  return () => {
    unsubscribe();
    looking.abort();
    clearTimeout(idleTimer);
    session.setAdvice(null);
  };
}
