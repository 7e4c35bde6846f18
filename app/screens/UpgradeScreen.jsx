import { useEffect } from "react";
import { ScrollView, Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Button from "../components/ui/Button";
import Icon from "../components/ui/Icon";
import RestoreButton from "../components/pro/RestoreButton";
import HeaderBackButton from "../components/ui/HeaderBackButton";
import useAsyncValue from "../hooks/useAsyncValue";
import usePurchase from "../hooks/usePurchase";
import { fetchProduct, useIsPro } from "../stores/entitlement";
import { colors } from "../theme";
import { FREE_PROJECT_LIMIT } from "../utils/library/projectRules";
import styles from "./UpgradeScreen.styles";

const BENEFITS = {
  "albums-outline": `Unlimited projects, not just ${FREE_PROJECT_LIMIT}`,
  "videocam-outline": "Video recording",
  "ban-outline": "No ads",
};

function priceLine({ value, error }) {
  if (error) return `The price could not be fetched. ${error.title}.`;
  return value ? `${value.price}, paid once` : "Fetching the price…";
}

export default function UpgradeScreen({ navigation }) {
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
          <Text role="heading" style={styles.title}>
            Upgrade to Pro
          </Text>
          <HeaderBackButton icon="close" label="Close" />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          {Object.entries(BENEFITS).map(([icon, text]) => (
            <View key={icon} style={styles.benefit}>
              <Icon name={icon} color={colors.accent} />
              <Text style={styles.text}>{text}</Text>
            </View>
          ))}
          <Text style={styles.price}>{priceLine(product)}</Text>
          <Button
            testID="buy"
            kind="primary"
            label="Buy"
            busy={purchase.running === "buy"}
            onPress={purchase.buy}
          />
          <RestoreButton purchase={purchase} />
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}
