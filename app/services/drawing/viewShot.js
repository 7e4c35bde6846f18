import { captureRef, releaseCapture } from "react-native-view-shot";
import { JPEG_QUALITY } from "../../utils/geometry/framing";

/** Lends `consume` a JPEG of the view, at the view's own size in pixels. */
export async function withPictureOf(view, consume) {
  // On iOS only renderInContext draws a view that is larger than the screen.
  const place = await captureRef(view, {
    format: "jpg",
    quality: JPEG_QUALITY,
    useRenderInContext: true,
  });
  try {
    await consume({ uri: place.startsWith("/") ? `file://${place}` : place });
  } finally {
    releaseCapture(place);
  }
}
