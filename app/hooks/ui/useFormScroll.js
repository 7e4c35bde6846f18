import { useRef } from "react";

/**
 * Keeps the focused field in view as the keyboard shrinks a form, which iOS does
 * not do. Gives props for the `scroller`, its `group` of fields, and each `field`.
 * After `revealError()`, the next `error` that is laid out in the group is scrolled to.
 */
export default function useFormScroll(scrollerRef) {
  const groupTop = useRef(0);
  const fieldTops = useRef({});
  const focused = useRef(null);
  const viewHeight = useRef(0);
  const isErrorAwaited = useRef(false);
  return {
    revealError: () => (isErrorAwaited.current = true),
    error: {
      onLayout({ nativeEvent: { layout } }) {
        if (!isErrorAwaited.current) return;
        isErrorAwaited.current = false;
        const bottom = groupTop.current + layout.y + layout.height;
        scrollerRef.current.scrollTo({
          y: Math.max(0, bottom - viewHeight.current),
        });
      },
    },
    scroller: {
      onLayout({ nativeEvent }) {
        viewHeight.current = nativeEvent.layout.height;
        if (focused.current)
          scrollerRef.current.scrollTo({
            y: groupTop.current + fieldTops.current[focused.current],
          });
      },
    },
    group: {
      onLayout: ({ nativeEvent }) => (groupTop.current = nativeEvent.layout.y),
    },
    field: (name) => ({
      onLayout: ({ nativeEvent }) =>
        (fieldTops.current[name] = nativeEvent.layout.y),
      onFocus: () => (focused.current = name),
      onBlur: () => (focused.current = null),
    }),
  };
}
