// A browser asks when a stream is opened, so the feed reports a refused camera.
import { UserError } from "../utils/errors";

export const ensureCameraPermission = async () => true;

/** Null if it is denied, or there is none. */
export const openMicrophone = () =>
  navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);

export async function ensureMicrophonePermission() {
  const microphone = await openMicrophone();
  microphone?.getTracks().forEach((track) => track.stop());
  return microphone !== null;
}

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
