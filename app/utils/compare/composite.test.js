import { IDENTITY } from "../geometry/matrix";
import { compositeOf } from "./composite";

test.each([
  ["wide pictures stay stacked", { width: 4, height: 3 }, [1693, 2560]],
  ["upright ones go abreast", { width: 3, height: 4 }, [2560, 1693]],
])("in the export of a stacked view, %s", (_, size, [width, height]) => {
  const side = { file: "a.jpg", matrix: IDENTITY, size };
  const { sheet } = compositeOf(
    { then: side, now: side },
    { zoom: IDENTITY, arrangement: "stacked" },
  );
  expect(sheet).toEqual({ width, height });
});
