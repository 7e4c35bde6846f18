// The shape of a rectangle from a picture of it (Zhang and He, "Whiteboard scanning and
// image enhancement"). They solve for the focal length that makes its corners square, which
// fails when two sides are parallel. Here that evidence is weighed against a phone's usual lens.
import { clamp } from "../numbers";
import { compose, distance, scaling, translation } from "./matrix";
import { cornersInPixels, untrimming } from "./trim";

// In long sides of the picture, with the spread of its logarithm.
const USUAL_FOCAL = 0.8;
const FOCAL_SPREAD = 0.5;
// How far from its place a finger leaves a corner, in long sides.
const CORNER_ERROR = 0.002;
// A curled page or a cropped snapshot fits no lens, so errors have Student's long tails.
const FREEDOM = 4;
// The focal lengths that are tried, in spreads from the usual one.
const TRIED = Array.from({ length: 301 }, (_, at) => at / 50 - 2);
// That of a print seen from 60° aside.
const MOST_FORESHORTENING = 2;

/** Width over height of the rectangle that has these `corners`, in fractions of the `whole` picture. */
export function trueAspect(corners, whole) {
  const long = Math.max(whole.width, whole.height);
  const size = { width: whole.width / long, height: whole.height / long };
  const m = compose(
    untrimming({ corners }),
    translation(-0.5, -0.5),
    scaling(size.width, size.height),
  );
  const [a, b, c, d] = cornersInPixels({ corners }, size);
  const seenWidth = (distance(a, b) + distance(d, c)) / 2;
  const seenHeight = (distance(a, d) + distance(b, c)) / 2;
  const angleError = CORNER_ERROR * Math.hypot(1 / seenWidth, 1 / seenHeight);

  function readingAt(spreads) {
    const focal = USUAL_FOCAL * Math.exp(spreads * FOCAL_SPREAD);
    // The rectangle's two sides in space, at a common scale.
    const [across, down] = [0, 1].map((at) => [
      m[at],
      m[3 + at],
      m[6 + at] * focal,
    ]);
    const [width, height] = [Math.hypot(...across), Math.hypot(...down)];
    const cosine =
      across.reduce((sum, value, at) => sum + value * down[at], 0) /
      (width * height);
    const misfit = Math.log1p((cosine / angleError) ** 2 / FREEDOM);
    return {
      cost: (FREEDOM + 1) * misfit + spreads ** 2,
      aspect: width / height,
    };
  }

  const { aspect } = TRIED.map(readingAt).reduce((best, each) =>
    each.cost < best.cost ? each : best,
  );
  const seen = seenWidth / seenHeight;
  return clamp(aspect, seen / MOST_FORESHORTENING, seen * MOST_FORESHORTENING);
}
