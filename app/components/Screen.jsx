import { useIsFocused } from "@react-navigation/native";
import { Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useMessages } from "../stores/messages";
import styles from "./Screen.styles";
import WayBack from "./WayBack";

/** The frame of every screen but the Camera: safe area, title bar and notices. */
export default function Screen({ title, left = <WayBack />, right, children }) {
  const isFocused = useIsFocused();
  const notice = useMessages((messages) =>
    isFocused ? messages.notice : null,
  );
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.bar}>
        <View style={styles.side}>{left}</View>
        <Text role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <View style={styles.side}>{right}</View>
      </View>
      {notice && (
        <Text role="alert" style={styles.notice}>
          {notice}
        </Text>
      )}
      {children}
    </SafeAreaView>
  );
}
