import { StyleSheet } from "react-native";
import { layout } from "../../theme";

export default StyleSheet.create({
  room: { ...layout.centred, flex: 1, overflow: "hidden" },
});
