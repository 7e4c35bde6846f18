import { useState } from "react";
import useCancellableTask from "./useCancellableTask";

/** A cancellable task that gets `{ signal, onProgress }`. `progress` is `{ percent, cancel }` while it runs. */
export default function useProgress(failure) {
  const { running, start, cancel } = useCancellableTask(failure);
  const [percent, setPercent] = useState(0);
  const onProgress = (fraction) => setPercent(Math.floor(fraction * 100));

  const startCounting = (task) =>
    start("work", (signal) => {
      onProgress(0);
      return task({ signal, onProgress });
    });

  return [running && { percent, cancel }, startCounting];
}
