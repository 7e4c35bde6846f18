import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import { withHaptic } from "../../services/haptics";
import { useIsPro } from "../../stores/entitlement";
import { colors } from "../../theme";
import Icon from "../ui/Icon";
import CameraButton from "./CameraButton";
import styles from "./VideoSwitch.styles";

export default function VideoSwitch({ session, camera }) {
  const navigation = useNavigation();
  const isLocked = !useIsPro();
  const isSilent = camera.video && camera.muted;
  const word = (text, style) => (
    <Text style={[styles.word, style]} allowFontScaling={false}>
      {text}
    </Text>
  );
  return (
    <CameraButton
      session={session}
      testID="mode-video"
      role="switch"
      label={isLocked ? "Video, needs Pro" : "Video"}
      aria-checked={camera.video}
      disabled={camera.isBusy}
      repeatable={!isLocked}
      style={styles.switch}
      onPress={withHaptic(() => {
        if (isLocked) navigation.navigate("Upgrade", { reason: "video" });
        else camera.toggleVideo();
      })}
    >
      {word("Photo", !camera.video && styles.chosen)}
      {word("Video", camera.video && styles.chosen)}
      {isLocked && word("PRO", styles.badge)}
      {isSilent && (
        <Icon name="mic-off-outline" size={15} color={colors.secondary} />
      )}
    </CameraButton>
  );
}
