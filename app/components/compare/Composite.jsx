import { useRef } from "react";
import { PixelRatio, View } from "react-native";
import { explainedError } from "../../utils/errors";
import StoredImage from "../ui/StoredImage";
import styles from "./Composite.styles";

// A picture that has loaded is drawn a frame or two later.
const DRAW_MS = 100;

const inPoints = (box) =>
  Object.fromEntries(
    Object.entries(box).map(([key, value]) => [key, value / PixelRatio.get()]),
  );

/** Lays out the warped `files` of a composite's `layers` out of sight, and hands the view to `onDrawn`. */
export default function Composite({ sheet, layers, files, onDrawn, onError }) {
  const view = useRef(null);
  const loaded = useRef(new Set());

  function onLoad({ source }) {
    if (loaded.current.add(source.url).size === files.length)
      setTimeout(() => onDrawn(view.current), DRAW_MS);
  }

  return (
    <View aria-hidden style={styles.backstage}>
      <View
        ref={view}
        collapsable={false}
        style={[styles.sheet, inPoints(sheet)]}
      >
        {layers.map(({ left, top, size }, at) => (
          <StoredImage
            key={at}
            file={files[at]}
            style={[styles.layer, inPoints({ left, top, ...size })]}
            contentFit="fill"
            cachePolicy="none"
            onLoad={onLoad}
            onError={() =>
              onError(explainedError("A part of it could not be loaded."))
            }
          />
        ))}
      </View>
    </View>
  );
}
