import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import WarpedImage from "../../services/drawing/WarpedImage";
import { compose, invert } from "../../utils/geometry/matrix";
import styles from "./Blend.styles";

/** The shot, as pinned, half over the old photo. The shared value `placement` puts the old photo in the view. */
export default function Blend({ pictures, pinned, placement, size }) {
  const now = useDerivedValue(() =>
    compose(invert(pinned.get().matrix), placement.get()),
  );
  return (
    <View style={styles.blend}>
      <WarpedImage picture={pictures.then} matrix={placement} size={size} />
      <View style={styles.half}>
        <WarpedImage picture={pictures.now} matrix={now} size={size} />
      </View>
    </View>
  );
}
