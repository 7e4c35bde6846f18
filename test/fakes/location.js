// After LocationModule.kt and LocationHelpers.kt: no timeout, and nothing until a fix is emitted.
import phone, { isIOS } from "./phone";

export const Accuracy = { Balanced: 3, High: 4 };
export const [
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
] = phone.permission("location");
export const hasServicesEnabledAsync = async () => phone.locationServices;

export async function watchPositionAsync({ distanceInterval }, onPosition) {
  if (!phone.grants.location)
    throw new Error("Not authorized to use location services");
  let reports = 0;
  // Without distanceInterval 0, Android tells someone who stands still only once.
  return phone.listen(
    "position",
    (position) =>
      (isIOS || distanceInterval === 0 || reports++ === 0) &&
      onPosition(position),
  );
}
