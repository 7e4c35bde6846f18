import { ScrollView, Text, View } from "react-native";
import Button from "../components/ui/Button";
import Pills from "../components/ui/Pills";
import RestoreButton from "../components/pro/RestoreButton";
import StoreMessage from "../components/pro/StoreMessage";
import Screen from "../components/ui/Screen";
import ToggleRow from "../components/ui/ToggleRow";
import usePurchase from "../hooks/usePurchase";
import { ensureGalleryPermission } from "../services/sharing/gallery";
import { useIsPro } from "../stores/entitlement";
import { withErrorDialog } from "../stores/messages";
import { saveSettings, useSettings } from "../stores/settings";
import { GRIDS } from "../utils/geometry/alignment";
import { UserError } from "../utils/errors";
import styles from "./SettingsScreen.styles";

const GRID_CHOICES = GRIDS.map((grid) => ({
  value: grid,
  label: grid[0].toUpperCase() + grid.slice(1),
}));

const PRIVACY =
  "The app has no accounts, and collects and sends nothing. Projects, photos and positions stay on this device " +
  "unless you share them, export them or copy them to the gallery. A shared photo carries its position if one " +
  "was embedded, and an exported project carries all of its positions. " +
  "On an iPhone or iPad, your own device backup holds them too.";

const change = (changes) =>
  withErrorDialog("The setting could not be saved", async () => {
    if (changes.saveToGallery && !(await ensureGalleryPermission()))
      throw new UserError(
        "Gallery access is denied",
        "Allow this app to add photos in the system's settings. Your shots are still kept in the app.",
      );
    await saveSettings(changes);
  });

export default function SettingsScreen({ navigation }) {
  const { defaultGrid, embedLocation, saveToGallery } = useSettings();
  const purchase = usePurchase();
  const isPro = useIsPro();
  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.panel}>
          <Text style={styles.label}>Default grid, for new projects</Text>
          <Pills
            wraps
            label="Default grid"
            choices={GRID_CHOICES}
            value={defaultGrid}
            onChange={(grid) => change({ defaultGrid: grid })}
          />
        </View>
        <ToggleRow
          label="Embed location"
          detail="Writes where you stood into each photo."
          on={embedLocation}
          onChange={(on) => change({ embedLocation: on })}
        />
        <ToggleRow
          label="Save copies to the gallery"
          detail="The app always keeps its own copy."
          on={saveToGallery}
          onChange={(on) => change({ saveToGallery: on })}
        />
        <Text role="heading" style={styles.section}>
          {isPro ? "Pro version" : "Free version"}
        </Text>
        <RestoreButton purchase={purchase} />
        {purchase.message && <StoreMessage text={purchase.message} />}
        {!isPro && (
          <Button
            kind="primary"
            label="Upgrade to Pro"
            onPress={() => navigation.navigate("Upgrade")}
          />
        )}
        <Text role="heading" style={styles.section}>
          Privacy
        </Text>
        <Text style={styles.note}>{PRIVACY}</Text>
      </ScrollView>
    </Screen>
  );
}
