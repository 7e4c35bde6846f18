// What Guide says: a `headline`, and a `detail` of at most two short lines.
import { framingWords } from "../verdict/verdictWords";

const UNSURE = {
  notFound: [
    "Not found",
    "Aim at the scene, with what has lasted. Check Flip.",
  ],
  noDepth: [
    "No depth seen",
    "Step aside, do not turn. Include something near.",
  ],
  flat: [
    "It may be flat or far",
    "Then any spot nearby will do. Step aside to check.",
  ],
  unclear: [
    "Not sure of the way",
    "Take another step to the side, then hold still.",
  ],
};

function countOf(steps) {
  const size = Math.abs(steps);
  return `${Math.floor(size) || ""}${size % 1 ? "½" : ""}`;
}

/** "3 steps left, 1½ back" */
function wayWords({ right, ahead }) {
  return [
    [right, right < 0 ? "left" : "right"],
    [ahead, ahead < 0 ? "back" : "forward"],
  ]
    .filter(([steps]) => steps)
    .map(([steps, way], at) => {
      const unit = Math.abs(steps) > 1 ? "steps " : "step ";
      return `${countOf(steps)} ${at === 0 ? unit : ""}${way}`;
    })
    .join(", ");
}

const heightWords = (height) => height && `The old camera was ${height}.`;

function hereWords({ isFlat, height, framing }) {
  if (isFlat) return "The scene is flat or far, so any spot nearby will do.";
  return (
    heightWords(height) ?? (framing ? framingWords(framing) : "Take the shot.")
  );
}

const WORDS = {
  starting: () => ({ headline: "Hold still…", detail: "Aim at the scene." }),
  step: () => ({
    testID: "guide-step",
    isCall: true,
    headline: "One step to the side",
    detail: "Keep the scene in view, then hold still.",
  }),
  moving: ({ lastSteps }) => ({
    headline: "Stop to look again",
    detail: lastSteps && `It was ${wayWords(lastSteps)}.`,
  }),
  thinking: () => ({ headline: "Looking…", detail: "Hold still." }),
  way: ({ steps, height }) => ({
    testID: "guide-way",
    isCall: true,
    headline: wayWords(steps),
    detail: heightWords(height),
  }),
  here: (advice) => ({
    testID: "guide-here",
    isCall: true,
    headline: "You are there",
    detail: hereWords(advice),
  }),
  unsure: ({ cause }) => ({
    testID: "guide-unsure",
    headline: UNSURE[cause][0],
    detail: UNSURE[cause][1],
  }),
};

/** An advice as the props of a `GuideAdvice`. `isCall` marks a call to act. */
export const guideWords = (advice) => WORDS[advice.kind](advice);
