import { colors, layout } from "../../theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** With `on` true or false it is a toggle, amber when on. */
export default function IconButton({ icon, size, color, on, style, ...props }) {
  const toggle =
    on === undefined ? null : { role: "switch", "aria-checked": on };
  return (
    <Touchable style={[layout.centred, style]} {...toggle} {...props}>
      <Icon name={icon} size={size} color={on ? colors.accent : color} />
    </Touchable>
  );
}
