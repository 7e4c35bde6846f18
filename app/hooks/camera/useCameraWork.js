import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { withErrorDialog } from "../../stores/messages";

/**
 * Runs one job on the camera at a time. Unmounting the camera would drop that
 * job, so leaving the screen waits for it, after calling `onLeave`.
 */
export default function useCameraWork() {
  const navigation = useNavigation();
  const job = useRef(null);
  const [isBusy, setBusy] = useState(false);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (!job.current) return;
        event.preventDefault();
        job.current.leaving = event.data.action;
        job.current.onLeave?.();
      }),
    [navigation],
  );

  /** A fault in `work` is shown under `failure`. */
  async function run(failure, work, onLeave) {
    if (job.current) return;
    const mine = { onLeave };
    job.current = mine;
    setBusy(true);
    await withErrorDialog(failure, work);
    job.current = null;
    setBusy(false);
    if (mine.leaving) navigation.dispatch(mine.leaving);
  }

  return { isBusy, run };
}
