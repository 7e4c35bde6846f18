import { create } from "zustand";
import { toUserError } from "../services/storage/diskSpace";

const NOTICE_MS = 8000;

/**
 * Dialogs wait for an answer, oldest first. Notices show newest first, and each
 * passes by itself once it has had its time in view.
 */
export const useMessages = create(() => ({ dialogs: [], notices: [] }));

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

/** Takes back a question that needs no answer any more. */
export function hideDialog(title) {
  useMessages.setState(({ dialogs }) => ({
    dialogs: dialogs.filter((dialog) => dialog.title !== title),
  }));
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

const noticesBut = (text) =>
  useMessages.getState().notices.filter((notice) => notice.text !== text);

export function hideNotice(text) {
  useMessages.setState({ notices: noticesBut(text) });
}

export function showNotice(text, onSeen) {
  useMessages.setState({
    notices: [{ text, onSeen, msLeft: NOTICE_MS }, ...noticesBut(text)],
  });
}

/** Says that a notice is in view, until the returned function is called. */
export function viewNotice(notice) {
  const since = Date.now();
  const timer = setTimeout(() => hideNotice(notice.text), notice.msLeft);
  notice.onSeen?.();
  return () => {
    clearTimeout(timer);
    notice.msLeft -= Date.now() - since;
  };
}
