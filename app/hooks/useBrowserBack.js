import { useEffect } from "react";
import { reserveBackSteps, watchBrowserBack } from "../services/browserHistory";
import { closeDialog, useMessages } from "../stores/messages";

/** The browser's Back acts as Android's does: it closes a dialog, or else goes one screen back. */
export default function useBrowserBack(navigationRef) {
  useEffect(() => {
    const hasDialog = () => useMessages.getState().dialogs.length > 0;
    const getDepth = () =>
      Math.max(
        navigationRef.current?.getRootState()?.index ?? 0,
        hasDialog() ? 1 : 0,
      );
    const reserve = () => reserveBackSteps(getDepth());
    const subscriptions = [
      navigationRef.addListener("state", reserve),
      useMessages.subscribe(reserve),
      watchBrowserBack(getDepth, () =>
        hasDialog() ? closeDialog() : navigationRef.goBack(),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigationRef]);
}
