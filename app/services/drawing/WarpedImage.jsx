// A picture on screen under a perspective transform, which Android's views cannot do.
import {
  Canvas,
  FilterMode,
  ImageShader,
  MipmapMode,
  Rect,
} from "@shopify/react-native-skia";
import { useDerivedValue } from "react-native-reanimated";
import { compose, scaling } from "../../utils/geometry/matrix";
import { runInBackground } from "../background/runInBackground";
import { readBytes } from "../storage/files";

const WHOLE = { x: 0, y: 0, width: 1, height: 1 };
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/**
 * Hands `onPicture` what WarpedImage draws, good until the returned function is called.
 * `schedule(work, signal)` gives the decoding its turn in the background.
 */
export function retainPicture(file, onPicture, onError, schedule) {
  const control = new AbortController();
  const { signal } = control;
  // Skia's own loader never reports a missing file, and decodes on the UI thread.
  const loading = schedule(
    async (turn) =>
      runInBackground("displayCopy", { bytes: await readBytes(file) }, turn),
    signal,
  );
  loading.then(
    (image) => signal.aborted || onPicture(image),
    (error) => signal.aborted || onError(error),
  );
  return () => {
    control.abort();
    loading.then(
      (image) => image.dispose(),
      () => {},
    );
  };
}

/** `matrix`, a shared value, carries fractions of the picture to fractions of a view of `size`. */
export default function WarpedImage({ picture, matrix, size }) {
  const { width, height } = size;
  const inPoints = useDerivedValue(() =>
    compose(matrix.get(), scaling(width, height)),
  );
  // A shader, since Skia's Image is drawn without mipmaps and would shimmer.
  return (
    <Canvas style={{ width, height }}>
      <Rect rect={WHOLE} matrix={inPoints}>
        <ImageShader
          image={picture}
          rect={WHOLE}
          fit="fill"
          tx="clamp"
          ty="clamp"
          sampling={SAMPLING}
        />
      </Rect>
    </Canvas>
  );
}
