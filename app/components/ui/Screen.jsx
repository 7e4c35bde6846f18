import { Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import useNotice from "../../hooks/ui/useNotice";
import styles from "./Screen.styles";
import HeaderBackButton from "./HeaderBackButton";

/** A screen's safe area and title bar. A notice takes the title's place, so nothing shifts under a finger. */
export default function Screen({
  title,
  left = <HeaderBackButton />,
  right,
  children,
}) {
  const notice = useNotice();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.bar}>
        <View style={styles.side}>{left}</View>
        <Text
          role={notice ? "alert" : "heading"}
          numberOfLines={notice ? 3 : 1}
          style={[styles.title, notice && styles.notice]}
        >
          {notice ?? title}
        </Text>
        <View style={styles.side}>{right}</View>
      </View>
      {children}
    </SafeAreaView>
  );
}
