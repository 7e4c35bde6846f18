import * as fc from "fast-check";
import { abortable } from "../utils/abort";
import { sleep } from "../utils/timeout";
import { PRIORITY, queueJob, withJobsHeld } from "./backgroundQueue";

const { idle, awaited, urgent } = PRIORITY;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const shoot = () => withJobsHeld(() => sleep(200));
const stops = (work) => work.mock.calls.map(([{ signal }]) => signal.aborted);

let finished;

/** Takes a second, unless it is stopped. */
const workOf = (name) =>
  jest.fn(async ({ signal }) => {
    await abortable(sleep(1000), signal);
    finished.push(name);
    return name;
  });

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());
beforeEach(async () => {
  await pass(10000);
  finished = [];
});

test("a shot stops the work, which starts over only when the burst has ended", async () => {
  const work = workOf("match");
  const result = queueJob(work);
  await pass(500);
  for (let count = 0; count < 5; count++) {
    shoot();
    await pass(500);
  }
  expect(stops(work)).toEqual([true]);
  await pass(2000);
  expect(stops(work)).toEqual([true, false]);
  expect(await result).toBe("match");
});

test("what the user waits for starts as soon as the shot is stored, and no sooner", async () => {
  const work = workOf("snap");
  shoot();
  queueJob(work, { priority: urgent });
  await pass(199);
  expect(work).not.toHaveBeenCalled();
  await pass(1);
  expect(work).toHaveBeenCalled();
});

test("more pressing work goes first, and work of one rank in the order asked", async () => {
  for (const [name, priority] of Object.entries({
    match: idle,
    thumbnail: idle,
    outline: awaited,
    then: urgent,
    now: urgent,
  })) {
    queueJob(workOf(name), { priority });
    await pass(100);
  }
  await pass(6000);
  expect(finished).toEqual(["then", "now", "outline", "match", "thumbnail"]);
});

test("work that fails by itself is not tried again, and frees its key", async () => {
  const work = jest.fn().mockRejectedValue(new Error("No such file"));
  await expect(queueJob(work, { key: "a" })).rejects.toThrow("No such file");
  expect(work).toHaveBeenCalledTimes(1);
  expect(await queueJob(async () => "mended", { key: "a" })).toBe("mended");
});

test("work that ends though it was told to stop is not done twice", async () => {
  const work = jest.fn(() => sleep(1000));
  queueJob(work);
  shoot();
  await pass(5000);
  expect(stops(work)).toEqual([true]);
});

test("callers of one key share a run, which is as pressing as the most pressing of them", async () => {
  const results = [
    queueJob(workOf("first"), { key: 1 }),
    queueJob(workOf("second"), { key: 2 }),
    queueJob(workOf("again"), { key: 2, priority: awaited }),
  ];
  await pass(5000);
  expect(finished).toEqual(["second", "first"]);
  expect(await Promise.all(results)).toEqual(["first", "second", "second"]);
});

test("a job outlives a caller who cancels, and ends with its last", async () => {
  const work = workOf("outline");
  const callers = [new AbortController(), new AbortController()];
  const results = callers.map(({ signal }) =>
    queueJob(work, { key: 1, signal }).catch(({ name }) => name),
  );
  callers[0].abort();
  expect([await results[0], stops(work)]).toEqual(["AbortError", [false]]);
  callers[1].abort();
  queueJob(workOf("asked anew"), { key: 1 });
  await pass(5000);
  expect([stops(work), finished]).toEqual([[true], ["asked anew"]]);
});

test("under any mix of shots and cancelling, one job runs at a time and every caller is answered", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          key: fc.nat(3),
          priority: fc.constantFrom(idle, awaited, urgent),
          cancelMs: fc.option(fc.nat(1500), { freq: 2 }),
          isShot: fc.boolean(),
          gapMs: fc.nat(1200),
        }),
      ),
      async (calls) => {
        const atOnce = { now: 0, most: 0 };
        const answers = [];
        for (const [at, call] of calls.entries()) {
          const { key, priority, cancelMs, isShot, gapMs } = call;
          const control = new AbortController();
          if (cancelMs !== null) setTimeout(() => control.abort(), cancelMs);
          function work(options) {
            atOnce.most = Math.max(atOnce.most, ++atOnce.now);
            return workOf(key)(options).finally(() => atOnce.now--);
          }
          queueJob(work, { key, priority, signal: control.signal }).then(
            (result) => (answers[at] = result === key),
            () => (answers[at] = control.signal.aborted),
          );
          if (isShot) shoot();
          await pass(gapMs);
        }
        await pass(10000);
        expect(atOnce.most).toBeLessThan(2);
        expect(answers).toEqual(calls.map(() => true));
      },
    ),
    { numRuns: 60 },
  ));
