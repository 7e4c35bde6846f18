import { firstFrame } from "../camera/recorder";

/** A temp JPEG of the first frame of the video at `uri`, or null if that cannot be had. */
export const videoThumbnail = async (uri) =>
  (await firstFrame(uri))?.thumb ?? null;
