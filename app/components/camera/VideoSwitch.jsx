import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { withHaptic } from "../../services/haptics";
import { useIsPro } from "../../stores/entitlement";
import { colors } from "../../theme";
import Icon from "../ui/Icon";
import AidButton from "./AidButton";
import ControlText from "./ControlText";
import styles from "./VideoSwitch.styles";

/** One toggle: off for photos, on for video. */
export default function VideoSwitch({ camera }) {
  const navigation = useNavigation();
  const isLocked = !useIsPro();
  const isSilent = camera.video && camera.muted;
  return (
    <AidButton
      testID="mode-video"
      icon={camera.video ? "videocam" : "videocam-outline"}
      word="Video"
      label={isLocked ? "Video, needs Pro" : "Video"}
      on={camera.video}
      disabled={camera.isBusy}
      repeatable={!isLocked}
      style={styles.switch}
      onPress={withHaptic(() => {
        if (isLocked) navigation.navigate("Upgrade", { reason: "video" });
        else camera.toggleVideo();
      })}
    >
      {isLocked && (
        <View style={[styles.corner, styles.badge]}>
          <ControlText allowFontScaling={false} style={styles.pro}>
            PRO
          </ControlText>
        </View>
      )}
      {isSilent && (
        <View style={styles.corner}>
          <Icon name="mic-off-outline" size={15} color={colors.secondary} />
        </View>
      )}
    </AidButton>
  );
}
