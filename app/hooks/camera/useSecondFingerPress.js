// A Pressable hears only the first finger: Android gives later ones to the first
// one's view (JSTouchDispatcher.kt), and a browser makes no click of them.
import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { acceptPress } from "../../stores/lastTap";
import { TOUCH } from "../../theme";

const NEVER_MS = 2 ** 31 - 1;

/** Calls a button's handlers in the order that Pressable does. */
function createPress(session, setPressed) {
  let button;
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

  return {
    follow(props) {
      button = props;
    },
    release,
    down() {
      if (press || button.disabled || !session.getState().isTouched) return;
      press = {
        timer: button.onLongPress && setTimeout(hold, button.delayLongPress),
      };
      setPressed(true);
    },
    up({ changedTouches: [{ absoluteX, absoluteY }] }) {
      const isTap = press && !press.isLong && !button.disabled;
      release();
      if (
        isTap &&
        acceptPress({ pageX: absoluteX, pageY: absoluteY }, button.repeatable)
      )
        button.onPress();
    },
  };
}

// A long press that never activates only listens, and ends by itself.
const listeningGesture = (press, testId) =>
  Gesture.LongPress()
    .withTestId(testId)
    .minDuration(NEVER_MS)
    .maxDistance(TOUCH)
    .cancelsTouchesInView(false)
    .runOnJS(true)
    .onTouchesDown(press.down)
    .onTouchesUp(press.up)
    .onFinalize(press.release);

/** A gesture that presses `button`, given as Touchable's props, while a finger is on the viewfinder. */
export default function useSecondFingerPress(session, button) {
  const [isPressed, setPressed] = useState(false);
  const [press] = useState(() => createPress(session, setPressed));
  const [gesture] = useState(() => listeningGesture(press, button.testID));
  useEffect(() => press.follow(button));
  useEffect(() => press.release, [press]);
  return { gesture, isPressed };
}
