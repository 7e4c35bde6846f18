import * as fc from "fast-check";
import { seededRandom } from "../../../test/scenes";
import { DIRECTIONS } from "./edges";
import { GROUP, scoreAt, scoresFrom, scoreTable } from "./scoreTable";

const WIDTH = 90;
const HEIGHT = 12;

test("counts and picks out what a plain loop does", () => {
  const shape = fc.record({
    seed: fc.nat(),
    density: fc.constantFrom(0.2, 0.5, 1),
    groups: fc.integer({ min: 1, max: 7 }),
    columns: fc.integer({ min: 1, max: 70 }),
    least: fc.integer({ min: 1, max: 70 }),
  });
  const holds = ({ seed, density, groups, columns, least }) => {
    const random = seededRandom(seed);
    const length = WIDTH * HEIGHT * DIRECTIONS;
    const bits = Array.from({ length }, () => Number(random(0, 1) < density));
    const words = Int32Array.from(bits, (_, at) => {
      let word = 0;
      for (let bit = 0; bit < 32; bit++)
        word |= bits[at + bit * DIRECTIONS] << bit;
      return word;
    });
    const offsets = Int32Array.from({ length: groups * GROUP }, () =>
      random(0, 4 * WIDTH * DIRECTIONS),
    );
    const table = scoreTable({ words, width: WIDTH }, offsets, 3, columns, 5);

    const expected = [];
    const scores = [];
    for (let row = 0; row < 5; row++)
      for (let column = 0; column < columns; column++) {
        const shift = (3 + row * WIDTH + column) * DIRECTIONS;
        const score = offsets.reduce((sum, at) => sum + bits[at + shift], 0);
        expected.push([column, row, score]);
        scores.push([column, row, scoreAt(table, column, row)]);
      }
    expect(scores).toEqual(expected);
    expect(scoresFrom(table, least)).toEqual(
      expected.filter(([, , score]) => score >= least).flat(),
    );
  };
  fc.assert(fc.property(shape, holds), { seed: 1, numRuns: 30 });
});
