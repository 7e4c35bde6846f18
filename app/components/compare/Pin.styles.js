import { StyleSheet } from "react-native";
import { colors, radius } from "../../theme";

const SIDE = 26;

export default StyleSheet.create({
  ring: {
    position: "absolute",
    top: -SIDE / 2,
    left: -SIDE / 2,
    width: SIDE,
    height: SIDE,
    borderRadius: radius.pill,
    borderWidth: 3,
    boxShadow: `0 0 0 1.5px ${colors.scrim}`,
  },
});
