import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { isPending, useEntitlement } from "../stores/entitlement";
import {
  buyPro,
  clearStoreMessage,
  restorePro,
  useStoreMessage,
} from "../stores/purchases";
import useExclusiveTask from "./useExclusiveTask";

const PENDING =
  "Your purchase is pending. Pro unlocks when the store completes it.";

/** Buy and Restore, with their progress and the store's latest message. */
export default function usePurchase() {
  const [running, start] = useExclusiveTask();
  const { message } = useStoreMessage();
  const pending = useEntitlement(isPending);
  const isFocused = useIsFocused();
  // A message is not carried from one visit to the next.
  useLayoutEffect(clearStoreMessage, [isFocused]);
  return {
    running,
    message: message ?? (pending ? PENDING : null),
    buy: () => start("buy", buyPro),
    restore: () => start("restore", restorePro),
  };
}
