import { useState } from "react";
import { withPictureOf } from "../../services/drawing/viewShot";
import { withWarped } from "../../stores/exportJobs";
import { abortable } from "../../utils/abort";

/**
 * `withComposite` lends `consume` a JPEG of what `compositeOf` laid out.
 * `composite` is the props of a Composite that must be mounted for it.
 */
export default function useComposite() {
  const [composite, setComposite] = useState(null);
  const mount = (props) =>
    new Promise((onDrawn, onError) =>
      setComposite({ ...props, onDrawn, onError }),
    );

  const withComposite = ({ sheet, layers }, consume, { signal }) =>
    withWarped(
      layers,
      (...files) =>
        abortable(mount({ sheet, layers, files }), signal)
          .then((view) => withPictureOf(view, consume))
          .finally(() => setComposite(null)),
      { signal },
    );

  return { composite, withComposite };
}
