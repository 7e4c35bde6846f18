import { createVideoPlayer } from "expo-video";
import { frameOf } from "../../utils/geometry/alignment";
import { explainedError, noSpaceError } from "../../utils/errors";
import { extensionOf } from "../../utils/library/paths";
import { sleep } from "../../utils/timeout";
import { thumbnailFrom } from "../encoding/encoder";
import { hasRoomForVideo, videoRoomBytes } from "./recordingSpace";

// Android takes the limit as a 32-bit integer.
const MAX_VIDEO_BYTES = 2 ** 31 - 1;

/** The camera tells nothing of a video, so its first frame does. Null if that cannot be had. */
export async function firstFrame(uri) {
  let player;
  let frame;
  try {
    player = createVideoPlayer(null);
    await player.replaceAsync({ uri });
    // iOS resolves that before the player holds the video, and gives no frame until it does.
    for (let tries = 0; tries < 10 && !frame; tries++) {
      if (tries > 0) await sleep(100);
      [frame] = await player.generateThumbnailsAsync([0]);
    }
    return {
      width: frame.width,
      height: frame.height,
      thumb: await thumbnailFrom(frame),
    };
  } catch {
    return null;
  } finally {
    frame?.release();
    player?.release();
  }
}

/** Records until the camera is stopped, or just before the disk is full, which would lose it all. */
export async function recordVideo(camera, orientation) {
  if (!hasRoomForVideo()) throw noSpaceError();
  const startedAt = Date.now();
  const result = await camera.recordAsync({
    maxFileSize: Math.min(videoRoomBytes(), MAX_VIDEO_BYTES),
  });
  const durationMs = Date.now() - startedAt;
  if (!result?.uri) throw explainedError("The camera gave no video.");
  return {
    file: { uri: result.uri },
    extension: extensionOf(result.uri),
    durationMs,
    ...((await firstFrame(result.uri)) ?? {
      ...frameOf(orientation, 1080),
      thumb: null,
    }),
  };
}
