import { useLayoutEffect } from "react";
import { ScrollView, Text, useWindowDimensions, View } from "react-native";
import useQuestionPlace from "../../hooks/ui/useQuestionPlace";
import { guardLastTap } from "../../stores/lastTap";
import { closeDialog } from "../../stores/messages";
import Button from "./Button";
import styles from "./Dialog.styles";

const CARD_WIDTH = 360;

/** A message, a question (one action) or a menu (more). */
export default function Dialog({ title, message, actions, dismiss }) {
  const { fontScale } = useWindowDimensions();
  const isQuestion = actions.length === 1;
  const { place, isMeasuring, onLayout } = useQuestionPlace(
    isQuestion && actions[0].danger,
  );
  useLayoutEffect(guardLastTap, []);
  return (
    <ScrollView
      testID="dialog"
      style={styles.scrim}
      contentContainerStyle={[
        styles.centre,
        place && { justifyContent: "flex-start", paddingTop: place.top },
      ]}
      onLayout={onLayout.room}
    >
      <View
        style={[
          styles.card,
          { maxWidth: CARD_WIDTH * fontScale },
          isMeasuring && styles.unplaced,
        ]}
        onLayout={onLayout.card}
      >
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        {message && <Text style={styles.message}>{message}</Text>}
        <View
          style={[styles.answers, place?.isSwapped && styles.swapped]}
          onLayout={onLayout.answers}
        >
          {actions.map(({ label, danger, run }) => (
            <Button
              key={label}
              testID={isQuestion ? "confirm" : undefined}
              label={label}
              kind={danger ? "danger" : "plain"}
              disabled={isMeasuring}
              onLayout={onLayout.confirm}
              onPress={() => {
                closeDialog();
                run();
              }}
            />
          ))}
          <Button label={dismiss} onPress={closeDialog} />
        </View>
      </View>
    </ScrollView>
  );
}
