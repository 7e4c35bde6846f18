import { seededRandom } from "../../../test/scenes";
import { courseBetween, describeCourse } from "./bearing";

const METRES_A_DEGREE = 111195;
const HERE = { lat: 60, lon: 10, accuracy: 5 };
const moved = (east, north, accuracy = 5) => ({
  lat: 60 + north / METRES_A_DEGREE,
  lon: 10 + (2 * east) / METRES_A_DEGREE,
  accuracy,
});

test.each([
  ["a quarter of the equator", [0, 0], [0, 90], 10007.5, 90],
  ["across the date line", [0, -179.5], [0, 179.5], 111.2, 270],
  ["over the pole", [89, 0], [89, 180], 222.4, 0],
  ["a great circle, which leaves a parallel", [45, 0], [45, 90], 6671.7, 54.7],
])("measures %s", (_, from, to, kilometres, degrees) => {
  const fixOf = ([lat, lon]) => ({ lat, lon });
  const { distance, bearing } = courseBetween(fixOf(from), fixOf(to));
  expect(distance / 1000).toBeCloseTo(kilometres, 1);
  expect(bearing).toBeCloseTo(degrees, 1);
});

test.each([
  [50, 50, "70 m north-east"],
  [-5, 31, "30 m north"],
  [454, 0, "450 m east"],
  [705, -705, "1 km south-east"],
  [0, -1240, "1.2 km south"],
  [-20, -20, "30 m south-west"],
  [-16400, 0, "16 km west"],
  [-100, 100, "140 m north-west"],
])("%i m east and %i m north is %s", (east, north, text) => {
  expect(describeCourse(HERE, moved(east, north))).toBe(text);
});

test.each([
  ["within the error", moved(0, 70, 40)],
  ["coarse, however far", moved(0, 50000, 2000)],
  ["not valid", moved(0, 500, -1)],
  ["too sure of itself", moved(0, 12, 0.5)],
  ["near, with no error told", moved(0, 30, null)],
])("gives no way when either fix is %s", (_, fix) => {
  expect(describeCourse(HERE, fix)).toBeNull();
  expect(describeCourse(fix, HERE)).toBeNull();
});

test("noisy fixes seldom point away from the spot, or the wrong way to it", () => {
  const random = seededRandom(7);
  const normal = () => random(-1, 1) + random(-1, 1) + random(-1, 1);
  // An accuracy is 1.51 standard deviations along each axis.
  const noisy = (north, accuracy) => {
    const noise = () => (normal() * accuracy) / 1.51;
    return moved(noise(), north + noise(), accuracy);
  };
  const RUNS = 2000;
  for (const north of [0, 20, 40, 80]) {
    const wrong = Array.from({ length: RUNS }, () =>
      describeCourse(noisy(0, random(5, 30)), noisy(north, random(5, 30))),
    ).filter((text) => text && (north === 0 || !text.includes("north")));
    expect(wrong.length / RUNS).toBeLessThan(0.02);
  }
});
