import phone from "../../../test/fakes/phone";
import { HostObject } from "../../../test/fakes/skia";
import jobs from "./jobs";
import { runInBackground } from "./runInBackground";

test("cancelling rejects at once, and tells the job to stop", async () => {
  const log = new HostObject();
  const heard = new Promise((resolve) => (log.write = resolve));
  jobs.report = (_, isCancelled) => {
    "worklet";
    log.write(isCancelled());
  };
  const control = new AbortController();
  const running = runInBackground("report", {}, control);
  control.abort();
  await expect(running).rejects.toMatchObject({ name: "AbortError" });
  expect(phone.steps).toEqual([]);
  expect(await heard).toBe(true);
});

test("a job that is cancelled beforehand never starts", async () => {
  jobs.double = ({ number }) => {
    "worklet";
    return 2 * number;
  };
  const control = new AbortController();
  control.abort();
  await expect(
    runInBackground("double", { number: 1 }, control),
  ).rejects.toThrow("cancelled");
  expect(await runInBackground("double", { number: 4 })).toBe(8);
  expect(phone.steps).toEqual(["background"]);
});
