import { useEffect, useRef, useState } from "react";
import {
  ensureCameraPermission,
  watchCameraPermission,
} from "../../services/permissions";
import { describeError } from "../../utils/errors";

const START_TIMEOUT_MS = 12000;

/**
 * The life of the camera while it is `wanted`. A new `setup` or a retry mounts
 * a new feed, under a new `feedKey`. `status` is "off", "starting", "ready",
 * "denied" or "failed".
 */
export default function useCameraStatus(wanted, setup) {
  const [tries, setTries] = useState(0);
  const askedOnTry = useRef(-1);
  const feedKey = wanted ? `${setup}:${tries}` : null;
  const [state, setState] = useState({ feedKey, status: "off" });
  if (state.feedKey !== feedKey) setState({ feedKey, status: "off" });
  const { status } = state;

  const retry = () => setTries((count) => count + 1);

  useEffect(() => {
    if (!feedKey || status !== "off") return undefined;
    let current = true;
    const settle = (next) => current && setState({ feedKey, ...next });
    // Android's prompt pauses the app: asking again on the return would loop.
    const mayAsk = askedOnTry.current !== tries;
    askedOnTry.current = tries;
    ensureCameraPermission(mayAsk).then(
      (granted) => settle({ status: granted ? "starting" : "denied" }),
      (error) => settle({ status: "failed", message: describeError(error) }),
    );
    return () => {
      current = false;
    };
  }, [feedKey, status, tries]);

  const isStopped = status === "denied" || status === "failed";
  useEffect(
    () =>
      isStopped
        ? watchCameraPermission(() => setTries((count) => count + 1))
        : undefined,
    [isStopped],
  );

  useEffect(() => {
    if (status !== "starting") return undefined;
    const timer = setTimeout(
      () =>
        setState({ feedKey, status: "failed", message: "It did not answer." }),
      START_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [feedKey, status]);

  return {
    ...state,
    isStopped,
    retry,
    // iOS reports ready even after it has failed.
    onReady: () =>
      setState((now) =>
        now.status === "starting" ? { ...now, status: "ready" } : now,
      ),
    onFail: ({ denied, message }) =>
      setState({ feedKey, status: denied ? "denied" : "failed", message }),
  };
}
