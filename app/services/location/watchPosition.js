import * as Location from "expo-location";
import { ensurePermission } from "../permissions";

// Without these Android waits for 50 m of movement, and may open a dialog.
const OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

/** Reports positions, or "denied" or "off", until the returned function is called. */
export function watchPosition({ mayAsk, onPosition, onRefusal }) {
  let wanted = true;
  let watch;
  async function start() {
    const {
      getForegroundPermissionsAsync: check,
      requestForegroundPermissionsAsync: request,
    } = Location;
    if (!(await ensurePermission(check, request, mayAsk))) return "denied";
    if (!(await Location.hasServicesEnabledAsync())) return "off";
    if (wanted) watch = await Location.watchPositionAsync(OPTIONS, onPosition);
    if (!wanted) watch?.remove();
  }
  start()
    .catch(() => "off")
    .then((refusal) => refusal && wanted && onRefusal(refusal));
  return () => {
    wanted = false;
    watch?.remove();
  };
}
