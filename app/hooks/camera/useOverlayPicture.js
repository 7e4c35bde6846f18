import { useEffect } from "react";
import { useStore } from "zustand";
import { showError } from "../../stores/messages";
import useOutline from "./useOutline";
import useTrimmedPicture from "./useTrimmedPicture";

/** The `file` to lay over the camera: the outline once it is chosen and drawn, else the old photo. */
export default function useOverlayPicture(session, overlay) {
  const wantsOutline = useStore(session, (state) => state.alignment.outline);
  const picture = useTrimmedPicture(overlay);
  const { file, error } = useOutline(overlay, wantsOutline);
  useEffect(() => {
    if (!error) return;
    showError(error);
    session.setOutline(false);
  }, [session, error]);
  return {
    file: wantsOutline && file ? file : picture,
    isDrawingOutline: wantsOutline && !file,
  };
}
