import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

// A device with no motor is no fault.
const impact = (style) => () => void impactAsync(style).catch(() => {});

export const lightTap = impact(ImpactFeedbackStyle.Light);
export const firmTap = impact(ImpactFeedbackStyle.Heavy);

/** `act` as a press handler that is felt. */
export const withHaptic = (act) => () => {
  lightTap();
  act();
};
