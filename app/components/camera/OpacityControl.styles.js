import { StyleSheet } from "react-native";
import { colors, layout, radius, space, TOUCH, type } from "../../theme";

const heading = { ...layout.row, justifyContent: "center", gap: space.xs };

export default StyleSheet.create({
  well: { borderRadius: radius.row, backgroundColor: colors.row },
  betweenSteps: { marginHorizontal: TOUCH },
  heading: { ...heading, height: TOUCH },
  // It reaches into the ruler's empty margin.
  lowHeading: { ...heading, height: 22, marginTop: 2, marginBottom: -12 },
  name: { ...type.caption, fontSize: 12 },
  value: { ...type.number, fontSize: 15, color: colors.accent },
  less: { position: "absolute", top: 0, left: 0 },
  more: { position: "absolute", top: 0, right: 0 },
  lowered: { top: 12 },
});
