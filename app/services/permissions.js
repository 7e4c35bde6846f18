import { Camera } from "expo-camera";
import { Linking } from "react-native";

/** Looks before it asks: on Android even a silent request pauses the app. */
export async function ensurePermission(check, request, mayAsk) {
  const { granted, canAskAgain } = await check();
  return granted || (mayAsk && canAskAgain && (await request()).granted);
}

export const ensureCameraPermission = (mayAsk) =>
  ensurePermission(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
    mayAsk,
  );

export const ensureMicrophonePermission = () =>
  ensurePermission(
    Camera.getMicrophonePermissionsAsync,
    Camera.requestMicrophonePermissionsAsync,
    true,
  );

export const openSystemSettings = () => Linking.openSettings();

/** A phone's grant changes only while the app is away, and is read on its return. */
export const watchCameraPermission = () => () => {};
