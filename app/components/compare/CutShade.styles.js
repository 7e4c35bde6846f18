import { StyleSheet } from "react-native";
import { colors, layout } from "../../theme";

export default StyleSheet.create({
  // Light enough to set a pin by what lies under it.
  shade: { ...layout.fill, borderColor: "rgba(0,0,0,0.55)" },
  kept: { flex: 1, borderWidth: 1, borderColor: colors.text },
});
