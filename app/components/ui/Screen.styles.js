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
  title: {
    ...type.title,
    flex: 1,
    minWidth: 0,
    marginVertical: space.xs,
    textAlign: "center",
  },
  covered: { opacity: 0 },
  noticeBox: {
    ...layout.centred,
    position: "absolute",
    top: 0,
    left: TOUCH + space.xs,
    right: TOUCH + space.xs,
    minHeight: BAR_HEIGHT,
    borderRadius: radius.row,
    backgroundColor: colors.ground,
    pointerEvents: "none",
  },
  notice: { ...type.caption, color: colors.accent, textAlign: "center" },
});
