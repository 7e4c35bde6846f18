import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../../theme";

export default function Icon({ name, size = 24, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
