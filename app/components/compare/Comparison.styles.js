import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export default StyleSheet.create({
  stage: {
    overflow: "hidden",
    backgroundColor: colors.ground,
    pointerEvents: "none",
  },
  window: { position: "absolute", top: 0, left: 0, overflow: "hidden" },
  placed: { position: "absolute", top: 0, left: 0 },
  // Dims the shot wherever a turned or transparent old photo leaves a gap.
  backing: { backgroundColor: colors.scrim },
});
