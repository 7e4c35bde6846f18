import { View } from "react-native";
import { setRegistrationInUse } from "../../stores/library/matching";
import { withErrorDialog } from "../../stores/messages";
import Button from "../ui/Button";
import Pills from "../ui/Pills";
import styles from "./CompareControls.styles";
import MatchStatus from "./MatchStatus";

const VIEWS = [
  { value: "slider", label: "Slider" },
  { value: "side-by-side", label: "Side by side" },
  { value: "blink", label: "Blink" },
];
const FITS = [
  { value: true, label: "Matched" },
  { value: false, label: "As shot" },
];
const SIDES = { then: "Then", now: "Now" };

export default function CompareControls({
  capture,
  pair,
  match,
  exports,
  view,
  onView,
  onAdjust,
}) {
  const { registration } = capture;
  const chooseFit = (inUse) =>
    withErrorDialog("The choice could not be saved", () =>
      setRegistrationInUse(capture, inUse),
    );

  return (
    <>
      <MatchStatus
        registration={registration}
        overlaps={pair.overlaps}
        match={match}
      />
      {pair.overlaps && (
        <Pills label="View" choices={VIEWS} value={view} onChange={onView} />
      )}
      <View style={styles.row}>
        {registration?.matrix && (
          <Pills
            label="Fit"
            choices={FITS}
            value={registration.inUse}
            onChange={chooseFit}
          />
        )}
        <Button
          icon="locate-outline"
          label="Adjust"
          style={styles.adjust}
          onPress={onAdjust}
        />
      </View>
      <View style={styles.row}>
        {Object.entries(SIDES).map(([side, label]) => (
          <Button
            key={side}
            testID={`share-${side}`}
            icon="share-outline"
            label={label}
            aria-label={`Share ${label}`}
            style={styles.share}
            busy={exports.exporting === side}
            // A match that came between the two would put them out of register.
            disabled={match.isSearching || exports.exporting !== null}
            onPress={() => exports.shareSide(side, pair[side])}
          />
        ))}
      </View>
    </>
  );
}
