import { useEffect, useRef } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import useStageGesture, {
  zoomInPanes,
} from "../../hooks/compare/useStageGesture";
import { keepTouches, watchWheel } from "../../services/pointer";
import { onStage } from "../../utils/compare/panes";
import styles from "./Stage.styles";

// One notch of a wheel is about 100 pixels: a third larger.
const ZOOM_PER_PIXEL = 0.003;

/** The stage that Compare's pictures lie on. It takes every touch in the room around it, and the wheel. */
export default function Stage({ panes, zoom, drag, isCrowded, children }) {
  const view = useRef(null);
  const gesture = useStageGesture({ panes, zoom, drag, isCrowded });
  useEffect(
    () =>
      watchWheel(view.current, ({ at, pixels }) => {
        const factor = Math.exp(-pixels * ZOOM_PER_PIXEL);
        const spot = onStage(panes, at);
        zoom.set(
          zoomInPanes(zoom.get(), { from: spot, to: spot, factor }, panes),
        );
      }),
    [panes, zoom],
  );
  return (
    <View ref={view} style={styles.room}>
      <GestureDetector gesture={gesture}>
        <View ref={keepTouches} collapsable={false} style={styles.room}>
          <View
            testID="compare-stage"
            style={[styles.stage, panes.place, panes.size]}
          >
            {children}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
