// The local stand-in for a store. A real one keeps these four calls:
//   getProduct() → { productId, price }
//   buy()        → a purchase, or null when the user cancels
//   restore()    → the purchases that the user owns
//   onUpdate(cb) → stops when its result is called; cb gets purchases that change later
// A purchase is { productId, purchaseToken, state: "pending" | "active" | "revoked" }.
// Only a UserError's words reach the user.
import { explainedError } from "../utils/errors";
import { sleep } from "../utils/timeout";

const PRODUCT = { productId: "pro", price: "$4.99" };
const DELAY_MS = 600;

const listeners = new Set();
let outcome = "active";

const purchaseIn = (state) => ({
  productId: PRODUCT.productId,
  purchaseToken: "local",
  state,
});

async function answer() {
  await sleep(DELAY_MS);
  if (outcome === "failed")
    throw explainedError("The store refused the request.");
}

export default {
  getProduct: async () => PRODUCT,
  async buy() {
    await answer();
    return outcome === "cancelled" ? null : purchaseIn(outcome);
  },
  async restore() {
    await answer();
    return outcome === "cancelled" ? [] : [purchaseIn(outcome)];
  },
  onUpdate(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** How the local store answers from now on: "active", "pending", "revoked", "failed" or "cancelled". */
export function setLocalOutcome(next) {
  outcome = next;
}

/** The local store changes its mind later, as when a pending payment clears. */
export function announceLocalPurchase(state) {
  listeners.forEach((listener) => listener(purchaseIn(state)));
}
