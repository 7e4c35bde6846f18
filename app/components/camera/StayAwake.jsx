import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useId, useState } from "react";
import { AppState } from "react-native";

/** A browser drops its wake lock when the page is hidden, so each return takes a new one. */
export default function StayAwake() {
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const watch = AppState.addEventListener("change", (state) => {
      if (state === "active") setReturns((count) => count + 1);
    });
    return () => watch.remove();
  }, []);
  useKeepAwake(`${useId()}:${returns}`, { suppressDeactivateWarnings: true });
  return null;
}
