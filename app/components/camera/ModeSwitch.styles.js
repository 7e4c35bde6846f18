import { StyleSheet } from "react-native";
import { colors, layout, radius, TOUCH, type } from "../../theme";

const HEIGHT = 34;
const INSET = (TOUCH - HEIGHT) / 2;

export default StyleSheet.create({
  row: layout.row,
  track: {
    ...layout.fill,
    top: INSET,
    bottom: INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.row,
  },
  slot: { flex: 1 },
  target: { justifyContent: "center" },
  segment: { ...layout.centred, height: HEIGHT, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.accentWash },
  text: { ...type.strong, fontSize: 13, color: colors.secondary },
  chosenText: { color: colors.accent },
  detail: { ...type.number, fontSize: 11, color: colors.accent },
});
