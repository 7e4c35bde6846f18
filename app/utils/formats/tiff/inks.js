// CMYK to sRGB. No PNG can carry a press's profile to the system, so it is applied here.
import { clamp } from "../../numbers";
import { textAt, viewOf } from "../bytes";

const INKS = [0, 1, 2, 3];
const ENTRY_BYTES = { mft1: 1, mft2: 2 };
// From XYZ, as shares of the D50 white, to linear sRGB.
const TO_SRGB = [
  [3.0217, -1.6169, -0.4048],
  [-0.9437, 1.9161, 0.0276],
  [0.0694, -0.229, 1.1596],
];

/** The profile's perceptual table from inks to Lab. */
function inkTableOf(profile) {
  const view = viewOf(profile);
  for (let at = 132; at + 12 <= profile.length && at < 1332; at += 12)
    if (textAt(profile, at, 4) === "A2B0")
      return profile.subarray(view.getUint32(at + 4));
  return new Uint8Array();
}

export const hasInkTable = (profile) =>
  textAt(profile, 20, 4) === "Lab " &&
  textAt(inkTableOf(profile), 0, 4) in ENTRY_BYTES;

/** Gives Lab for four inks from 0 to 1: a curve for each ink, then a grid. */
function readInkTable(table) {
  const view = viewOf(table);
  const isWide = ENTRY_BYTES[textAt(table, 0, 4)] === 2;
  const entry = isWide
    ? (at) => view.getUint16(52 + at * 2) / 65535
    : (at) => table[48 + at] / 255;
  const [inputs, outputs] = isWide
    ? [view.getUint16(48), view.getUint16(50)]
    : [256, 256];
  const side = table[10];
  const gridAt = 4 * inputs;
  const outputsAt = gridAt + 3 * side ** 4;
  // In 16 bits, Lab ends at 0xff00.
  const labScale = isWide ? 65535 / 65280 : 1;

  function curve(start, length, share) {
    const place = share * (length - 1);
    const low = Math.min(Math.floor(place), length - 2);
    return (
      entry(start + low) * (low + 1 - place) +
      entry(start + low + 1) * (place - low)
    );
  }

  return (inks) => {
    let node = gridAt;
    const steps = INKS.map((ink) => {
      const place = curve(ink * inputs, inputs, inks[ink]) * (side - 1);
      const low = Math.min(Math.floor(place), side - 2);
      const stride = 3 * side ** (3 - ink);
      node += low * stride;
      return { stride, share: place - low };
    }).sort((a, b) => b.share - a.share);
    // Simplex interpolation: along the cell's edges, the largest share first.
    const [l, a, b] = [0, 1, 2].map((axis) => {
      let at = node + axis;
      let value = entry(at);
      for (const { stride, share } of steps) {
        value += (entry(at + stride) - entry(at)) * share;
        at += stride;
      }
      return curve(outputsAt + axis * outputs, outputs, value) * labScale;
    });
    return [l * 100, a * 255 - 128, b * 255 - 128];
  };
}

function labToXyz([l, a, b]) {
  const middle = (l + 16) / 116;
  return [middle + a / 500, middle, middle - b / 200].map((root) =>
    root > 6 / 29 ? root ** 3 : (root - 4 / 29) * 0.1284,
  );
}

const xyzToRgb = ([x, y, z]) =>
  TO_SRGB.map((row) => {
    const light = clamp(row[0] * x + row[1] * y + row[2] * z, 0, 1);
    const share =
      light > 0.0031308 ? 1.055 * light ** (1 / 2.4) - 0.055 : 12.92 * light;
    return Math.round(share * 255);
  });

function convertPlainly(levels, samples) {
  for (let at = 0, { length } = levels; at < length; at += samples) {
    const white = 1 - levels[at + 3] / 255;
    for (let ink = at; ink < at + 3; ink++)
      levels[ink] = (255 - levels[ink]) * white;
  }
}

/** Gives a function that writes each pixel's RGB over its first three inks. */
export function createInkConverter(profile) {
  if (!profile) return convertPlainly;
  const labOf = readInkTable(inkTableOf(profile));
  // The darkest mix of inks is shown black, as editors show it.
  const [, black] = labToXyz(labOf([1, 1, 1, 1]));
  // In 64 steps an ink, a photo has few enough mixes to work each out once.
  const known = new Map();

  function learn(mix) {
    const inks = INKS.map((ink) => ((mix >> (ink * 6)) & 63) / 63);
    const [red, green, blue] = xyzToRgb(
      labToXyz(labOf(inks)).map((share) => (share - black) / (1 - black)),
    );
    const rgb = (red << 16) | (green << 8) | blue;
    known.set(mix, rgb);
    return rgb;
  }

  return (levels, samples) => {
    for (let at = 0, { length } = levels; at < length; at += samples) {
      let mix = 0;
      for (let ink = 3; ink >= 0; ink--)
        mix = (mix << 6) | (levels[at + ink] >> 2);
      const rgb = known.get(mix) ?? learn(mix);
      levels[at] = rgb >> 16;
      levels[at + 1] = (rgb >> 8) & 255;
      levels[at + 2] = rgb & 255;
    }
  };
}
