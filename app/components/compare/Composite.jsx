import { useRef } from "react";
import { View } from "react-native";
import { explainedError } from "../../utils/errors";
import StoredImage from "../ui/StoredImage";
import styles from "./Composite.styles";

// A picture that has loaded is drawn a frame or two later.
const DRAW_MS = 100;
// Of the picture's width.
const LINE = 0.003;

/**
 * Lays out the warped `files` of Then and Now out of sight, and hands the view to
 * `onDrawn`. Then shows from the left up to `split`.
 */
export default function Composite({ files, panes, split, onDrawn, onError }) {
  const view = useRef(null);
  const loaded = useRef(new Set());
  const cut = split * panes.then.width;
  const line = LINE * panes.size.width;

  function onLoad({ source }) {
    if (loaded.current.add(source.url).size === files.length)
      setTimeout(() => onDrawn(view.current), DRAW_MS);
  }

  const picture = {
    contentFit: "fill",
    cachePolicy: "none",
    onLoad,
    onError: () => onError(explainedError("A part of it could not be loaded.")),
  };

  return (
    <View aria-hidden style={styles.backstage}>
      <View ref={view} collapsable={false} style={[styles.sheet, panes.size]}>
        <StoredImage
          file={files[1]}
          style={[styles.placed, panes.now]}
          {...picture}
        />
        <View style={[styles.placed, { width: cut }]}>
          <StoredImage
            file={files[0]}
            style={[styles.placed, panes.then]}
            {...picture}
          />
        </View>
        {split > 0 && split < 1 && (
          <View style={[styles.line, { left: cut - line / 2, width: line }]} />
        )}
      </View>
    </View>
  );
}
