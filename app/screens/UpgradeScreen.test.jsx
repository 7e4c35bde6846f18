import { act, screen } from "@testing-library/react-native";
import phone from "../../test/fakes/phone";
import { addProject, relaunch } from "../../test/library";
import {
  launch,
  openCamera,
  pass,
  seeText,
  tap,
  tapId,
  tapLabel,
} from "../../test/screens";
import AdSlot, { setLocalAdsFailing } from "../services/AdSlot";
import Billing, {
  announceLocalPurchase,
  setLocalOutcome,
} from "../services/Billing";
import { saveEntitlement, useEntitlement } from "../stores/entitlement";

const isPro = () => useEntitlement.getState().isPro;
const storedEntitlement = () =>
  JSON.parse(phone.records.get("rephotography:entitlement"));
const never = () => new Promise(() => {});

afterEach(() => {
  setLocalOutcome("active");
  setLocalAdsFailing(false);
  jest.restoreAllMocks();
});

async function launchWith(projects, entitlement) {
  await relaunch();
  if (entitlement) await saveEntitlement(entitlement);
  for (let count = 0; count < projects; count++) await addProject();
  await launch();
}

async function buy(outcome) {
  setLocalOutcome(outcome);
  await launchWith(3);
  await tapId("new-project");
  await seeText("$4.99, paid once");
  await tapId("buy");
  expect(screen.getByTestId("buy")).toBeBusy();
  await pass(1000);
}

test("a purchase is stored, closes the sheet and removes the ad", async () => {
  await buy("active");
  expect(storedEntitlement()).toEqual({
    format: 1,
    isPro: true,
    productId: "pro",
    purchaseToken: "local",
    state: "active",
    verifiedAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });
  expect([
    screen.queryByTestId("upgrade-sheet"),
    screen.queryByTestId("ad-banner"),
  ]).toEqual([null, null]);
});

test("a pending purchase unlocks nothing until it completes", async () => {
  await buy("pending");
  await seeText(/purchase is pending/);
  expect(isPro()).toBe(false);
  await act(async () => announceLocalPurchase("active"));
  expect(isPro()).toBe(true);
});

test.each([
  ["failed", /The store refused/],
  ["cancelled", /was cancelled/],
])("a %s purchase says so and changes nothing", async (outcome, message) => {
  await buy(outcome);
  await seeText(message);
  expect(useEntitlement.getState()).toMatchObject({
    isPro: false,
    state: "none",
  });
});

test.each([
  [
    "unreachable",
    () => Promise.reject(new Error("BillingResponseCode 12")),
    /reached. Check the connection, then try again.$/,
  ],
  ["silent", never, /did not answer in time/],
  ["empty", async () => [], /no purchase to restore/],
])(
  "an %s store leaves the last known entitlement in force",
  async (_, restore, message) => {
    jest.spyOn(Billing, "restore").mockImplementation(restore);
    await launchWith(0, { isPro: true, state: "active" });
    await tapLabel("Settings");
    await tapId("restore");
    await pass(60000);
    await seeText(message);
    expect(isPro()).toBe(true);
  },
);

/** Makes the store's next answer to `call` wait for the returned function. */
function delayAnswer(call) {
  let answer;
  jest
    .spyOn(Billing, call)
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return (value) => act(async () => answer(value));
}

const PAID = { productId: "pro", purchaseToken: "late", state: "active" };
const storeMessages = () =>
  screen.queryAllByRole("alert").map(({ props }) => props.children);

test.each([
  ["buy", PAID],
  ["restore", [PAID]],
])(
  "a %s that is confirmed long after the user has left still counts",
  async (call, confirmation) => {
    const answer = delayAnswer(call);
    await launchWith(0);
    await tapLabel("Settings");
    await tapLabel("Upgrade to Pro");
    await tapId(call);
    await pass(61000);
    expect(storeMessages()).toEqual([expect.stringMatching(/did not answer/)]);
    expect(screen.getByTestId(call)).not.toBeBusy();
    await tapLabel("Close");
    await answer(confirmation);
    expect(storeMessages()).toEqual(["Pro is active. Thank you!"]);
    expect(storedEntitlement()).toMatchObject({ isPro: true, ...PAID });
  },
);

