// Blurs a print just enough to lose its grain, its paper or its halftone screen.
"worklet";
import { boxBlur, gradients, resize } from "../image/greyImage";

// Each box blurs what the one before left. More than `survival` of a scene's
// roughness outlasts it, so where less does, it has wiped out a texture.
const FURTHER_BLURS = [
  { radius: 1, survival: 0.72 },
  { radius: 2, survival: 0.6 },
  { radius: 3, survival: 0.6 },
  { radius: 4, survival: 0.6 },
];
// Roughness below this share of the contrast hides no edge.
const HARMLESS_ROUGHNESS = 0.012;
// In grey levels. A flatter picture is not stretched until its steps show.
const MIN_CONTRAST = 20;
// The share of each side that may be a mount or a border, and is not measured.
const MOUNT = 0.15;
const SAMPLES = 4000;
// Samples stepped by this fall in step with no screen.
const GOLDEN_RATIO = 1.618034;
// The slopes of noise follow Rayleigh's distribution.
const RAYLEIGH_FIRST_DECILE = 0.46;

function sortedSamples({ data, width, height }, measure) {
  const within = (share, length) =>
    Math.floor((MOUNT + (1 - 2 * MOUNT) * share) * (length - 1));
  return Float32Array.from({ length: SAMPLES }, (_, index) => {
    const at =
      within(index / SAMPLES, height) * width +
      within((index * GOLDEN_RATIO) % 1, width);
    return measure(data[at], data[at + 1], data[at + width]);
  }).sort();
}

/** The median step from a pixel to its neighbours. */
function roughnessOf(image) {
  return sortedSamples(
    image,
    (level, right, below) => Math.abs(right - level) + Math.abs(below - level),
  )[SAMPLES / 2];
}

/** The range of grey levels, without the darkest and the lightest hundredth. */
function contrastOf(image) {
  const levels = sortedSamples(image, (level) => level);
  const tail = SAMPLES / 100;
  return Math.max(MIN_CONTRAST, levels[SAMPLES - 1 - tail] - levels[tail]);
}

function blurFurther({ image, sigma }, radius) {
  return {
    image: boxBlur(image, radius),
    sigma: Math.sqrt(sigma * sigma + (radius * (radius + 1)) / 3),
  };
}

/** The slope that grain gives, judged where the print is flattest. */
function grainOf({ magnitude, width, height }) {
  const slopes = sortedSamples(
    { data: magnitude, width, height },
    (slope) => slope,
  );
  return slopes[SAMPLES / 10] / RAYLEIGH_FIRST_DECILE;
}

function asPrint({ image, sigma }, contrast) {
  const slopes = gradients(image);
  return { image, slopes, sigma, contrast, grain: grainOf(slopes) };
}

/**
 * A print: the blurred `image`, its `slopes`, the blur's `sigma` in pixels, its
 * `contrast` in grey levels, and the slope of what `grain` is left.
 */
export function denoise(grey) {
  let current = blurFurther(blurFurther({ image: grey, sigma: 0 }, 1), 1);
  let chosen = current;
  let roughness = roughnessOf(current.image);
  const harmless = HARMLESS_ROUGHNESS * contrastOf(current.image);
  for (const { radius, survival } of FURTHER_BLURS) {
    if (roughness <= harmless) break;
    current = blurFurther(current, radius);
    const remaining = roughnessOf(current.image);
    if (remaining < survival * roughness) chosen = current;
    roughness = remaining;
  }
  return asPrint(chosen, contrastOf(chosen.image));
}

/** The denoised print at half its size, where leaves and crags blur into one shape. */
export function coarsened({ image, sigma, contrast }) {
  const half = resize(
    image,
    Math.ceil(image.width / 2),
    Math.ceil(image.height / 2),
  );
  // Halving blurs by about a pixel.
  const halved = { image: half, sigma: Math.sqrt(sigma * sigma + 1) / 2 };
  return asPrint(blurFurther(blurFurther(halved, 1), 1), contrast);
}
