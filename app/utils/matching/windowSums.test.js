import * as fc from "fast-check";
import { MAP_MAX, packMap, sumWindows } from "./windowSums";

const STRIDE = 16;
const SIDE = 8;
const levels = fc.oneof(fc.nat(MAP_MAX), fc.constant(MAP_MAX));
const maps = fc.array(levels, {
  minLength: STRIDE ** 2,
  maxLength: STRIDE ** 2,
});
const corner = fc
  .tuple(fc.nat(STRIDE - SIDE), fc.nat(STRIDE - SIDE))
  .map(([x, y]) => y * STRIDE + x);

test("adding four pixels at once gives what adding each gives", () => {
  fc.assert(
    fc.property(
      maps,
      fc.array(corner, { maxLength: 70, size: "max" }),
      (bytes, corners) => {
        const map = packMap(Uint8Array.from(bytes), STRIDE, SIDE);
        const expected = Array.from({ length: SIDE ** 2 }, (_, at) => {
          const offset = Math.floor(at / SIDE) * STRIDE + (at % SIDE);
          return corners.reduce((sum, each) => sum + bytes[each + offset], 0);
        });
        expect([...sumWindows(map, corners, SIDE)]).toEqual(expected);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});
