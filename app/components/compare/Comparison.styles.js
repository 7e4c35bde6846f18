import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  root: { flex: 1 },
  across: { flexDirection: "row" },
  below: { flexGrow: 0, maxHeight: "55%" },
  beside: { flexGrow: 0, width: 280 },
  controls: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 420,
    paddingHorizontal: space.m,
    paddingBottom: space.s,
  },
});
