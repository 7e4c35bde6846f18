import phone from "../../test/fakes/phone";
import { relaunch } from "../../test/library";
import { saveSettings, useSettings } from "./settings";

const KEY = "rephotography:settings";
const SETTINGS = {
  defaultGrid: "fine",
  embedLocation: true,
  saveToGallery: true,
  locationNoticeShown: true,
};

async function launchWith(text) {
  phone.records.set(KEY, text);
  await relaunch();
}

test("unreadable settings are set aside before they are written over, and write no position meanwhile", async () => {
  await launchWith("{broken");
  expect(useSettings.getState().embedLocation).toBe(false);
  await saveSettings({ defaultGrid: "thirds" });
  expect([...phone.records.values()]).toContain("{broken");
});

test.each([
  ["defaultGrid", "off"],
  ["embedLocation", false],
  ["saveToGallery", false],
])("a bad %s costs that setting only", async (field, fallback) => {
  await launchWith(JSON.stringify({ format: 1, ...SETTINGS, [field]: "?" }));
  expect(useSettings.getState()).toEqual({ ...SETTINGS, [field]: fallback });
});

test("settings from a newer version are left untouched, and a change says so", async () => {
  const text = JSON.stringify({ format: 2, ...SETTINGS });
  await launchWith(text);
  await expect(saveSettings({ defaultGrid: "thirds" })).rejects.toThrow(
    "newer version",
  );
  expect(useSettings.getState().defaultGrid).toBe("thirds");
  expect([...phone.records]).toEqual([[KEY, text]]);
});

test("location stays off when the records empty themselves", async () => {
  await relaunch();
  await saveSettings({ embedLocation: false });
  phone.records.clear();
  await relaunch();
  expect(useSettings.getState().embedLocation).toBe(false);
});
