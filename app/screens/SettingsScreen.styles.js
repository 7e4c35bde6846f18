import { StyleSheet } from "react-native";
import { layout, space, type } from "../theme";

export default StyleSheet.create({
  content: layout.column,
  panel: {
    ...layout.panel,
    ...layout.row,
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: space.xs,
    columnGap: space.m,
  },
  label: type.strong,
  section: { ...type.strong, marginTop: space.m },
  note: type.secondary,
});
