import { useState } from "react";

/** A view's size, null until it is laid out, and the `onLayout` that measures it. */
export default function useLayoutSize() {
  const [size, setSize] = useState(null);
  function onLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // A screen that the browser hides reports no size.
    if (width > 0 && height > 0)
      setSize((old) =>
        old?.width === width && old.height === height ? old : { width, height },
      );
  }
  return [size, onLayout];
}
