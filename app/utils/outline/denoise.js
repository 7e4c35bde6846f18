// Blurs a print just enough to lose its grain or its halftone screen.
"worklet";
import { boxBlur } from "../matching/greyImage";

// Each box blurs what the one before left, which comes close to a Gaussian.
const FURTHER_RADII = [1, 2, 3, 4];
// A prime, so that the samples fall in step with no screen.
const SAMPLE_STEP = 37;
// A blur leaves more than this of a scene's roughness, and less of grain or dots.
const SCENE_SURVIVAL = [0.72, 0.6, 0.6, 0.6];
// Roughness below this share of the contrast makes no lines.
const HARMLESS_ROUGHNESS = 0.012;
// In grey levels. A flatter picture is blank, and is not stretched until its steps show.
const MIN_CONTRAST = 30;

function sortedSamples({ data, width }, measure) {
  const samples = [];
  for (let at = 0; at + width < data.length; at += SAMPLE_STEP)
    samples.push(measure(data[at], data[at + 1], data[at + width]));
  return samples.sort((a, b) => a - b);
}

function quantile(sorted, share) {
  return sorted[Math.floor(share * sorted.length)] ?? 0;
}

/** The usual step from a pixel to its neighbours. */
function roughnessOf(image) {
  const steps = sortedSamples(
    image,
    (level, right, below) => Math.abs(right - level) + Math.abs(below - level),
  );
  return quantile(steps, 0.5);
}

function contrastOf(image) {
  const levels = sortedSamples(image, (level) => level);
  return Math.max(
    MIN_CONTRAST,
    quantile(levels, 0.99) - quantile(levels, 0.01),
  );
}

function blurFurther({ image, sigma }, radius) {
  return {
    image: boxBlur(image, radius),
    sigma: Math.sqrt(sigma * sigma + (radius * (radius + 1)) / 3),
  };
}

/** The blurred `image`, the blur's `sigma` in pixels, and the print's `contrast` in grey levels. */
export function denoise(grey) {
  let current = blurFurther(blurFurther({ image: grey, sigma: 0 }, 1), 1);
  let roughness = roughnessOf(current.image);
  let chosen = current;
  const harmless = HARMLESS_ROUGHNESS * contrastOf(current.image);
  for (let at = 0; at < 4 && roughness > harmless; at++) {
    current = blurFurther(current, FURTHER_RADII[at]);
    const left = roughnessOf(current.image);
    if (left < SCENE_SURVIVAL[at] * roughness) chosen = current;
    roughness = left;
  }
  return { ...chosen, contrast: contrastOf(chosen.image) };
}
