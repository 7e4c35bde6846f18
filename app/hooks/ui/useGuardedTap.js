import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { guardedTap, useLastTap } from "../../stores/lastTap";

/** The tap that guards its spot, or null, as a shared value for a gesture's worklets. */
export default function useGuardedTap() {
  const tap = useSharedValue(guardedTap(useLastTap.getState()));
  useEffect(() => {
    const follow = (state) => tap.set(guardedTap(state));
    follow(useLastTap.getState());
    return useLastTap.subscribe(follow);
  }, [tap]);
  return tap;
}
