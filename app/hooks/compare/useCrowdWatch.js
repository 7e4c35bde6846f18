import { useSharedValue } from "react-native-reanimated";

/**
 * A gesture hears only of fingers that land on its own view. Put `props` on a view around the whole
 * screen: the shared value `isCrowded` then holds from a second finger's landing until all have lifted.
 */
export default function useCrowdWatch() {
  const isCrowded = useSharedValue(false);
  function onTouchEnd({ nativeEvent }) {
    if (nativeEvent.touches.length === 0) isCrowded.set(false);
  }
  return {
    isCrowded,
    props: {
      onTouchStart: ({ nativeEvent }) =>
        isCrowded.set(nativeEvent.touches.length > 1),
      onTouchEnd,
      onTouchCancel: () => isCrowded.set(false),
    },
  };
}
