// A browser asks when a stream is opened, so the feed reports a refusal.
import { UserError } from "../utils/errors";

export const ensureCameraPermission = async () => true;
export const ensureMicrophonePermission = async () => true;

export async function openSystemSettings() {
  throw new UserError(
    "Allow the camera in this browser",
    "A page cannot open the browser's settings. Use the icon beside the address to allow the camera for this site.",
  );
}

export function watchCameraPermission(onChange) {
  const watch = new AbortController();
  navigator.permissions
    .query({ name: "camera" })
    .then((grant) =>
      grant.addEventListener("change", onChange, { signal: watch.signal }),
    )
    .catch(() => {});
  return () => watch.abort();
}
