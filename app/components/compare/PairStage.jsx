import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import useDividerDrag from "../../hooks/compare/useDividerDrag";
import WarpedImage from "../../services/drawing/WarpedImage";
import { layOutStage } from "../../utils/compare/panes";
import { compose } from "../../utils/geometry/matrix";
import Divider from "./Divider";
import styles from "./PairStage.styles";
import Stage from "./Stage";

/** Then and Now, the way that `viewing` from usePairViewing says. */
export default function PairStage({
  pair,
  pictures,
  room,
  viewing,
  isCrowded,
}) {
  const { view, zoom, split, thenOpacity, percent, setPercent } = viewing;
  const panes = layOutStage(pair, room, viewing.arrangement);
  const { width } = panes.then;
  const isSlider = view === "slider";
  const drag = useDividerDrag({
    split,
    zoom,
    width,
    isShown: isSlider,
    onSettle: setPercent,
  });
  const then = useDerivedValue(() => compose(pair.then.matrix, zoom.get()));
  const now = useDerivedValue(() => compose(pair.now.matrix, zoom.get()));
  // The cut slides one way and its content the other, so dragging lays nothing out.
  const cut = useAnimatedStyle(() => ({
    opacity: thenOpacity.get(),
    transform: [{ translateX: isSlider ? (split.get() - 1) * width : 0 }],
  }));
  const steady = useAnimatedStyle(() => ({
    transform: [{ translateX: isSlider ? (1 - split.get()) * width : 0 }],
  }));

  return (
    <Stage {...{ panes, zoom, drag, isCrowded }}>
      <View style={styles.pictures}>
        <View style={styles.now}>
          <WarpedImage picture={pictures.now} matrix={now} size={panes.now} />
        </View>
        <Animated.View style={[styles.then, cut]}>
          <Animated.View style={steady}>
            <WarpedImage
              picture={pictures.then}
              matrix={then}
              size={panes.then}
            />
          </Animated.View>
        </Animated.View>
      </View>
      {isSlider && (
        <Divider
          split={split}
          width={width}
          percent={percent}
          onChange={setPercent}
        />
      )}
    </Stage>
  );
}
