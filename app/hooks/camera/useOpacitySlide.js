import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { watchSlide } from "../../services/pointer";
import { changeOpacity, dragOpacity } from "../../stores/camera/opacity";
import { isShake } from "../../utils/touchSlop";
import useSecondTapWatch from "../ui/useSecondTapWatch";

const listening = (hear) => (event) => {
  hear(event.nativeEvent);
  return false;
};

/**
 * Lets a finger or the mouse slide the opacity. `roomProps` go on a view around the slider, and
 * `shifted` on one between them. The thumb stops `inset` short of each end.
 * A new `place` on the screen ends the slide at the value that it has.
 */
export default function useOpacitySlide(session, { disabled, inset, place }) {
  const room = useRef(null);
  const secondTap = useSecondTapWatch();
  // A phone's slider lets go of its finger, and of a tap that is ignored, by being mounted anew.
  const [ignoredTaps, setIgnoredTaps] = useState(0);
  const sliderKey = `${place} ${ignoredTaps}`;
  const [grab, setGrab] = useState(null);
  if (grab && grab.sliderKey !== sliderKey) setGrab(null);

  const opacityNow = () => session.getState().alignment.opacity;
  const slideTo = (opacity) =>
    secondTap.isIgnored() || dragOpacity(session, opacity);

  function take() {
    setGrab({ sliderKey, opacity: opacityNow() });
    session.changeDisplay("steady");
  }

  // A slider that is fed from outside is shifted, so that its drag renders nothing.
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));
  const feed = useEffectEvent((view) => {
    let from, lastSetAt;
    function follow(at) {
      secondTap.move(at);
      if (lastSetAt && isShake(lastSetAt, at)) return;
      lastSetAt = at;
      const step = (at.width - 2 * inset) / 100;
      slideTo((at.x - inset) / step);
      shift.set((opacityNow() - from) * step);
    }
    return watchSlide(view, {
      onLand(at) {
        secondTap.land(at);
        [from, lastSetAt] = [opacityNow(), null];
        take();
        follow(at);
      },
      onMove: follow,
      onEnd() {
        shift.set(0);
        changeOpacity(session, opacityNow());
        setGrab(null);
      },
    });
  });
  useEffect(
    () => (disabled ? undefined : feed(room.current)),
    [disabled, sliderKey],
  );

  return {
    sliderKey,
    grabbedAt: grab?.opacity,
    shifted,
    roomProps: {
      ref: room,
      onStartShouldSetResponderCapture: listening(secondTap.land),
      onMoveShouldSetResponderCapture: listening(secondTap.move),
    },
    sliderProps: {
      onSlidingStart: take,
      onValueChange: slideTo,
      onSlidingComplete(opacity) {
        if (secondTap.isIgnored()) setIgnoredTaps(ignoredTaps + 1);
        else changeOpacity(session, opacity);
        secondTap.lift();
        setGrab(null);
      },
    },
  };
}