async function buyAndClose() {
  await launchWith(3);
  await tapId("new-project");
  await tapId("buy");
  await tapLabel("Close");
}

test("a purchase still runs when its sheet is opened again, and is not sent twice", async () => {
  const answer = delayAnswer("buy");
  await buyAndClose();
  await tapId("new-project");
  expect(screen.getByTestId("buy")).toBeBusy();
  await tapId("buy");
  expect(Billing.buy).toHaveBeenCalledTimes(1);
  await answer(null);
  expect(storeMessages()).toEqual(["The purchase was cancelled."]);
  expect(screen.getByTestId("buy")).not.toBeBusy();
});

test.each([
  ["failed", /The store refused/],
  ["cancelled", /was cancelled/],
  ["pending", /is pending/],
])(
  "a purchase that ends as %s behind a closed sheet is told",
  async (outcome, words) => {
    setLocalOutcome(outcome);
    await buyAndClose();
    await pass(1000);
    expect(storeMessages()).toEqual([expect.stringMatching(words)]);
  },
);

test("a slow refusal does not overrule a newer answer", async () => {
  const answer = delayAnswer("restore");
  setLocalOutcome("pending");
  await launchWith(3);
  await tapId("new-project");
  await tapId("restore");
  await pass(61000);
  await tapId("buy");
  await pass(1000);
  await answer([]);
  expect(storeMessages()).toEqual([expect.stringMatching(/is pending/)]);
});

test("a purchase on a full disk unlocks Pro, and says how to keep it", async () => {
  await launchWith(0);
  phone.freeBytes = 0;
  await act(async () => announceLocalPurchase("active"));
  await seeText(/Not enough space. Use Restore purchase/);
  expect(isPro()).toBe(true);
});

test("each of the store's messages replaces the last, and Pending ends when it owns nothing", async () => {
  await launchWith(0);
  await tapLabel("Settings");
  for (const [outcome, message, state] of [
    ["pending", /is pending/, "pending"],
    ["failed", /refused/, "pending"],
    ["cancelled", /no purchase/, "none"],
    ["active", /Pro is active/, "active"],
    ["failed", /refused/, "active"],
    ["revoked", /revoked/, "revoked"],
  ]) {
    setLocalOutcome(outcome);
    await tapId("restore");
    await pass(1000);
    expect([storedEntitlement().state, ...storeMessages()]).toEqual([
      state,
      expect.stringMatching(message),
    ]);
  }
});

test.each([
  ["cancelled", "none"],
  ["active", "active"],
  ["failed", "pending"],
])(
  "at launch, a pending purchase whose store now answers %s becomes %s",
  async (outcome, state) => {
    setLocalOutcome(outcome);
    await launchWith(0, { state: "pending" });
    await pass(1000);
    expect(storedEntitlement().state).toBe(state);
  },
);

test("the sheet says why it opened", async () => {
  await openCamera();
  await tapId("mode-video");
  await seeText(/Video needs Pro/);
  screen.unmount();
  await launchWith(2);
  await tapId("new-project");
  await seeText(/holds 3 projects/);
});

test("with Pro revoked, all four projects stay usable and no new one can be made", async () => {
  await launchWith(4, { isPro: true, state: "active" });
  await act(async () => announceLocalPurchase("revoked"));
  await tap(screen.getAllByTestId("project-card")[3]);
  expect(screen.getByTestId("open-camera")).toBeEnabled();
  await tapId("back");
  await tapId("new-project");
  expect(screen.getByTestId("upgrade-sheet")).toBeOnTheScreen();
});

test.each([
  ["fails", () => setLocalAdsFailing(true)],
  ["is slow", () => jest.spyOn(AdSlot, "load").mockImplementation(never)],
])("an ad that %s draws no space", async (_, arrange) => {
  arrange();
  await launchWith(1);
  await pass(100);
  expect(screen.queryByTestId("ad-banner")).toBeNull();
  expect(screen.getByTestId("project-card")).toBeOnTheScreen();
});

test("Pro never calls the ad service", async () => {
  const load = jest.spyOn(AdSlot, "load");
  await launchWith(1, { isPro: true, state: "active" });
  await tapId("project-card");
  expect(load).not.toHaveBeenCalled();
});
