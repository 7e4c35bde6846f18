import { sleep } from "../../utils/timeout";
import { thumbnailFrom } from "./encoder";

// A hidden tab loads no video, and other jobs wait behind this one.
const PATIENCE_MS = 3000;

export async function videoThumbnail(uri) {
  const video = document.createElement("video");
  const loading = new Promise((resolve) => {
    video.onloadeddata = video.onerror = resolve;
  });
  Object.assign(video, { muted: true, preload: "auto", src: uri });
  await Promise.race([loading, sleep(PATIENCE_MS)]);
  const thumb = await thumbnailFrom(video);
  video.removeAttribute("src");
  video.load();
  return thumb;
}
