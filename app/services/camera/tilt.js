// Both phones orient a photo by gravity. This follows what each camera believes,
// in degrees clockwise.
import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";
import { tiltFromGravity } from "../../utils/geometry/framing";
import { screenDegrees } from "./screenOrientation";

const IOS_TILTS = {
  portrait: 0,
  landscapeRight: 90,
  portraitUpsideDown: 180,
  landscapeLeft: 270,
};
// The iOS camera heeds gravity only when it pulls this hard along an edge.
const IOS_SURE_PULL = 0.75;

function watchGravity(listener) {
  Accelerometer.setUpdateInterval(100);
  const watch = Accelerometer.addListener(listener);
  return () => watch.remove();
}

/** `read` gives what `turnToScreen` needs. `watch` suits an effect. */
export function createTiltTracker() {
  let tiltDeg = 0;
  let mayFollowScreen = false;

  /** It starts as the screen is, and keeps its last value while the phone lies flat. */
  function watchAndroid() {
    let hasReading = false;
    screenDegrees().then((degrees) => {
      if (!hasReading) tiltDeg = degrees ?? 0;
    });
    return watchGravity((gravity) => {
      const tilt = tiltFromGravity(gravity);
      if (tilt === null) return;
      hasReading = true;
      tiltDeg = tilt;
    });
  }

  /** It takes the screen's turn whenever the phone moves, with no event, until gravity says otherwise. */
  function watchIOS16() {
    mayFollowScreen = true;
    return watchGravity(({ x, y }) => {
      mayFollowScreen = Math.max(Math.abs(x), Math.abs(y)) < IOS_SURE_PULL;
      if (!mayFollowScreen) tiltDeg = tiltFromGravity({ x: -x, y: -y, z: 0 });
    });
  }

  return {
    read: () => ({ tiltDeg, mayFollowScreen }),
    /** From iOS 17 the camera tells of every change. */
    onCameraTurned({ orientation }) {
      tiltDeg = IOS_TILTS[orientation] ?? 0;
    },
    watch() {
      if (Platform.OS === "android") return watchAndroid();
      return parseInt(Platform.Version, 10) < 17 ? watchIOS16() : undefined;
    },
  };
}
