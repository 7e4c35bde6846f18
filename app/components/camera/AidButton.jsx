import { View } from "react-native";
import { colors } from "../../theme";
import Icon from "../ui/Icon";
import styles from "./AidButton.styles";
import CameraButton from "./CameraButton";
import ControlText from "./ControlText";

/**
 * An icon over its word. A main one is outlined: a pill, or a tile where `isTile`.
 * With `on` it is a toggle. `children` lie over the icon, as a badge does.
 */
export default function AidButton({
  icon,
  iconAs: Glyph = Icon,
  word,
  on,
  isLit = on,
  isMain,
  isTile,
  style,
  children,
  ...props
}) {
  const isPill = isMain && !isTile;
  const toggle =
    on === undefined ? null : { role: "switch", "aria-checked": on };
  return (
    <CameraButton
      label={word}
      slotStyle={isMain && styles.mainSlot}
      style={[styles.target, style]}
      {...toggle}
      {...props}
    >
      <View
        style={[
          isPill ? styles.pill : styles.stack,
          isMain && styles.main,
          isMain && isTile && styles.tile,
          isMain && isLit && styles.active,
        ]}
      >
        <View style={styles.icon}>
          <Glyph
            name={icon}
            size={isMain ? 18 : 20}
            color={isLit ? colors.accent : colors.text}
          />
        </View>
        <ControlText
          allowFontScaling={Boolean(isPill)}
          style={[
            isPill ? styles.word : styles.caption,
            !isMain && styles.quiet,
            isLit && styles.activeText,
          ]}
        >
          {word}
        </ControlText>
        {children}
      </View>
    </CameraButton>
  );
}
