import { act, screen } from "@testing-library/react-native";
import phone from "../../test/fakes/phone";
import { addShot } from "../../test/library";
import {
  emitFix,
  openCamera,
  pass,
  seeText,
  storedCaptures,
  tapId,
  tapLabel,
} from "../../test/screens";
import { remove } from "../services/storage/files";
import { editProject } from "../stores/library/projects";
import { recordOf } from "../stores/library/records";
import { saveSettings } from "../stores/settings";

// 70 m north-east of 0, 0.
const SPOT = { lat: 0.00045, lon: 0.00045, accuracy: 5 };
const WAY = "Last take: 70 m north-east";
const wayShown = () => screen.queryByText(/take( \d+)?: /i);

const shotAt = (fix) => (id) => addShot(id, { fix });
async function standAt(...fix) {
  await act(async () => emitFix(...fix));
  await pass(10);
}

test("the way to the last take follows the user, and ends at the spot", async () => {
  await openCamera(shotAt(SPOT));
  expect(wayShown()).toBeNull();
  await standAt(0, 0);
  await seeText(WAY);
  await standAt(0.0008, 0.00045);
  await seeText("Last take: 40 m south");
  await standAt(0.0005, 0.0004);
  expect(wayShown()).toBeNull();
});

test("a new shot becomes the last take", async () => {
  const id = await openCamera(shotAt(SPOT));
  await standAt(0, 0);
  await tapId("shutter");
  await storedCaptures(id, 2);
  await standAt(0, 0);
  expect(wayShown()).toBeNull();
  await standAt(0, 0.001);
  await seeText("Last take: 110 m west");
});

test("if the last take has no position, the one that has is named", async () => {
  await openCamera(async (id) => {
    await shotAt(SPOT)(id);
    await addShot(id);
  });
  await standAt(0, 0);
  await seeText("Take 1: 70 m north-east");
});

test("a fix that is stale, or goes stale, gives no way", async () => {
  await openCamera(shotAt(SPOT));
  await standAt(0, 0, 60000);
  expect(wayShown()).toBeNull();
  await standAt(0, 0, 8000);
  await seeText(WAY);
  await pass(2100);
  expect(wayShown()).toBeNull();
});

test("a watch that rests is renewed once, before its fix goes stale", async () => {
  await openCamera(shotAt(SPOT));
  const watch = jest.spyOn(require("expo-location"), "watchPositionAsync");
  await standAt(0, 0);
  await pass(9000);
  expect(watch).toHaveBeenCalledTimes(1);
  expect(wayShown()).toHaveTextContent(WAY);
  await pass(60000);
  expect(watch).toHaveBeenCalledTimes(1);
  expect(wayShown()).toBeNull();
  watch.mockRestore();
});

test.each([
  ["the take's own fix was too rough", shotAt({ ...SPOT, accuracy: 60 })],
  [
    "the take's file is missing",
    async (id) => {
      await shotAt(SPOT)(id);
      await remove(recordOf(id).captures[0].fileUri);
    },
  ],
])("no way is given when %s", async (_, prepare) => {
  await openCamera(prepare);
  await standAt(0, 0);
  expect(wayShown()).toBeNull();
});

test("with Embed location off, location is neither asked for nor used", async () => {
  phone.grants = { location: undefined };
  await openCamera(async (id) => {
    await shotAt(SPOT)(id);
    await saveSettings({ embedLocation: false });
  });
  await standAt(0, 0);
  expect(phone.prompts).toEqual([]);
  expect(wayShown()).toBeNull();
});

test("the note is one tap away, and only if there is one", async () => {
  const note = "Second step of the <b>well</b>, 京都 side";
  const id = await openCamera();
  expect(screen.queryByTestId("show-note")).toBeNull();
  await act(() => editProject(id, { name: "Chapel", note }));
  await tapLabel("Show the note");
  expect(screen.getByTestId("dialog")).toHaveTextContent(note, {
    exact: false,
  });
});
