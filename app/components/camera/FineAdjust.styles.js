import { StyleSheet } from "react-native";
import { colors, layout, radius, type } from "../../theme";

const more = { flex: 1, alignItems: "flex-end", paddingRight: "4%" };

export default StyleSheet.create({
  arrows: { ...layout.row, justifyContent: "center" },
  steppers: { ...layout.row, justifyContent: "center", gap: 2 },
  stepper: {
    ...layout.row,
    flex: 1,
    maxWidth: 150,
    borderRadius: radius.row,
    backgroundColor: colors.row,
  },
  less: { flex: 1, alignItems: "flex-start", paddingLeft: "4%" },
  more,
  anticlockwise: { ...more, transform: [{ scaleX: -1 }] },
  readout: { ...layout.fill, ...layout.centred, pointerEvents: "none" },
  number: { ...type.number, fontSize: 12 },
});
