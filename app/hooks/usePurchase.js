import { useState } from "react";
import { toUserError } from "../services/storage/diskSpace";
import { buyPro, restorePro, useEntitlement } from "../stores/entitlement";
import useExclusiveTask from "./useExclusiveTask";

const PENDING =
  "Your purchase is pending. Pro unlocks when the store completes it.";

function lineFor(error) {
  const { title, message } = toUserError(
    error,
    "Your purchase could not be saved",
  );
  return `${title}. ${message}`;
}

/** Buy and Restore, with their progress and a line that says how they ended. */
export default function usePurchase() {
  const [running, start] = useExclusiveTask();
  const [line, setLine] = useState(null);
  const isPending = useEntitlement(
    (entitlement) => entitlement.state === "pending",
  );
  const ask = (name, request) => () =>
    start(name, () => {
      setLine(null);
      return request().catch(lineFor).then(setLine);
    });
  return {
    running,
    line: line ?? (isPending ? PENDING : null),
    buy: ask("buy", buyPro),
    restore: ask("restore", restorePro),
  };
}
