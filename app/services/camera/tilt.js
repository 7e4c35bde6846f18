// Both phones orient a photo by gravity. This follows what each camera believes,
// in degrees clockwise.
import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";
import { tiltFromGravity } from "../../utils/geometry/framing";
import { screenDegrees } from "./screenOrientation";

/** The iOS camera tells its own belief, in these words. It starts as portrait. */
export const IOS_TILTS = {
  portrait: 0,
  landscapeRight: 90,
  portraitUpsideDown: 180,
  landscapeLeft: 270,
};

/** Android's starts as the screen is, and keeps its last value while the phone lies flat. */
export function watchAndroidTilt(onTilt) {
  if (Platform.OS !== "android") return () => {};
  let hasReading = false;
  screenDegrees().then((degrees) => hasReading || onTilt(degrees ?? 0));
  Accelerometer.setUpdateInterval(100);
  const watch = Accelerometer.addListener((gravity) => {
    const tilt = tiltFromGravity(gravity);
    if (tilt === null) return;
    hasReading = true;
    onTilt(tilt);
  });
  return () => watch.remove();
}
