import { town } from "../../../test/scenes";
import { oldPhotoOf, STEP, streetOf, walkerOf } from "../../../test/street";
import { guideIn, walk } from "../../../test/walk";

const STREET = streetOf(1);
const AIM = { yaw: 0, pitch: 6, roll: 0 };
const from = (x, z, aim) => () => ({ x, z, ...AIM, ...aim });

/** The advice at each spot in turn, after the first has asked for a step. */
async function adviceAlong([first, ...spots], street = STREET, options) {
  const adviceAt = guideIn(street, options);
  expect((await adviceAt(first)).kind).toBe("step");
  const heard = [];
  for (const spot of spots) heard.push(await adviceAt(spot));
  return heard;
}

test.each([1, -1])(
  "tells the way after a step of %i to the right",
  async (side) => {
    const [advice] = await adviceAlong([
      from(2.1 - side * STEP, 1.4),
      from(2.1, 1.4, { yaw: 3 }),
    ]);
    expect(advice.kind).toBe("way");
    expect(Math.abs(advice.steps.right + 3)).toBeLessThanOrEqual(0.5);
    expect(Math.abs(advice.steps.ahead + 2)).toBeLessThanOrEqual(0.5);
    expect(advice.placement).toHaveLength(9);
  },
);

test("counts in the same steps after a walk that fell short", async () => {
  const heard = await adviceAlong([from(4.9, 0), from(4.2, 0), from(2.1, 0)]);
  expect(heard[1].steps.right / heard[0].steps.right).toBeCloseTo(0.5, 0.7);
});

test("says that the old camera stood higher", async () => {
  const oldCamera = { ...STREET.oldCamera, y: -1.5 };
  const [advice] = await adviceAlong([from(STEP, 0), from(0, 0)], {
    ...STREET,
    oldCamera,
  });
  expect(advice).toMatchObject({ kind: "here", height: "higher" });
});

test("checks again before it says there after a long walk, if near and far disagree", async () => {
  const { corner, ...nearest } = STREET.walls.at(-1);
  const raised = { ...nearest, corner: corner.with(1, corner[1] - 0.8) };
  const walls = STREET.walls.with(-1, raised);
  const heard = await adviceAlong(
    [from(3.5, 0), from(2.8, 0), from(0, 0), from(STEP, 0), from(0, 0)],
    STREET,
    { oldPhoto: oldPhotoOf({ ...STREET, walls }) },
  );
  expect(heard.map(({ kind }) => kind)).toEqual([
    "way",
    "unsure",
    "way",
    "here",
  ]);
});

test("walks people to the spot, through passers-by and with a tremble", async () => {
  const ends = [];
  for (const seed of [2, 3]) {
    const adviceAt = guideIn(streetOf(seed), { people: 3, focal: 0.8 });
    const heard = await walk(adviceAt, walkerOf(seed, 4), {
      moves: 5,
      tremble: 0.3,
    });
    ends.push([heard.at(-1).advice.kind, heard.at(-1).distance < 0.7]);
  }
  expect(ends).toEqual(ends.map(() => ["here", true]));
});

test("keeps its advice through a tremble, and takes it back at once on a move", async () => {
  const kinds = [];
  const spots = [
    from(2.8, 0),
    from(2.1, 0),
    from(2.11, 0, { yaw: 0.5 }),
    from(1.4, 0),
  ];
  await adviceAlong(spots, STREET, {
    onAdvice: ({ kind }) => kinds.push(kind),
  });
  const answer = ["moving", "thinking", "way"];
  expect(kinds).toEqual(["step", ...answer, ...answer]);
});

describe("gives no direction", () => {
  test("after a turn in place", async () => {
    const [advice] = await adviceAlong([from(2, 1), from(2, 1, { yaw: 6 })]);
    expect(advice).toMatchObject({ kind: "unsure", cause: "noDepth" });
  });

  test("when a bus moved and the user did not", async () => {
    const now = town(9, { width: 400, height: 130 });
    const busAt = (x) => [
      { corner: [x, -1.4, 12], across: [9, 0, 0], down: [0, 3, 0], now },
    ];
    const adviceAt = guideIn(STREET);
    await adviceAt(from(2, 1), busAt(-3));
    expect((await adviceAt(from(2, 1), busAt(-2.4))).kind).toBe("unsure");
  });

  test("in another street", async () => {
    const spots = [from(1, 1), from(1.7, 1)];
    for (const seed of [2, 3]) {
      const [advice] = await adviceAlong(spots, STREET, {
        oldPhoto: oldPhotoOf(streetOf(seed)),
      });
      expect(advice).toEqual({ kind: "unsure", cause: "notFound" });
    }
  });

  test("before one flat wall, where any spot nearby will do", async () => {
    const picture = town(5, { width: 1024, height: 640 });
    const wall = {
      corner: [-32, -28, 40],
      across: [64, 0, 0],
      down: [0, 40, 0],
      then: picture,
      now: picture,
    };
    const spots = [
      from(1, 1),
      from(1.7, 1, { yaw: 2 }),
      from(2.4, 1, { yaw: 4 }),
    ];
    expect(
      await adviceAlong(spots, { ...STREET, walls: [wall] }),
    ).toMatchObject([
      { kind: "unsure", cause: "flat" },
      { kind: "here", isFlat: true },
    ]);
  });
});
