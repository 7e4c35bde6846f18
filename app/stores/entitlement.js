import { createStoredState } from "./storedState";

export const NO_PURCHASE = { productId: "", purchaseToken: "", state: "none" };

export const [useEntitlement, loadEntitlement, saveEntitlement] =
  createStoredState(
    "entitlement",
    { ...NO_PURCHASE, isPro: false, verifiedAt: null },
    (entitlement) => typeof entitlement.isPro === "boolean",
  );

export const useIsPro = () =>
  useEntitlement((entitlement) => entitlement.isPro);

export const isPending = (entitlement) => entitlement.state === "pending";
