import { Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import useNotice from "../../hooks/ui/useNotice";
import { TITLE_TEXT_GROWTH } from "../../theme";
import styles from "./Screen.styles";
import HeaderBackButton from "./HeaderBackButton";

/**
 * A screen's safe area and title bar, where `extra` is a second control beside `right`.
 * A notice takes the title's place, so nothing shifts under a finger.
 */
export default function Screen({
  title,
  left = <HeaderBackButton />,
  extra,
  right,
  children,
}) {
  const notice = useNotice();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.bar}>
        <View style={styles.side}>{left}</View>
        {extra && <View style={styles.balance} />}
        <View style={styles.middle}>
          <Text
            role="heading"
            maxFontSizeMultiplier={TITLE_TEXT_GROWTH}
            style={[styles.title, notice && styles.covered]}
          >
            {title}
          </Text>
          {notice && (
            <View style={styles.noticeBox}>
              <Text
                role="alert"
                maxFontSizeMultiplier={TITLE_TEXT_GROWTH}
                style={styles.notice}
              >
                {notice}
              </Text>
            </View>
          )}
        </View>
        {extra && <View style={styles.side}>{extra}</View>}
        <View style={styles.side}>{right}</View>
      </View>
      {children}
    </SafeAreaView>
  );
}
