import { createPause } from "./timeSlices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a pause gives way to other work only once a slice is used up", async () => {
  const pause = createPause();
  await pause();
  jest.advanceTimersByTime(50);
  const paused = pause();
  expect(jest.getTimerCount()).toBe(1);
  jest.runAllTimers();
  await paused;
  pause();
  expect(jest.getTimerCount()).toBe(0);
});
