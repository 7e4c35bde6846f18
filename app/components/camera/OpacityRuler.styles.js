import { StyleSheet } from "react-native";
import { colors, layout, space, TOUCH, type } from "../../theme";

export default StyleSheet.create({
  ruler: {
    flex: 1,
    height: TOUCH,
    justifyContent: "center",
    borderRadius: space.s,
    backgroundColor: colors.row,
    touchAction: "none",
  },
  ticks: { ...layout.fill, pointerEvents: "none" },
  slider: { height: TOUCH },
  value: {
    ...type.number,
    fontSize: 15,
    lineHeight: 20,
    color: colors.accent,
    textAlign: "center",
    userSelect: "none",
  },
});
