import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { isPending, useEntitlement } from "../stores/entitlement";
import {
  buyPro,
  PENDING,
  restorePro,
  useStoreRequest,
  viewStoreMessages,
} from "../stores/purchases";

/** Buy and Restore, with their progress and the store's latest message. */
export default function usePurchase() {
  const { running, message } = useStoreRequest();
  const pending = useEntitlement(isPending);
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? viewStoreMessages() : undefined), [isFocused]);
  return {
    running,
    message: message ?? (pending ? PENDING : null),
    buy: buyPro,
    restore: restorePro,
  };
}
