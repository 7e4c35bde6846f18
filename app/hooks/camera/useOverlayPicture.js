import { useEffect } from "react";
import { useStore } from "zustand";
import { showError } from "../../stores/messages";
import useOutline from "./useOutline";

/** The `file` to lay over the camera: the outline once it is chosen and drawn, else the old photo. */
export default function useOverlayPicture(session, overlay) {
  const wantsOutline = useStore(session, (state) => state.alignment.outline);
  const { file, error } = useOutline(overlay, wantsOutline);
  useEffect(() => {
    if (!error) return;
    showError(error);
    session.setOutline(false);
  }, [session, error]);
  return {
    file: wantsOutline && file ? file : overlay.uri,
    isDrawingOutline: wantsOutline && !file,
  };
}
