import { StyleSheet } from "react-native";
import { layout, space } from "../../theme";

export default StyleSheet.create({
  // The margin keeps the divider's handle whole, and within reach, at both ends.
  room: {
    ...layout.centred,
    flex: 1,
    marginHorizontal: space.l,
    marginBottom: space.xs,
  },
});
