import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH, type } from "../../theme";

export default StyleSheet.create({
  cell: { alignSelf: "flex-start", padding: 6, marginBottom: space.xs },
  cover: {
    borderRadius: radius.thumbnail,
    backgroundColor: colors.raised,
  },
  name: {
    ...type.strong,
    marginTop: space.s,
    marginBottom: 2,
    marginHorizontal: space.xs,
  },
  facts: {
    ...type.caption,
    marginLeft: space.xs,
    marginRight: TOUCH - space.s,
  },
  missing: { ...type.warning, marginLeft: space.xs },
  options: { position: "absolute", right: 0, bottom: 0 },
});
