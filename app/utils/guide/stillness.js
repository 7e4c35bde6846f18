// Guide's quick job: whether the phone has moved, beyond a hand's tremble.
"worklet";
import { cancellable } from "../cancellable";
import { IDENTITY } from "../geometry/matrix";
import { correspond, levelsFor } from "../matching/correspond";
import { describe } from "../matching/describe";
import { frameOf } from "../matching/frames";
import { prepare } from "../matching/prepare";
import { fitTurn, movedShare, raysOf } from "./motion";
import { tracksIn } from "./tracks";
import { STILLNESS, TRACKING } from "./tuning";

function isSameView(pair, focal) {
  const { sought, checkpoint } = pair;
  const frame = frameOf(pair, IDENTITY);
  if (!frame) return true;
  const levels = levelsFor(pair, frame, STILLNESS.side);
  // A blank wall shows no motion, and must not be waited on for ever.
  if (levels.patches.length < TRACKING.leastTracks) return true;
  const reach = STILLNESS.reach * 2 * frame.radius;
  const within = { across: reach, down: reach, peaks: STILLNESS.peaks };
  const tracks = tracksIn(
    correspond(pair, levels, IDENTITY, within),
    checkpoint,
  );
  if (tracks.length < TRACKING.leastTracks) return false;
  const motion = fitTurn(raysOf(tracks, sought, focal));
  const angle = Math.hypot(motion.turn[1], motion.turn[2], motion.turn[5]);
  return angle < STILLNESS.turn && movedShare(motion) < STILLNESS.share;
}

/** For each of the `others`, whether it was taken from the spot of `here`, and aimed alike. */
export function compareLooks({ here, others, focal }, isCancelled) {
  return cancellable(isCancelled, (checkpoint) => {
    const sought = prepare(here, checkpoint);
    return others.map((other) =>
      isSameView(
        { sought, searched: describe(other, checkpoint), checkpoint },
        focal,
      ),
    );
  });
}
