// The local stand-in for an ad service. A real one keeps these two calls:
//   load()     → an ad, or a rejection
//   render(ad) → its banner
import { Text, View } from "react-native";
import styles from "./AdSlot.styles";

let failing = false;

export default {
  async load() {
    if (failing) throw new Error("No ad is available.");
    return { text: "Advertisement" };
  },
  render: (ad) => (
    <View style={styles.banner}>
      <Text style={styles.text}>{ad.text}</Text>
    </View>
  ),
};

export function setLocalAdsFailing(next) {
  failing = next;
}
