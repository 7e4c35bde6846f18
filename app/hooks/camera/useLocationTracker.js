import { useEffect, useState } from "react";
import { createLocationTracker } from "../../services/location/locationTracker";
import { useSettings } from "../../stores/settings";

/** Follows the position while `wanted`. Null when the user keeps location out of photos. */
export default function useLocationTracker(wanted) {
  const embedLocation = useSettings((settings) => settings.embedLocation);
  const [locationTracker] = useState(createLocationTracker);
  useEffect(() => {
    if (!wanted || !embedLocation) return undefined;
    locationTracker.start();
    return locationTracker.stop;
  }, [locationTracker, wanted, embedLocation]);
  return embedLocation ? locationTracker : null;
}
