import { StyleSheet } from "react-native";
import { colors, layout, radius, space, TOUCH, type } from "../../theme";

const BAR_HEIGHT = 48;

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: {
    ...layout.row,
    zIndex: 1,
    minHeight: BAR_HEIGHT,
    paddingHorizontal: space.xs,
  },
  side: {
    alignSelf: "flex-start",
    justifyContent: "center",
    width: TOUCH,
    height: BAR_HEIGHT,
  },
  // Keeps a short title in the centre, and gives way to a long one.
  balance: { width: TOUCH, flexShrink: 1000 },
  middle: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: "stretch",
    justifyContent: "center",
  },
  title: {
    ...type.title,
    marginVertical: space.xs,
    textAlign: "center",
  },
  covered: { opacity: 0 },
  noticeBox: {
    ...layout.centred,
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    minHeight: BAR_HEIGHT,
    borderRadius: radius.row,
    backgroundColor: colors.ground,
    pointerEvents: "none",
  },
  notice: { ...type.caption, color: colors.accent, textAlign: "center" },
});
