import { PixelRatio } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import {
  fittedSize,
  overlayTransform,
  shortSide,
} from "../../utils/geometry/alignment";
import { glideStep } from "../../utils/geometry/snap";
import styles from "./OverlayImage.styles";
import StoredImage from "../ui/StoredImage";

const wholePixels = (length) =>
  PixelRatio.roundToNearestPixel(Math.max(1, Math.round(length)));

/**
 * The old photo placed in a frame, for the Camera, Compare and the export alike.
 * `liveAlignment` (an alignment) and `opacity` are shared values, so moving it renders nothing.
 */
export default function OverlayImage({
  overlay,
  file = overlay.uri,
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
  const placed = useAnimatedStyle(() => {
    const shown = glide
      ? glideStep(glide.from.get(), liveAlignment.get(), glide.progress.get())
      : liveAlignment.get();
    return { transform: overlayTransform(shown, frame, overlay, box) };
  });
  const faded = useAnimatedStyle(() => ({
    opacity: opacity ? opacity.get() : 1,
  }));
  return (
    <Animated.View testID="overlay" style={[styles.origin, box, placed, faded]}>
      {/* Decoded in full, so that it stays sharp when enlarged. */}
      <StoredImage
        file={file}
        contentFit="fill"
        allowDownscaling={false}
        style={box}
        {...events}
      />
    </Animated.View>
  );
}
