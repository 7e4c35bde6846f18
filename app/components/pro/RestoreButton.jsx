import { Text } from "react-native";
import Button from "../ui/Button";
import styles from "./RestoreButton.styles";

/** Restore, and under it the store's last word on any purchase. */
export default function RestoreButton({ purchase }) {
  return (
    <>
      <Button
        testID="restore"
        label="Restore purchase"
        busy={purchase.running === "restore"}
        onPress={purchase.restore}
      />
      {purchase.line && (
        <Text role="alert" style={styles.line}>
          {purchase.line}
        </Text>
      )}
    </>
  );
}
