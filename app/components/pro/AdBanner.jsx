import { View } from "react-native";
import useAsyncValue from "../../hooks/useAsyncValue";
import AdSlot from "../../services/AdSlot";
import { useIsPro } from "../../stores/entitlement";

function LoadedAd() {
  const { value: ad } = useAsyncValue(AdSlot.load);
  return ad ? <View testID="ad-banner">{AdSlot.render(ad)}</View> : null;
}

/** Takes no space until an ad has loaded, and never calls the service for Pro. */
export default function AdBanner() {
  return useIsPro() ? null : <LoadedAd />;
}
