import pLimit from "p-limit";
import { create } from "zustand";
import Billing from "../services/Billing";
import { causeOf } from "../services/storage/diskSpace";
import { UserError } from "../utils/errors";
import { withTimeout } from "../utils/timeout";
import {
  isPending,
  NO_PURCHASE,
  saveEntitlement,
  useEntitlement,
} from "./entitlement";
import { hideNotice, showDialog, showNotice } from "./messages";

const STORE_TIMEOUT_MS = 60000;
const THANKS = "Pro is active. Thank you!";

export const PENDING =
  "Your purchase is pending. Pro unlocks when the store completes it.";

/**
 * `running` is "buy", "restore" or null. `message` is the store's latest answer,
 * or null where the entitlement says it all.
 */
export const useStoreRequest = create(() => ({ running: null, message: null }));

let viewers = 0;

/** Says that a screen shows the store's messages, until the returned function is called. */
export function viewStoreMessages() {
  viewers += 1;
  return () => {
    viewers -= 1;
    useStoreRequest.setState({ message: null });
  };
}

function replaceStoreMessage(message) {
  [THANKS, PENDING].forEach(hideNotice);
  if (viewers > 0) useStoreRequest.setState({ message });
  else if (message) showNotice(message);
}

/** What was paid for counts even when it cannot be written down. */
async function setEntitlement({ productId, purchaseToken, state }) {
  const entitlement = {
    isPro: state === "active",
    productId,
    purchaseToken,
    state,
    verifiedAt: new Date().toISOString(),
  };
  try {
    await saveEntitlement(entitlement);
  } catch (error) {
    useEntitlement.setState(entitlement);
    showDialog({
      title: "The store's answer could not be saved",
      message: `${causeOf(error)} Use Restore purchase after you next start the app.`,
    });
  }
}

let turns = 0;

/** Each request and purchase outdates the requests before it. Gives `isLatest()`. */
function newTurn() {
  const turn = ++turns;
  return () => turn === turns;
}

const inOrder = pLimit(1);

const applyPurchase = (purchase) =>
  inOrder(async () => {
    const isFinal = ["active", "revoked"].includes(purchase.state);
    if (!isFinal && useEntitlement.getState().isPro) return;
    newTurn();
    const wasPending = isPending(useEntitlement.getState());
    await setEntitlement(purchase);
    replaceStoreMessage(
      purchase.state === "revoked"
        ? "The store has revoked the purchase."
        : null,
    );
    if (purchase.state === "active") showNotice(THANKS);
    if (isPending(purchase) && !wasPending && viewers === 0)
      showNotice(PENDING);
  });

async function buy(isLatest) {
  const purchase = await Billing.buy();
  if (purchase) await applyPurchase(purchase);
  else if (isLatest()) replaceStoreMessage("The purchase was cancelled.");
}

async function restore(isLatest) {
  const owned = await Billing.restore();
  const purchase = owned.find(({ state }) => state === "active") ?? owned[0];
  if (purchase) return applyPurchase(purchase);
  if (!isLatest()) return;
  const wasPending = isPending(useEntitlement.getState());
  if (wasPending) await applyPurchase(NO_PURCHASE);
  replaceStoreMessage(
    `${wasPending ? "The pending purchase did not complete. " : ""}The store has no purchase to restore.`,
  );
}

/** The wait has an end, but the request has none: its answer counts whenever it comes. */
async function askStore(name, request) {
  if (useStoreRequest.getState().running) return;
  useStoreRequest.setState({ running: name });
  replaceStoreMessage(null);
  const isLatest = newTurn();
  const report = (message) => isLatest() && replaceStoreMessage(message);
  const answering = request(isLatest).catch((error) =>
    report(
      error instanceof UserError
        ? error.message
        : "The store could not be reached. Check the connection, then try again.",
    ),
  );
  await withTimeout(STORE_TIMEOUT_MS, answering).catch(() =>
    report(
      "The store did not answer in time. A late confirmation still counts.",
    ),
  );
  useStoreRequest.setState({ running: null });
}

export const buyPro = () => askStore("buy", buy);
export const restorePro = () => askStore("restore", restore);

export const fetchProduct = () =>
  withTimeout(STORE_TIMEOUT_MS, Billing.getProduct(), new Error("No answer."));

export function followStore() {
  Billing.onUpdate(applyPurchase);
  // It may have ended while the app was closed. Offline, it stays pending.
  if (isPending(useEntitlement.getState())) restore(newTurn()).catch(() => {});
}
