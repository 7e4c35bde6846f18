import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import WarpedImage from "../../services/drawing/WarpedImage";
import { colors } from "../../theme";
import { compose, scaling, transformPoint } from "../../utils/geometry/matrix";
import styles from "./MarkedPhoto.styles";

const AnimatedPath = Animated.createAnimatedComponent(Path);
// Light enough that the print's edge can still be seen under it.
const SHADE = 0.5;

function edgeOf(corners, placement, { width, height }) {
  "worklet";
  const toView = compose(placement, scaling(width, height));
  const points = corners.map((corner) => {
    const { x, y } = transformPoint(toView, corner);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join("L")}Z`;
}

/** The old photo with the trim's edge, shaded outside it. `corners` and `placement` are shared values. */
export default function MarkedPhoto({ picture, corners, placement, size }) {
  const all = `M0 0H${size.width}V${size.height}H0Z`;
  const edge = useAnimatedProps(() => ({
    d: edgeOf(corners.get(), placement.get(), size),
  }));
  const outside = useAnimatedProps(() => ({
    d: all + edgeOf(corners.get(), placement.get(), size),
  }));
  return (
    <View style={styles.layer}>
      <WarpedImage picture={picture} matrix={placement} size={size} />
      <Svg {...size} style={styles.layer}>
        <AnimatedPath
          animatedProps={outside}
          fill={colors.ground}
          fillOpacity={SHADE}
          fillRule="evenodd"
        />
        <AnimatedPath animatedProps={edge} fill="none" stroke={colors.accent} />
      </Svg>
    </View>
  );
}
