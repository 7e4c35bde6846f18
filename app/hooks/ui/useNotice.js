import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useMessages, viewNotice } from "../../stores/messages";
import useIsForeground from "../useIsForeground";

/**
 * The text of the notice that the caller must now show, and that screen readers hear.
 * A notice waits while nobody could see it.
 */
export default function useNotice({ isCovered = false } = {}) {
  const isFocused = useIsFocused();
  const isInView = useIsForeground() && isFocused && !isCovered;
  const notice = useMessages(({ dialogs, notices }) =>
    isInView && dialogs.length === 0 ? notices[0] : undefined,
  );
  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    return viewNotice(notice);
  }, [notice]);
  return notice?.text;
}
