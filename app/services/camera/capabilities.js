import { Platform } from "react-native";
import { ZOOM_CURVES } from "../../utils/geometry/cameraZoom";

export const ZOOM_CURVE = ZOOM_CURVES[Platform.OS];

/** Shots held as raw pixels at once. A browser grabs far faster than it encodes. */
export const MAX_SHOTS_IN_MEMORY = Platform.select({ web: 10, default: 3 });

/** iOS rejects a picture while another is being taken; Android queues it itself. */
export const MAX_PICTURES_AT_ONCE = Platform.OS === "ios" ? 1 : Infinity;

/** Android fixes a video's rotation when its camera is bound. */
export const REBINDS_VIDEO_ON_TURN = Platform.OS === "android";
