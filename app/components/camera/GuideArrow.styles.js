import { StyleSheet } from "react-native";
import { layout, space } from "../../theme";

export default StyleSheet.create({
  layer: {
    ...layout.fill,
    alignItems: "center",
    justifyContent: "flex-end",
    padding: space.s,
    pointerEvents: "none",
  },
});
