import { PixelRatio } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import {
  fittedSize,
  overlayTransform,
  shortSide,
} from "../../utils/geometry/alignment";
import { glideStep } from "../../utils/geometry/snap";
import { isOutline } from "../../utils/library/paths";
import OutlineSheet from "./OutlineSheet";
import styles from "./OverlayImage.styles";
import StoredImage from "../ui/StoredImage";

const wholePixels = (length) =>
  PixelRatio.roundToNearestPixel(Math.max(1, Math.round(length)));

/**
 * The old photo, or its outline (`file`), placed in the frame. `liveAlignment`,
 * `glide` and `opacity` are shared values, so moving it renders nothing.
 */
export default function OverlayImage({
  overlay,
  file,
  frame,
  liveAlignment,
  glide,
  opacity,
  ...events
}) {
  const fitted = fittedSize(overlay);
  const box = {
    width: wholePixels(fitted.width * shortSide(frame)),
    height: wholePixels(fitted.height * shortSide(frame)),
  };
  const { from, progress } = glide;
  const placed = useAnimatedStyle(() => {
    const shown = glideStep(from.get(), liveAlignment.get(), progress.get());
    return { transform: overlayTransform(shown, frame, overlay, box) };
  });
  const faded = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // Decoded in full, so that it stays sharp when enlarged.
  const image = (
    <StoredImage
      file={file}
      contentFit="fill"
      allowDownscaling={false}
      style={box}
      {...events}
    />
  );
  return (
    <Animated.View testID="overlay" style={[styles.origin, box, placed, faded]}>
      {isOutline(file) ? (
        <OutlineSheet box={box} liveAlignment={liveAlignment}>
          {image}
        </OutlineSheet>
      ) : (
        image
      )}
    </Animated.View>
  );
}
