import { StyleSheet } from "react-native";
import { colors, layout, radius, type } from "../../theme";

const more = { alignItems: "flex-end", paddingRight: "12%" };

export default StyleSheet.create({
  group: layout.row,
  well: {
    ...layout.fill,
    top: 2,
    bottom: 2,
    left: 1,
    right: 1,
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
  slot: { flex: 1 },
  less: { alignItems: "flex-start", paddingLeft: "12%" },
  more,
  anticlockwise: { ...more, transform: [{ scaleX: -1 }] },
  readout: { ...layout.fill, ...layout.centred, pointerEvents: "none" },
  number: { ...type.number, fontSize: 12 },
});
