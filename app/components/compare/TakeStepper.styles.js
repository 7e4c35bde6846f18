import { StyleSheet } from "react-native";
import { colors, layout, radius, type } from "../../theme";

export default StyleSheet.create({
  stepper: {
    ...layout.row,
    flexGrow: 1,
    minHeight: 48,
    borderRadius: radius.pill,
    backgroundColor: colors.row,
  },
  // Room for two figures, so that the steps stay under the finger.
  number: {
    ...type.number,
    flexGrow: 1,
    minWidth: 64,
    fontSize: 15,
    textAlign: "center",
  },
});
