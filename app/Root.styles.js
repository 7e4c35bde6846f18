import { Platform, StyleSheet } from "react-native";
import { colors } from "./theme";

export default StyleSheet.create({
  root: {
    flex: 1,
    backgroundColor: colors.ground,
    // A right-to-left system would swap left and right under the overlay's geometry.
    ...Platform.select({ native: { direction: "ltr" } }),
  },
});
