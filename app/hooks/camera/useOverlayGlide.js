import { useEffect } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { inOrientation } from "../../utils/geometry/alignment";

const GLIDE = { duration: 160, easing: Easing.out(Easing.cubic) };

/** Where a glide began and its progress, as shared values. The session already holds its end. */
export default function useOverlayGlide(session) {
  const from = useSharedValue(null);
  const progress = useSharedValue(1);
  useEffect(
    () =>
      session.live.subscribe((now, before) => {
        if (now.lastEdit === before.lastEdit) return;
        if (!now.lastEdit.glides) return progress.set(1);
        from.set(inOrientation(before.alignment, now.alignment.orientation));
        progress.set(0);
        progress.set(withTiming(1, GLIDE));
      }),
    [session, from, progress],
  );
  return { from, progress };
}
