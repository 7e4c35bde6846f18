import { StyleSheet } from "react-native";
import { colors, layout } from "../theme";

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  wide: { flexDirection: "row", justifyContent: "center" },
  finder: layout.centred,
});
