import Billing from "../services/Billing";
import { UserError } from "../utils/errors";
import { withTimeout } from "../utils/timeout";
import { withErrorDialog, showNotice } from "./messages";
import { createStoredState } from "./storedState";

const STORE_TIMEOUT_MS = 60000;

export const [useEntitlement, loadEntitlement, saveEntitlement] =
  createStoredState(
    "entitlement",
    {
      isPro: false,
      productId: "",
      purchaseToken: "",
      verifiedAt: null,
      state: "none",
    },
    (entitlement) => typeof entitlement.isPro === "boolean",
  );

export const useIsPro = () =>
  useEntitlement((entitlement) => entitlement.isPro);

async function applyPurchase({ productId, purchaseToken, state }) {
  if (state === "pending" && useEntitlement.getState().isPro) return;
  const isPro = state === "active";
  await saveEntitlement({
    isPro,
    productId,
    purchaseToken,
    state,
    verifiedAt: new Date().toISOString(),
  });
  if (isPro) showNotice("Pro is active. Thank you!");
}

function fromStore(request) {
  return withTimeout(
    STORE_TIMEOUT_MS,
    request,
    new Error("It did not answer in time."),
  ).catch((error) => {
    throw new UserError(
      "The store could not be reached",
      `${error.message} Nothing has changed in the app.`,
    );
  });
}

export const fetchProduct = () => fromStore(Billing.getProduct());

// Each resolves to a line for the user, or to null when the entitlement says it all.
export async function buyPro() {
  const purchase = await fromStore(Billing.buy());
  if (!purchase) return "The purchase was cancelled.";
  await applyPurchase(purchase);
  return null;
}

export async function restorePro() {
  const owned = await fromStore(Billing.restore());
  const purchase = owned.find(({ state }) => state === "active") ?? owned[0];
  if (!purchase) return "The store has no purchase to restore.";
  await applyPurchase(purchase);
  return null;
}

export const followStore = () =>
  Billing.onUpdate((purchase) =>
    withErrorDialog("Your purchase could not be saved", () =>
      applyPurchase(purchase),
    ),
  );
