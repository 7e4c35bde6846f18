import { useEffect, useEffectEvent, useRef, useState } from "react";
import { watchSlide } from "../../services/pointer";
import { changeOpacity, dragOpacity } from "../../stores/camera/opacity";
import { isShake } from "../../utils/touchSlop";
import useSecondTapWatch from "../ui/useSecondTapWatch";

const listening = (hear) => (event) => {
  hear(event.nativeEvent);
  return false;
};

/**
 * Lets a finger or the mouse slide the opacity. `roomProps` go on a view around the slider, whose
 * thumb stops `inset` short of each end. A new `place` on the screen ends the slide at the value that it has.
 */
export default function useOpacitySlide(session, { disabled, inset, place }) {
  const room = useRef(null);
  const lastSetAt = useRef(null);
  const secondTap = useSecondTapWatch();
  // A phone's slider lets go of its finger, and of a tap that is ignored, by being mounted anew.
  const [ignoredTaps, setIgnoredTaps] = useState(0);
  const sliderKey = `${place} ${ignoredTaps}`;
  const [grab, setGrab] = useState(null);
  if (grab && grab.sliderKey !== sliderKey) setGrab(null);

  const opacityNow = () => session.getState().alignment.opacity;
  const slideTo = (opacity) =>
    secondTap.isIgnored() || dragOpacity(session, opacity);

  const follow = useEffectEvent((at) => {
    secondTap.move(at);
    if (lastSetAt.current && isShake(lastSetAt.current, at)) return;
    lastSetAt.current = at;
    slideTo((100 * (at.x - inset)) / (at.width - 2 * inset));
  });
  const land = useEffectEvent((at) => {
    secondTap.land(at);
    lastSetAt.current = null;
    session.changeDisplay("steady");
    follow(at);
  });
  useEffect(() => {
    if (disabled) return undefined;
    return watchSlide(room.current, {
      onLand: (at) => land(at),
      onMove: (at) => follow(at),
      onEnd: () => session.changeDisplay("steady"),
    });
  }, [session, disabled]);

  return {
    sliderKey,
    roomProps: {
      ref: room,
      onStartShouldSetResponderCapture: listening(secondTap.land),
      onMoveShouldSetResponderCapture: listening(secondTap.move),
    },
    sliderProps: {
      grabbedAt: grab?.opacity,
      onSlidingStart() {
        setGrab({ sliderKey, opacity: opacityNow() });
        session.changeDisplay("steady");
      },
      onValueChange: slideTo,
      onSlidingComplete(opacity) {
        if (secondTap.isIgnored()) setIgnoredTaps(ignoredTaps + 1);
        else changeOpacity(session, opacity);
        setGrab(null);
      },
    },
  };
}
