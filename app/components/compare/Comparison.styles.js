import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  root: { flex: 1 },
  across: { flexDirection: "row" },
  below: { maxHeight: "55%" },
  beside: { width: 280 },
  scroller: { flexGrow: 1, flexShrink: 1 },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 420,
    paddingHorizontal: space.m,
  },
  controls: { flexGrow: 1, justifyContent: "center" },
  // Outside the scroller, so that it lies under the same finger for every take.
  foot: { paddingBottom: space.s },
});
