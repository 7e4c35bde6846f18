import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

// A device with no motor is no fault.
const feel = (style) => () => void impactAsync(style).catch(() => {});

export const lightTap = feel(ImpactFeedbackStyle.Light);
export const firmTap = feel(ImpactFeedbackStyle.Heavy);

/** `act` as a press handler that is felt. */
export const felt = (act) => () => {
  lightTap();
  act();
};
