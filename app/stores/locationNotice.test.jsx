import { act, screen } from "@testing-library/react-native";
import phone from "../../test/fakes/phone";
import { openCamera, pass, seeText, tapId, tapLabel } from "../../test/screens";
import { tellOnce } from "./locationNotice";
import { showDialog, showNotice } from "./messages";
import { useSettings } from "./settings";

const NOTICE = /Saved without location/;
const countsAsShown = () => useSettings.getState().locationNoticeShown;
const inApp = (change) => act(async () => void change());

async function expectOneNoticeForItsTime() {
  await seeText(NOTICE);
  expect(countsAsShown()).toBe(true);
  await pass(7000);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  await pass(1100);
  await inApp(() => tellOnce("off"));
  expect(screen.queryByText(NOTICE)).toBeNull();
}

let endSearch;
const COVERS = {
  "Snap's search and its answer": [
    () => {
      phone.camera.gate = new Promise((resolve) => (endSearch = resolve));
      return tapId("snap");
    },
    async () => {
      await inApp(endSearch);
      await seeText(/Fits|Not found/);
      expect(countsAsShown()).toBe(false);
      await pass(3000);
    },
  ],
  "a dialog": [
    () => inApp(() => showDialog({ title: "Not enough space" })),
    () => tapLabel("OK"),
  ],
  "the Upgrade sheet": [() => tapId("mode-video"), () => tapLabel("Close")],
  "another app": [
    () => inApp(() => phone.setAppState("background")),
    () => inApp(() => phone.setAppState("active")),
  ],
};

test.each(Object.keys(COVERS))(
  "behind %s the notice waits, and does not count as shown",
  async (name) => {
    const [cover, uncover] = COVERS[name];
    await openCamera();
    await cover();
    await inApp(() => ["late", "denied"].forEach(tellOnce));
    await pass(9000);
    expect([screen.queryByText(NOTICE), countsAsShown()]).toEqual([
      null,
      false,
    ]);
    await uncover();
    await expectOneNoticeForItsTime();
  },
);

test("a newer notice goes first, and the one under it comes back", async () => {
  await openCamera();
  await inApp(() => [tellOnce("denied"), showNotice("Not in the gallery.")]);
  await seeText("Not in the gallery.");
  expect(countsAsShown()).toBe(false);
  await pass(8000);
  await expectOneNoticeForItsTime();
});
