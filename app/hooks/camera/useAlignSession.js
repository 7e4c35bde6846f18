import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { causeOf } from "../../services/storage/diskSpace";
import { createAlignSession } from "../../stores/camera/alignSession";
import { showNotice } from "../../stores/messages";
import { saveAlignment } from "../../stores/library/projects";
import { recordOf } from "../../stores/library/records";

const SAVE_AFTER_MS = 800;

function keepSaved(session, projectId) {
  let timer = null;
  let isUnsaved = false;
  function flush() {
    clearTimeout(timer);
    timer = null;
    if (!isUnsaved) return;
    isUnsaved = false;
    saveAlignment(projectId, session.getState().alignment).catch((error) => {
      isUnsaved = true;
      showNotice(`Alignment not saved. ${causeOf(error)}`);
    });
  }
  const unsubscribe = session.live.subscribe((now, before) => {
    if (now.alignment === before.alignment) return;
    isUnsaved = true;
    timer ??= setTimeout(flush, SAVE_AFTER_MS);
  });
  const appState = AppState.addEventListener("change", flush);
  return () => {
    unsubscribe();
    appState.remove();
    flush();
  };
}

/** The project's alignment as a live store, saved soon after each change and on any way out. */
export default function useAlignSession(projectId) {
  const [session] = useState(() =>
    createAlignSession(recordOf(projectId).alignment),
  );
  useEffect(() => keepSaved(session, projectId), [session, projectId]);
  return session;
}
