import { useEffect, useRef, useState } from "react";
import { showError } from "../stores/messages";

/**
 * Runs one long task at a time; leaving the screen cancels it. The task gets `{ signal, onProgress }`,
 * and its fault is shown under `failure`. `progress` is `{ percent, cancel }` while it runs.
 */
export default function useProgress(failure) {
  const [progress, setProgress] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  function start(task) {
    if (running.current) return;
    const control = new AbortController();
    running.current = control;
    let shown;
    function onProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      if (percent === shown) return;
      shown = percent;
      setProgress({ percent, cancel: () => control.abort() });
    }
    onProgress(0);
    task({ signal: control.signal, onProgress })
      .catch((error) => {
        if (!control.signal.aborted) showError(error, failure);
      })
      .finally(() => {
        running.current = null;
        setProgress(null);
      });
  }

  return [progress, start];
}
