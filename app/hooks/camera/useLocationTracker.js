import { useEffect, useState } from "react";
import { createLocator } from "../../services/location/locationTracker";
import { useSettings } from "../../stores/settings";

/** Follows the position while `wanted`. Null when the user keeps location out of photos. */
export default function useLocator(wanted) {
  const embedLocation = useSettings((settings) => settings.embedLocation);
  const [locator] = useState(createLocator);
  useEffect(() => {
    if (!wanted || !embedLocation) return undefined;
    locator.start();
    return locator.stop;
  }, [locator, wanted, embedLocation]);
  return embedLocation ? locator : null;
}
