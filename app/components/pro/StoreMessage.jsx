import { Text } from "react-native";
import styles from "./StoreMessage.styles";

export default function StoreMessage({ text }) {
  return (
    <Text role="alert" style={styles.text}>
      {text}
    </Text>
  );
}
