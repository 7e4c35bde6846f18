import { Platform } from "react-native";
import { ZOOM_CURVES } from "../../utils/geometry/cameraZoom";

export const ZOOM_CURVE = ZOOM_CURVES[Platform.OS];

/** iOS rejects a picture while another is being taken; Android queues it itself. */
export const MAX_PICTURES_AT_ONCE = Platform.OS === "ios" ? 1 : Infinity;

/** Android fixes a video's rotation when its camera is bound. */
export const REBINDS_VIDEO_ON_TURN = Platform.OS === "android";
