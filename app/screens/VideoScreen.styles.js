import { StyleSheet } from "react-native";

export default StyleSheet.create({
  video: { flex: 1, width: "100%", minHeight: 0 },
});
