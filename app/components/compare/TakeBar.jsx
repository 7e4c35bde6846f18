import { useState } from "react";
import { View } from "react-native";
import { compositeOf } from "../../utils/compare/composite";
import Button from "../ui/Button";
import ExportChoice from "./ExportChoice";
import styles from "./TakeBar.styles";
import TakeStepper from "./TakeStepper";

const SIDES = {
  then: { title: "Old photo", note: "1 of a pair" },
  now: { title: "Your shot", note: "2 of a pair" },
};

/** Which take is shown, and the way to export it. The choices stay open, since a pair takes two. */
export default function TakeBar({
  takes,
  pair,
  viewing,
  exports,
  isMissing,
  isSearching,
}) {
  const [isOpen, setOpen] = useState(false);
  const isBlocked = isMissing || exports.exporting !== null;

  // A picture cannot blink, so Blink is exported side by side.
  function shareView() {
    const isSlider = viewing.view === "slider";
    exports.shareComposite(
      isSlider ? "slider" : "side-by-side",
      compositeOf(pair, {
        zoom: viewing.zoom.get(),
        arrangement: isSlider ? "overlaid" : viewing.apart,
        split: viewing.split.get(),
      }),
    );
  }

  return (
    <>
      {isOpen && (
        <View style={styles.choices}>
          <ExportChoice
            testID="compare-share"
            title={viewing.view === "blink" ? "Both" : "This view"}
            note={viewing.view === "blink" ? "side by side" : "one picture"}
            isBusy={exports.exporting === "view"}
            disabled={isBlocked}
            onPress={shareView}
          />
          {Object.entries(SIDES).map(([side, words]) => (
            <ExportChoice
              key={side}
              testID={`share-${side}`}
              {...words}
              isBusy={exports.exporting === side}
              // A match that came between the two would put them out of register.
              disabled={isBlocked || isSearching}
              onPress={() => exports.shareSide(pair, side)}
            />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <TakeStepper takes={takes} />
        <Button
          testID={isOpen ? undefined : "compare-pair"}
          kind={isOpen ? "plain" : "primary"}
          label={isOpen ? "Close" : "Export"}
          aria-expanded={isOpen}
          disabled={isMissing && !isOpen}
          style={styles.export}
          onPress={() => setOpen(!isOpen)}
        />
      </View>
    </>
  );
}
