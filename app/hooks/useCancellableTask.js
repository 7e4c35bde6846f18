import { useEffect, useRef } from "react";
import { showError } from "../stores/messages";
import useExclusiveTask from "./useExclusiveTask";

/**
 * An exclusive task that gets a signal, which `cancel` or leaving the screen aborts.
 * Until then its fault is shown under `failure`.
 */
export default function useCancellableTask(failure) {
  const [running, startExclusive] = useExclusiveTask();
  const control = useRef(null);
  useEffect(() => () => control.current?.abort(), []);

  const start = (name, task) =>
    startExclusive(name, () => {
      control.current = new AbortController();
      const { signal } = control.current;
      return task(signal).catch((error) => {
        if (!signal.aborted) showError(error, failure);
      });
    });

  return { running, start, cancel: () => control.current?.abort() };
}
