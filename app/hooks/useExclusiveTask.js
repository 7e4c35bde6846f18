import { useRef, useState } from "react";

/** Runs one task at a time, so a double tap counts once. `running` is its name, or null. */
export default function useExclusiveTask() {
  const isRunning = useRef(false);
  const [running, setRunning] = useState(null);
  function start(name, task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(name);
    task().finally(() => {
      isRunning.current = false;
      setRunning(null);
    });
  }
  return [running, start];
}
