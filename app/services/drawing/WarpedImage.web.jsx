import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import {
  areaScaleAt,
  CENTRE,
  compose,
  invert,
  scaling,
} from "../../utils/geometry/matrix";
import { retainFileUri } from "../storage/files";

const FILL = { width: "100%", height: "100%" };

/** The browser itself decodes in the background, in the screen's colours and at the size shown. */
export function retainPicture(file, onPicture, onError) {
  const image = new Image();
  image.onload = () => onPicture(image);
  image.onerror = () => onError(new Error("The picture could not be decoded."));
  const release = retainFileUri(file, (uri) => (image.src = uri), onError);
  return () => {
    image.onload = image.onerror = null;
    release();
  };
}

/**
 * A layer in perspective is drawn at its laid-out size and then stretched, so the
 * box grows with the zoom, in steps, to stay sharp.
 */
function placed(matrix, natural, view) {
  "worklet";
  const shownArea =
    (view.width * view.height) / Math.abs(areaScaleAt(invert(matrix), CENTRE));
  const scale = Math.sqrt(shownArea / (natural.width * natural.height));
  const step = Math.min(1, 2 ** Math.ceil(Math.log2(scale)));
  const width = Math.max(1, Math.floor(natural.width * step));
  const height = Math.max(1, Math.floor(natural.height * step));
  const m = compose(
    scaling(1 / width, 1 / height),
    matrix,
    scaling(view.width, view.height),
  );
  return {
    width,
    height,
    transform: `matrix3d(${m[0]},${m[3]},0,${m[6]},${m[1]},${m[4]},0,${m[7]},0,0,1,0,${m[2]},${m[5]},0,${m[8]})`,
  };
}

export default function WarpedImage({ picture, matrix, size }) {
  const { width, height } = size;
  const natural = { width: picture.width, height: picture.height };
  const style = useAnimatedStyle(() => placed(matrix.get(), natural, size));
  return (
    <View style={{ width, height, overflow: "hidden" }}>
      <Animated.View style={[{ transformOrigin: "0 0" }, style]}>
        <img alt="" src={picture.src} style={FILL} />
      </Animated.View>
    </View>
  );
}
