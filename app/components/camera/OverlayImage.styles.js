import { StyleSheet } from "react-native";

export default StyleSheet.create({
  origin: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
