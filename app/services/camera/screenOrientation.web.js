import { orientationOf } from "../../utils/geometry/alignment";

export const sensorOrientation = orientationOf;

// A page cannot lock the screen; its recording keeps the shape that it began with.
export const lockOrientation = async () => {};
export const unlockOrientation = async () => {};
