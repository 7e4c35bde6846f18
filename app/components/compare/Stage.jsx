import { useEffect, useRef } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import useStageGesture, {
  zoomInPanes,
} from "../../hooks/compare/useStageGesture";
import { keepTouches, watchWheel } from "../../services/pointer";
import styles from "./Stage.styles";

// One notch of a wheel is about 100 pixels: a third larger.
const ZOOM_PER_PIXEL = 0.003;

/** The surface that Compare's pictures lie on. It takes every touch, and the wheel. */
export default function Stage({ panes, zoom, drag, children }) {
  const view = useRef(null);
  const gesture = useStageGesture(panes, zoom, drag);
  useEffect(
    () =>
      watchWheel(view.current, ({ at, pixels }) => {
        const factor = Math.exp(-pixels * ZOOM_PER_PIXEL);
        zoom.set(zoomInPanes(zoom.get(), { from: at, to: at, factor }, panes));
      }),
    [panes, zoom],
  );
  return (
    <View ref={view}>
      <GestureDetector gesture={gesture}>
        <View
          ref={keepTouches}
          testID="compare-stage"
          collapsable={false}
          style={[styles.stage, panes.size]}
        >
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}
