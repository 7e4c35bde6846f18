import { StyleSheet } from "react-native";
import { footer } from "../theme";

export default StyleSheet.create({
  grid: { flexGrow: 1, padding: 10 },
  footer,
});
