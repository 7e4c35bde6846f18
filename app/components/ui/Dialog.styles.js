import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../../theme";

export default StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { ...layout.centred, flexGrow: 1, padding: space.l },
  card: {
    width: "100%",
    gap: space.m,
    padding: space.xl,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.raised,
  },
  answers: { gap: space.m },
  swapped: { flexDirection: "column-reverse" },
  unplaced: { opacity: 0, pointerEvents: "none" },
  title: { ...type.title, textAlign: "center" },
  message: { ...type.secondary, textAlign: "center" },
});
