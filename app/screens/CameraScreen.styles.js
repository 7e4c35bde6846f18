import { StyleSheet } from "react-native";
import { colors, layout } from "../theme";

export default StyleSheet.create({
  // A mouse drag that selected text would end every later drag.
  screen: { flex: 1, backgroundColor: colors.ground, userSelect: "none" },
  wide: { flexDirection: "row", justifyContent: "center" },
  centred: layout.centred,
  rest: { flex: 1 },
});
