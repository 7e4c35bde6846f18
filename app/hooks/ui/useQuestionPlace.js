import { useState } from "react";
import { DOUBLE_TAP_SLOP, useLastTap } from "../../stores/lastTap";
import { space } from "../../theme";
import { placeQuestion } from "../../utils/geometry/questionLayout";
import useLayoutSize from "./useLayoutSize";

/**
 * Keeps a destructive answer from opening under the last press. `place` is null where
 * the card may stay centred, and `isMeasuring` holds until each `onLayout` has been heard.
 */
export default function useQuestionPlace(isDestructive) {
  const [spot] = useState(isDestructive ? useLastTap.getState().spot : null);
  const [room, onRoom] = useLayoutSize();
  const [card, onCard] = useLayoutSize();
  const [answers, onAnswers] = useLayoutSize();
  const [confirm, onConfirm] = useLayoutSize();
  const isMeasured = Boolean(room && card && answers && confirm);
  const isInLine =
    spot &&
    isMeasured &&
    Math.abs(spot.x - room.width / 2) < confirm.width / 2 + DOUBLE_TAP_SLOP;
  return {
    onLayout: spot
      ? { room: onRoom, card: onCard, answers: onAnswers, confirm: onConfirm }
      : {},
    isMeasuring: spot !== null && !isMeasured,
    place: isInLine
      ? placeQuestion({
          pressY: spot.y,
          reach: DOUBLE_TAP_SLOP,
          room: room.height,
          margin: space.l,
          card: {
            height: card.height,
            padding: space.xl,
            answersHeight: answers.height,
            confirmHeight: confirm.height,
          },
        })
      : null,
  };
}
