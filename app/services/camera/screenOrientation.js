import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
} from "expo-screen-orientation";
import { Dimensions } from "react-native";
import { orientationOf } from "../../utils/geometry/alignment";

const ORIENTATIONS = {
  [Orientation.PORTRAIT_UP]: { degrees: 0, lock: OrientationLock.PORTRAIT_UP },
  [Orientation.LANDSCAPE_LEFT]: {
    degrees: 90,
    lock: OrientationLock.LANDSCAPE_LEFT,
  },
  [Orientation.PORTRAIT_DOWN]: {
    degrees: 180,
    lock: OrientationLock.PORTRAIT_DOWN,
  },
  [Orientation.LANDSCAPE_RIGHT]: {
    degrees: 270,
    lock: OrientationLock.LANDSCAPE_RIGHT,
  },
};

const currentOrientation = () =>
  getOrientationAsync().then(
    (orientation) => ORIENTATIONS[orientation],
    () => undefined,
  );

/** How far clockwise the phone is turned when the screen reads upright, if that is known. */
export const screenDegrees = async () => (await currentOrientation())?.degrees;

/** The sensor turns with the whole screen, whatever shape a split screen gives the app. */
export const sensorOrientation = () => orientationOf(Dimensions.get("screen"));

export async function lockOrientation() {
  await lockAsync(
    (await currentOrientation())?.lock ?? OrientationLock.DEFAULT,
  );
}

/** Never upside down on iOS, where the camera would crop to the wrong shape. */
export const unlockOrientation = () => lockAsync(OrientationLock.DEFAULT);
