import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useMessages } from "../../stores/messages";

/** The current notice, for the screen in front only. Screen readers hear it. */
export default function useNotice() {
  const isFocused = useIsFocused();
  const notice = useMessages((messages) =>
    isFocused ? messages.notice : null,
  );
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice);
  }, [notice]);
  return notice;
}
