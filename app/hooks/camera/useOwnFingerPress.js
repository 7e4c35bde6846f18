// All Pressables share one finger: Android gives later ones to the first one's view
// (JSTouchDispatcher.kt), and a browser makes no click while two are down.
import { useEffect, useLayoutEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { acceptPress, isSecondTap } from "../../stores/lastTap";
import { hasSlidAway } from "../../utils/touchSlop";

const NEVER_MS = 2 ** 31 - 1;
const ANY_DISTANCE = 10000;

const spotOf = ({ absoluteX, absoluteY }) => ({
  pageX: absoluteX,
  pageY: absoluteY,
});

/** Calls a button's handlers in the order that Pressable does. */
function createPress(setPressed) {
  let button;
  let size = { width: 0, height: 0 };
  let press = null;

  function release() {
    if (!press) return;
    clearTimeout(press.timer);
    press = null;
    setPressed(false);
    button.onPressOut?.();
  }

  function hold() {
    press.isLong = true;
    button.onLongPress();
  }

  function move({ changedTouches: [touch] }) {
    if (press && hasSlidAway(press.from, touch, size)) release();
  }

  return {
    follow(props) {
      button = props;
    },
    measure({ nativeEvent }) {
      size = nativeEvent.layout;
    },
    release,
    move,
    down({ changedTouches: [touch] }) {
      // Judged as the finger lands, since it may lift after the guard's time.
      if (press || button.disabled || isSecondTap(spotOf(touch))) return;
      press = {
        from: touch,
        timer: button.onLongPress && setTimeout(hold, button.delayLongPress),
      };
      setPressed(true);
    },
    up(event) {
      move(event);
      const isTap = press && !press.isLong && !button.disabled;
      release();
      const spot = spotOf(event.changedTouches[0]);
      if (isTap && acceptPress(spot, button.repeatable)) button.onPress();
    },
  };
}

// A long press that never activates only listens, and ends by itself.
const listeningGesture = (press, testId) =>
  Gesture.LongPress()
    .withTestId(testId)
    .minDuration(NEVER_MS)
    .maxDistance(ANY_DISTANCE)
    .shouldCancelWhenOutside(false)
    .cancelsTouchesInView(false)
    .runOnJS(true)
    .onTouchesDown(press.down)
    .onTouchesMove(press.move)
    .onTouchesUp(press.up)
    .onFinalize(press.release);

/**
 * A gesture that presses `button`, given as Touchable's props, by the finger that
 * landed on it, whatever others do. `onLayout` goes on the gesture's view.
 */
export default function useOwnFingerPress(button) {
  const [isPressed, setPressed] = useState(false);
  const [press] = useState(() => createPress(setPressed));
  const [gesture] = useState(() => listeningGesture(press, button.testID));
  useLayoutEffect(() => press.follow(button));
  useEffect(() => press.release, [press]);
  return { gesture, isPressed, onLayout: press.measure };
}
