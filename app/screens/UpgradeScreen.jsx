import { useEffect } from "react";
import { ScrollView, Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Button from "../components/ui/Button";
import Icon from "../components/ui/Icon";
import RestoreButton from "../components/pro/RestoreButton";
import StoreMessage from "../components/pro/StoreMessage";
import HeaderBackButton from "../components/ui/HeaderBackButton";
import useAsyncValue from "../hooks/useAsyncValue";
import usePurchase from "../hooks/usePurchase";
import { useIsPro } from "../stores/entitlement";
import { fetchProduct } from "../stores/purchases";
import { colors, TITLE_TEXT_GROWTH } from "../theme";
import { FREE_PROJECT_LIMIT } from "../utils/library/projectRules";
import styles from "./UpgradeScreen.styles";

const REASONS = {
  projects: `The free version holds ${FREE_PROJECT_LIMIT} projects. Another one needs Pro.`,
  video: "The free version takes photos only. Video needs Pro.",
  none: "You have the free version. Pro adds:",
};

const BENEFITS = {
  "albums-outline": "Unlimited projects",
  "videocam-outline": "Video recording",
  "ban-outline": "No ads",
};

function priceLine({ value, error }) {
  if (error) return "The store gave no price";
  return value ? `${value.price}, paid once` : "Fetching the price…";
}

export default function UpgradeScreen({ navigation, route }) {
  const product = useAsyncValue(fetchProduct);
  const purchase = usePurchase();
  const isPro = useIsPro();
  useEffect(() => {
    if (isPro) navigation.goBack();
  }, [isPro, navigation]);

  return (
    <SafeAreaView style={styles.screen}>
      <View testID="upgrade-sheet" style={styles.sheet}>
        <View style={styles.bar}>
          <Text
            role="heading"
            maxFontSizeMultiplier={TITLE_TEXT_GROWTH}
            style={styles.title}
          >
            Upgrade to Pro
          </Text>
          <HeaderBackButton icon="close" label="Close" />
        </View>
        {/* A new message starts the text from its top. */}
        <ScrollView
          key={purchase.message}
          contentContainerStyle={styles.content}
        >
          {purchase.message ? (
            <StoreMessage text={purchase.message} />
          ) : (
            <Text style={styles.reason}>
              {REASONS[route.params?.reason ?? "none"]}
            </Text>
          )}
          {Object.entries(BENEFITS).map(([icon, text]) => (
            <View key={icon} style={styles.benefit}>
              <Icon name={icon} color={colors.accent} />
              <Text style={styles.text}>{text}</Text>
            </View>
          ))}
        </ScrollView>
        <Text style={styles.price}>{priceLine(product)}</Text>
        <View style={styles.actions}>
          <Button
            testID="buy"
            kind="primary"
            label="Buy"
            busy={purchase.running === "buy"}
            style={styles.action}
            onPress={purchase.buy}
          />
          <RestoreButton purchase={purchase} style={styles.action} />
        </View>
      </View>
    </SafeAreaView>
  );
}
