import { View } from "react-native";
import { colors } from "../../theme";
import Icon from "../ui/Icon";
import styles from "./AidButton.styles";
import CameraButton from "./CameraButton";
import ControlText from "./ControlText";

/** An icon with its word. A main one is a pill, or a tile where `isTile`. With `on` it is a toggle. */
export default function AidButton({
  icon,
  word,
  on,
  isBusy,
  isMain,
  isTile,
  ...props
}) {
  const isActive = on || isBusy;
  const isPill = isMain && !isTile;
  const toggle =
    on === undefined ? null : { role: "switch", "aria-checked": on };
  return (
    <CameraButton
      label={word}
      aria-busy={isBusy}
      slotStyle={isMain && styles.mainSlot}
      style={styles.target}
      {...toggle}
      {...props}
    >
      <View
        style={[
          isPill ? styles.pill : styles.tile,
          isMain && styles.main,
          isMain && isActive && styles.active,
        ]}
      >
        <Icon
          name={icon}
          size={isMain ? 18 : 20}
          color={isActive ? colors.accent : colors.text}
        />
        <ControlText
          allowFontScaling={!isTile}
          style={[
            isPill ? styles.word : styles.caption,
            !isMain && styles.quiet,
            isActive && styles.activeText,
          ]}
        >
          {word}
        </ControlText>
      </View>
    </CameraButton>
  );
}
