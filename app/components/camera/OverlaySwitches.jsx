import { useStore } from "zustand";
import { withHaptic } from "../../services/haptics";
import IconButton from "../ui/IconButton";

/** A tap hides or shows the overlay; holding hides it until the finger lifts. */
export function HideSwitch({ session }) {
  const isHidden = useStore(session, (state) => state.hidden || state.held);
  const { toggleHidden, hold } = session.getInitialState();
  return (
    <IconButton
      icon={isHidden ? "eye-off-outline" : "eye-outline"}
      label="Hide overlay"
      on={isHidden}
      delayLongPress={250}
      onPress={withHaptic(toggleHidden)}
      onLongPress={() => hold(true)}
      onPressOut={() => hold(false)}
    />
  );
}

export function BlinkSwitch({ session }) {
  const isBlinking = useStore(session, (state) => state.blinking);
  return (
    <IconButton
      icon="pulse-outline"
      label="Blink"
      on={isBlinking}
      onPress={withHaptic(() => session.getState().toggleBlink())}
    />
  );
}
