import { Text } from "react-native";
import { colors } from "../../theme";
import Icon from "../ui/Icon";

const ICON_SIZE = 14;

/** How well the old photo fits, from `verdictWords`. The icon stands in the line, where room is scarce. */
export default function Verdict({
  as: Words = Text,
  icon,
  words,
  isGood,
  style,
  ...props
}) {
  const color = isGood ? colors.text : colors.accent;
  return (
    <Words aria-label={words} style={[style, { color }]} {...props}>
      <Icon name={icon} size={ICON_SIZE} color={color} /> {words}
    </Words>
  );
}
