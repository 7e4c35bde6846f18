import { View } from "react-native";
import { withHaptic } from "../../services/haptics";
import { setRegistrationInUse } from "../../stores/library/matching";
import { withErrorDialog } from "../../stores/messages";
import Pills from "../ui/Pills";
import styles from "./CompareControls.styles";
import MatchStatus from "./MatchStatus";
import QuietButton from "./QuietButton";

const VIEWS = [
  { value: "slider", label: "Slider" },
  { value: "side-by-side", label: "Side by side" },
  { value: "blink", label: "Blink" },
];
const FITS = [
  { inUse: true, label: "Matched" },
  { inUse: false, label: "As shot" },
];

export default function CompareControls({
  capture,
  pair,
  match,
  isMissing,
  viewing,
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
        {...{ registration, isMissing, match }}
        overlaps={pair.overlaps}
      />
      {pair.overlaps && (
        <Pills
          label="View"
          choices={VIEWS}
          value={viewing.view}
          onChange={viewing.setView}
        />
      )}
      <View style={styles.fitting}>
        {registration?.matrix && (
          <View role="radiogroup" aria-label="Fit" style={styles.fits}>
            {FITS.map(({ inUse, label }) => (
              <QuietButton
                key={label}
                label={label}
                isChosen={inUse === registration.inUse}
                onPress={withHaptic(() => chooseFit(inUse))}
              />
            ))}
          </View>
        )}
        <QuietButton
          icon="locate-outline"
          label="Adjust"
          disabled={isMissing}
          onPress={onAdjust}
        />
      </View>
    </>
  );
}
