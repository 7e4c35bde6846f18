import {
  CENTRE,
  compose,
  IDENTITY,
  invert,
  scaling,
  transformPoint,
} from "../geometry/matrix";
import { carryZoom, zoomBy } from "./zoom";

const WHOLE = { file: "old.jpg", matrix: IDENTITY };
const CUT = { file: "old.jpg", matrix: scaling(1.25, 1.1) };
const ZOOM = zoomBy(IDENTITY, {
  from: { x: 0.4, y: 0.6 },
  to: CENTRE,
  factor: 4,
});

test("a take that is cut another way keeps the zoom on the same spot of the old photo", () => {
  const zoom = carryZoom(ZOOM, WHOLE, CUT);
  expect(zoom[0]).toBe(4);
  expect(transformPoint(invert(compose(CUT.matrix, zoom)), CENTRE)).toEqual({
    x: expect.closeTo(0.4),
    y: expect.closeTo(0.6),
  });
});

test("no zoom stays none, and another old photo keeps the zoom as it is", () => {
  expect(carryZoom(IDENTITY, WHOLE, CUT)).toEqual(
    IDENTITY.map((value) => expect.closeTo(value)),
  );
  expect(carryZoom(ZOOM, WHOLE, { ...CUT, file: "other.jpg" })).toBe(ZOOM);
});
