// Describes the picture that is searched, as one map of bits for each direction at each level.
"worklet";
import { perLevel, pyramidOf } from "../image/pyramid";
import { ANGLES, DIRECTIONS, edgesOf, STRENGTHS } from "./edges";
import { EDGES } from "./tuning";

/**
 * For each possible edge: its `bits`, one for each direction that it agrees with; and for each
 * direction of a whole turn, `signs` of 1 if it agrees and brightens the same way, or -1 if the other.
 */
function agreementTables() {
  const bits = new Uint8Array(STRENGTHS * ANGLES);
  const signs = new Int8Array(bits.length * 2 * DIRECTIONS);
  for (let edge = EDGES.weakest * ANGLES; edge < bits.length; edge++)
    for (let direction = 0; direction < DIRECTIONS; direction++) {
      const between = Math.PI * ((2 * edge) / ANGLES - direction / DIRECTIONS);
      const strength = Math.floor(edge / ANGLES) + 0.5;
      if (strength * Math.cos(2 * between) <= EDGES.agreement) continue;
      const at = edge * 2 * DIRECTIONS + direction;
      bits[edge] |= 1 << direction;
      signs[at] = Math.sign(Math.cos(between));
      signs[at + DIRECTIONS] = -signs[at];
    }
  return { bits, signs };
}

/**
 * A word for each pixel and each of the eight directions. Its bit n says whether the pixel
 * n further right has an edge of that direction, so one load serves 32 shifts of a patch.
 */
function wordsOf({ data, width, height }, table, checkpoint) {
  const words = new Int32Array(width * height * DIRECTIONS);
  for (let y = 0; y < height; y++) {
    checkpoint();
    let [a, b, c, d, e, f, g, h] = [0, 0, 0, 0, 0, 0, 0, 0];
    for (let at = (y + 1) * width - 1, first = y * width; at >= first; at--) {
      const bits = table[data[at]];
      const to = at << 3;
      words[to] = a = (a << 1) | (bits & 1);
      words[to + 1] = b = (b << 1) | ((bits >> 1) & 1);
      words[to + 2] = c = (c << 1) | ((bits >> 2) & 1);
      words[to + 3] = d = (d << 1) | ((bits >> 3) & 1);
      words[to + 4] = e = (e << 1) | ((bits >> 4) & 1);
      words[to + 5] = f = (f << 1) | ((bits >> 5) & 1);
      words[to + 6] = g = (g << 1) | ((bits >> 6) & 1);
      words[to + 7] = h = (h << 1) | (bits >> 7);
    }
  }
  return words;
}

/** The picture's pyramid, with `mapsAt(level)`. One that is `made` already saves time. */
export function describe(picture, checkpoint, made) {
  const pyramid = made ?? pyramidOf(picture, checkpoint);
  const { bits, signs } = agreementTables();
  return {
    ...pyramid,
    mapsAt: perLevel((level) => {
      const edges = edgesOf(pyramid.imageAt(level), checkpoint);
      const words = wordsOf(edges, bits, checkpoint);
      const { data, width, height } = edges;
      return { words, edges: data, signs, width, height };
    }),
  };
}
