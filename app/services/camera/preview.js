import { throwIfAborted } from "../../utils/abort";
import { encodePreview } from "../encoding/encoder";
import { deleteTempFile } from "../storage/files";

/** A small temp JPEG of what a shot would keep, taken in silence. An abort leaves no file. */
export async function takePreview(feed, maxSide, signal) {
  const shot = await feed.grab({ silent: true, signal });
  const file = await encodePreview(shot, maxSide);
  if (signal?.aborted) deleteTempFile(file);
  throwIfAborted(signal);
  return file;
}
