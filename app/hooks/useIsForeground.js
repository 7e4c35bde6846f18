import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange) {
  const watch = AppState.addEventListener("change", onChange);
  return () => watch.remove();
}

/** "inactive", as under a permission prompt on iOS, still counts as in front. */
export default function useIsForeground() {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== "background",
  );
}
