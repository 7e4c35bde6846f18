// Which take to recommend. Where that cannot be told, none is.
import { compose } from "../geometry/matrix";
import { shareInside } from "../geometry/snapFraming";
import { untrimming } from "../geometry/trim";
import { trimOf } from "../library/projectRecord";
import { matrixInUse } from "./registration";

// A take is plainly blurred below this sharpness, or this share of the sharpest take's.
const LEAST_SHARPNESS = 0.3;
const LEAST_OF_SHARPEST = 0.65;
// The misfit that is as bad as losing the whole old photo from the frame.
const MISFIT_OF_LOSS = 30;
// Framing is slow to measure, so it is weighed only for this many of the closest fits.
const SHORTLIST = 12;

/** Pins and As shot change what is shown, not where the take was shot from. */
const verdictOf = ({ registration }) =>
  (registration?.beforePins ?? registration)?.verdict;

function sharpOnes(takes) {
  const sharpnessOf = (take) => verdictOf(take)?.sharpness ?? 0;
  const least = takes.reduce(
    (most, take) => Math.max(most, LEAST_OF_SHARPEST * sharpnessOf(take)),
    LEAST_SHARPNESS,
  );
  return takes.filter((take) => sharpnessOf(take) >= least);
}

function contenders(takes) {
  const withFit = (fit) => takes.filter((take) => verdictOf(take).fit === fit);
  const whole = withFit("whole");
  if (whole.length > 0) return whole;
  // Where too little was found to judge, the misfit is small from any spot.
  return takes.length > 1 && withFit("sparse").length > 0 ? [] : takes;
}

/** The photo that best fits the project's present old photo, of two or more; or null. */
export function bestTakeOf(project, captures) {
  const { overlayUri } = project;
  const takes = captures.filter(
    ({ kind, alignmentSnapshot }) =>
      kind === "photo" && alignmentSnapshot.overlay.uri === overlayUri,
  );
  if (takes.length < 2) return null;
  const toWhole = untrimming(trimOf(project));
  const lossOf = (take) => 1 - shareInside(compose(toWhole, matrixInUse(take)));
  const [best] = contenders(sharpOnes(takes))
    .map((take) => ({ take, misfit: verdictOf(take).misfit }))
    .sort((a, b) => a.misfit - b.misfit)
    .slice(0, SHORTLIST)
    .map(({ take, misfit }) => ({
      take,
      cost: misfit + MISFIT_OF_LOSS * lossOf(take),
    }))
    .sort((a, b) => a.cost - b.cost);
  return best?.take ?? null;
}
