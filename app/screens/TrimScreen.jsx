import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { ScrollView, Text, useWindowDimensions, View } from "react-native";
import TrimRoom from "../components/trim/TrimRoom";
import Button from "../components/ui/Button";
import Screen from "../components/ui/Screen";
import useTrimCorners from "../hooks/trim/useTrimCorners";
import useExclusiveTask from "../hooks/useExclusiveTask";
import { showDialog, withErrorDialog } from "../stores/messages";
import { useTrimRequest } from "../stores/trimRequest";
import { TITLE_TEXT_GROWTH } from "../theme";
import { orientationOf } from "../utils/geometry/alignment";
import styles from "./TrimScreen.styles";

export default function TrimScreen({ navigation }) {
  const [{ photo, trim, save }] = useState(useTrimRequest.getState().request);
  useEffect(() => () => useTrimRequest.setState({ request: null }), []);
  const isWide = orientationOf(useWindowDimensions()) === "landscape";
  const editing = useTrimCorners(photo, trim);
  const [saving, start] = useExclusiveTask();
  const isSaved = useRef(false);

  usePreventRemove(editing.isChanged, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSaved.current) leave();
    else if (!saving)
      showDialog({
        title: "Discard this trim?",
        actions: [{ label: "Discard", danger: true, run: leave }],
        dismiss: "Keep trimming",
      });
  });

  const finish = () =>
    isSaved.current ||
    start("save", () =>
      withErrorDialog("The trim could not be saved", async () => {
        const next = editing.finish();
        if (next !== trim) await save(next);
        isSaved.current = true;
        navigation.goBack();
      }),
    );

  return (
    <Screen title="Trim">
      <View style={[styles.body, isWide && styles.wide]}>
        <TrimRoom photo={photo} editing={editing} disabled={saving !== null} />
        <ScrollView
          style={isWide ? styles.beside : styles.below}
          contentContainerStyle={styles.controls}
          alwaysBounceVertical={false}
        >
          <Text maxFontSizeMultiplier={TITLE_TEXT_GROWTH} style={styles.hint}>
            Drag a ring to each corner of the picture.
          </Text>
          <View style={styles.row}>
            <Button
              label="Turn"
              icon="refresh-outline"
              repeatable
              disabled={saving !== null}
              style={styles.button}
              onPress={editing.turn}
            />
            <Button
              label="Reset"
              disabled={saving !== null || editing.isWhole}
              style={styles.button}
              onPress={editing.reset}
            />
            <Button
              testID="trim-done"
              kind="primary"
              label="Done"
              busy={saving !== null}
              style={styles.button}
              onPress={finish}
            />
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}
