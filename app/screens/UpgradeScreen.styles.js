import { StyleSheet } from "react-native";
import { colors, layout, radius, space, type } from "../theme";

export default StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "flex-end",
    backgroundColor: colors.ground,
  },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    borderRadius: radius.thumbnail,
    backgroundColor: colors.raised,
  },
  bar: { ...layout.row, padding: space.s, paddingLeft: space.xl },
  title: { ...type.title, flex: 1 },
  content: { gap: space.m, padding: space.xl, paddingTop: 0 },
  benefit: { ...layout.row, gap: space.m },
  text: { ...type.body, flex: 1 },
  price: { ...type.secondary, textAlign: "center" },
});
