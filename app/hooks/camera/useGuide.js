import { useEffect, useEffectEvent, useState } from "react";
import { startGuide } from "../../stores/camera/guide";

/** Guide's switch. It starts afresh when the phone is turned, and ends when the camera can no longer look. */
export default function useGuide({ session, frame, overlay }, camera) {
  const [walk, setWalk] = useState(null);
  const { canGrabGrey, grabGrey } = camera;
  if (walk && !canGrabGrey) setWalk(null);

  const guideIn = useEffectEvent((view, { glideTo }) =>
    startGuide(
      { session, overlay, grabGrey, ...view },
      { glideTo, onEnd: () => setWalk(null) },
    ),
  );
  useEffect(() => (walk ? guideIn({ frame }, walk) : undefined), [walk, frame]);

  return {
    isOn: walk !== null,
    isAvailable: canGrabGrey,
    start() {
      session.settle();
      setWalk({ glideTo: session.glidesAsOneStep() });
    },
    end: () => setWalk(null),
  };
}
