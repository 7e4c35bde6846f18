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
    maxWidth: 560,
    alignSelf: "center",
    borderRadius: radius.thumbnail,
    backgroundColor: colors.raised,
  },
  bar: { ...layout.row, padding: space.s, paddingLeft: space.xl },
  title: { ...type.title, flex: 1 },
  content: { gap: space.m, paddingHorizontal: space.xl },
  reason: type.secondary,
  benefit: { ...layout.row, gap: space.m },
  text: { ...type.body, flex: 1 },
  price: { ...type.secondary, margin: space.s, textAlign: "center" },
  // Pinned to the bottom edge, so that no text above can move them.
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.m,
    paddingHorizontal: space.xl,
    paddingBottom: space.l,
  },
  action: { flexGrow: 1, minWidth: 200 },
});
