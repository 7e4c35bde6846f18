import { useRef } from "react";
import { PixelRatio, View } from "react-native";
import { shareFile } from "../../services/sharing/share";
import { withPictureOf } from "../../services/images/viewShot";
import { withErrorDialog, showError } from "../../stores/messages";
import { comparisonPane } from "../../utils/geometry/layout";
import { sleep } from "../../utils/timeout";
import styles from "./CompareExport.styles";
import Comparison from "./Comparison";

const EXPORT_PIXELS = 2560;
const FAILURE = "The comparison could not be shared";
// A picture that has loaded is drawn a frame or two later.
const DRAW_MS = 100;

/** Lays the comparison out at full size out of sight, shares a picture of it, then calls `onDone`. */
export default function CompareExport({
  capture,
  sideBySide,
  split,
  fileName,
  onDone,
}) {
  const view = useRef(null);
  const loaded = useRef(new Set());
  const side = EXPORT_PIXELS / PixelRatio.get();
  const pane = comparisonPane(
    capture,
    { width: side, height: side },
    sideBySide,
  );

  async function onLoad({ source }) {
    if (
      loaded.current.has(source.url) ||
      loaded.current.add(source.url).size !== 2
    )
      return;
    await sleep(DRAW_MS);
    if (view.current)
      await withErrorDialog(FAILURE, () =>
        withPictureOf(view.current, (picture) => shareFile(picture, fileName)),
      );
    onDone();
  }

  function onError() {
    showError(new Error("One of its pictures could not be loaded."), FAILURE);
    onDone();
  }

  return (
    <View aria-hidden style={styles.backstage}>
      <View ref={view} collapsable={false} style={styles.sheet}>
        <Comparison
          capture={capture}
          pane={pane}
          sideBySide={sideBySide}
          split={split}
          onLoad={onLoad}
          onError={onError}
        />
      </View>
    </View>
  );
}
