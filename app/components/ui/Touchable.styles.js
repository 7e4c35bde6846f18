import { StyleSheet } from "react-native";
import { TOUCH } from "../../theme";

export default StyleSheet.create({
  base: { minWidth: TOUCH, minHeight: TOUCH, userSelect: "none" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
