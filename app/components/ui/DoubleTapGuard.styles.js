import { Platform, StyleSheet } from "react-native";
import { DOUBLE_TAP_SLOP } from "../../stores/lastTap";
import { colors } from "../../theme";

export default StyleSheet.create({
  patch: {
    position: "absolute",
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
    userSelect: "none",
    // Android's gesture handler reaches through a view that has no background.
    ...Platform.select({ android: { backgroundColor: colors.nearlyClear } }),
  },
});
