import { Text, View } from "react-native";
import { colors } from "../../theme";
import styles from "./EmptyState.styles";
import Icon from "./Icon";

/** An empty or failed state: what it is, and what to do next. */
export default function EmptyState({ icon, title, text, children }) {
  return (
    <View style={styles.box}>
      {icon && <Icon name={icon} size={40} color={colors.accent} />}
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <Text style={styles.text}>{text}</Text>
      {children}
    </View>
  );
}
