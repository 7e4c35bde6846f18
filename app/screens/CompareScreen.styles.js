import { StyleSheet } from "react-native";
import { layout, space, type } from "../theme";

export default StyleSheet.create({
  root: { flex: 1 },
  room: { ...layout.centred, flex: 1, marginHorizontal: space.l },
  footer: {
    ...layout.column,
    ...layout.row,
    justifyContent: "space-between",
    gap: 0,
    paddingVertical: space.xs,
  },
  era: { ...type.caption, flexShrink: 1 },
});
