import { StyleSheet } from "react-native";
import { colors, layout, radius } from "../../theme";

export default StyleSheet.create({
  box: {
    ...layout.centred,
    overflow: "hidden",
    backgroundColor: colors.raised,
  },
  picture: layout.fill,
  play: {
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});
