import { StyleSheet } from "react-native";
import { layout, space, type } from "../../theme";

export default StyleSheet.create({
  box: { ...layout.centred, flexGrow: 1, gap: space.s, padding: space.l },
  title: { ...type.title, textAlign: "center" },
  text: {
    ...type.secondary,
    maxWidth: 340,
    marginBottom: space.xs,
    textAlign: "center",
  },
});
