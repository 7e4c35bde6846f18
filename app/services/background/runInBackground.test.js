import { HostObject } from "../../../test/fakes/skia";
import jobs from "./jobs";
import { runInBackground } from "./runInBackground";

const outside = new HostObject();
jobs.double = ({ number }, isCancelled) => {
  "worklet";
  outside.meanwhile(number);
  outside.hear(isCancelled());
  return 2 * number;
};

beforeEach(() => {
  Object.assign(outside, { meanwhile: jest.fn(), hear: jest.fn() });
});

test("cancelling rejects, and tells a running job to stop", async () => {
  const control = new AbortController();
  outside.meanwhile = () => control.abort();
  await expect(
    runInBackground("double", { number: 1 }, control),
  ).rejects.toMatchObject({ name: "AbortError" });
  expect(outside.hear.mock.calls).toEqual([[true]]);
});

test("jobs take turns, and one that is cancelled before its turn never starts", async () => {
  const control = new AbortController();
  const results = Promise.allSettled(
    [{}, control, {}].map((options, number) =>
      runInBackground("double", { number }, options),
    ),
  );
  control.abort();
  expect((await results).map(({ value }) => value)).toEqual([0, undefined, 4]);
  expect(outside.meanwhile.mock.calls).toEqual([[0], [2]]);
});
