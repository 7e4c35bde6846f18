import { useRef } from "react";

/**
 * Keeps the focused field in view as the keyboard shrinks a form, which iOS does
 * not do. Gives props for the `scroller`, its `group` of fields, and each `field`.
 */
export default function useScrollToFocusedField(scrollerRef) {
  const groupTop = useRef(0);
  const fieldTops = useRef({});
  const focused = useRef(null);
  return {
    scroller: {
      onLayout() {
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
