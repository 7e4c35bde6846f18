import { create } from "zustand";
import { toUserError } from "../services/storage/diskSpace";

const NOTICE_MS = 8000;

/** Dialogs wait for an answer, one at a time. A notice passes by itself. */
export const useMessages = create(() => ({ dialogs: [], notice: null }));

/** An action is `{ label, danger?, run? }`. Every dialog can also be dismissed. */
export function showDialog({
  title,
  message,
  actions = [],
  dismiss = actions.length ? "Cancel" : "OK",
}) {
  const { dialogs } = useMessages.getState();
  // A burst of shots on a full disk needs saying only once.
  if (
    dialogs.some(
      (dialog) => dialog.title === title && dialog.message === message,
    )
  )
    return;
  useMessages.setState({
    dialogs: [...dialogs, { title, message, actions, dismiss }],
  });
}

export function closeDialog() {
  useMessages.setState(({ dialogs }) => ({ dialogs: dialogs.slice(1) }));
}

export function showError(error, title) {
  showDialog(toUserError(error, title));
}

/** Runs `work`, and tells the user under `title` if it fails. */
export async function withErrorDialog(title, work) {
  try {
    await work();
  } catch (error) {
    showError(error, title);
  }
}

let noticeTimer;

export function hideNotice(notice) {
  if (useMessages.getState().notice === notice)
    useMessages.setState({ notice: null });
}

export function showNotice(notice) {
  clearTimeout(noticeTimer);
  useMessages.setState({ notice });
  noticeTimer = setTimeout(() => hideNotice(notice), NOTICE_MS);
}
