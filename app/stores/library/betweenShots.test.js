import { abortable } from "../../utils/abort";
import { sleep } from "../../utils/timeout";
import { betweenShots, urgently } from "./betweenShots";
import { useCaptureQueue } from "./captureQueue";

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

async function shoot() {
  useCaptureQueue.setState({ waiting: 1 });
  await pass(200);
  useCaptureQueue.setState({ waiting: 0 });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a shot stops the work, which starts over only when the burst has ended", async () => {
  const work = jest.fn(({ signal }) =>
    abortable(sleep(1000), signal).then(() => "done"),
  );
  const result = betweenShots(work);
  await pass(500);
  for (let count = 0; count < 5; count++) {
    await shoot();
    await pass(300);
  }
  expect(work.mock.calls.map(([{ signal }]) => signal.aborted)).toEqual([true]);
  await pass(2000);
  expect(work).toHaveBeenCalledTimes(2);
  expect(await result).toBe("done");
});

test("urgent work goes first, and the rest is done after it", async () => {
  const finished = [];
  const work = (name, signal) =>
    abortable(sleep(1000), signal).then(() => finished.push(name));
  betweenShots(({ signal }) => work("background", signal));
  await pass(500);
  urgently(() => work("urgent"));
  await pass(5000);
  expect(finished).toEqual(["urgent", "background"]);
});

test("work that fails by itself is not tried again", async () => {
  const work = jest.fn().mockRejectedValue(new Error("No such file"));
  await expect(betweenShots(work)).rejects.toThrow("No such file");
  expect(work).toHaveBeenCalledTimes(1);
});
