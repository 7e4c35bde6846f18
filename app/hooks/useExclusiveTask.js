import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

/**
 * Runs one task at a time, so a double tap counts once. `running` is its name, or null.
 * With `delaysLeaving`, leaving the screen calls the task's `onLeave` and waits for its end.
 */
export default function useExclusiveTask({ delaysLeaving = false } = {}) {
  const navigation = useNavigation();
  const active = useRef(null);
  const [running, setRunning] = useState(null);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (!delaysLeaving || !active.current) return;
        event.preventDefault();
        active.current.leaving = event.data.action;
        active.current.onLeave?.();
      }),
    [navigation, delaysLeaving],
  );

  function start(name, task, onLeave) {
    if (active.current) return;
    active.current = { onLeave };
    setRunning(name);
    task().finally(() => {
      const { leaving } = active.current;
      active.current = null;
      setRunning(null);
      if (leaving) navigation.dispatch(leaving);
    });
  }

  return [running, start];
}
