import { act, fireEvent, screen } from "@testing-library/react-native";
import { processColor, StyleSheet } from "react-native";
import phone, { isIOS } from "../../../test/fakes/phone";
import { addShot, allRecords } from "../../../test/library";
import {
  openCamera,
  openProject,
  pass,
  seeText,
  storedCaptures,
  tapLabel,
  until,
} from "../../../test/screens";
import { useLastTap } from "../../stores/lastTap";
import { showDialog } from "../../stores/messages";

const tapAt = (label, pageX = 200, pageY = 400) =>
  act(
    async () =>
      void fireEvent.press(screen.getByLabelText(label), {
        nativeEvent: { pageX, pageY },
      }),
  );
const topGuard = () =>
  screen
    .queryAllByTestId("double-tap-guard", { includeHiddenElements: true })
    .at(-1) ?? null;

beforeEach(() => useLastTap.setState({ tap: null }));

test.each([120, 250])(
  "a second tap %i ms after Delete leaves the question open, and a later one answers it",
  async (gapMs) => {
    await openProject();
    await tapLabel("Back");
    await tapLabel("Rename or delete Chapel");
    await tapAt("Delete");
    await pass(gapMs);
    expect(topGuard()).toHaveStyle({ left: 200, top: 400 });
    await tapAt("Delete project", 212, 390);
    await pass(400);
    expect([allRecords().length, topGuard()]).toEqual([1, null]);
    await tapAt("Delete project");
    await seeText("No projects yet");
  },
);

test("a tap elsewhere, or a screen reader's, counts at once", async () => {
  await openProject();
  await tapAt("Back", 26, 70);
  await tapAt("Rename or delete Chapel", 170, 280);
  await tapLabel("Rename");
  expect(screen.getByTestId("project-name")).toBeOnTheScreen();
});

test("a double tap on Share shares once", async () => {
  await openProject(addShot);
  await tapAt("Share");
  await pass(200);
  await tapAt("Share");
  await pass(200);
  expect(phone.shared).toHaveLength(1);
});

test("a later tap on Share does not share again while the file is still being copied", async () => {
  await openProject(addShot);
  const share = screen.getByLabelText("Share");
  await act(async () => [fireEvent.press(share), fireEvent.press(share)]);
  await pass(200);
  expect(phone.shared).toHaveLength(1);
});

test("the shutter stays free for quick presses, until a dialog comes over it", async () => {
  const projectId = await openCamera();
  for (let count = 0; count < 2; count++) {
    await until(() => expect(screen.getByTestId("shutter")).toBeEnabled());
    await tapAt("Take photo");
    expect(topGuard()).toBeNull();
  }
  act(() => showDialog({ title: "Not enough space" }));
  const { backgroundColor } = StyleSheet.flatten(topGuard().props.style);
  // Android's gestures stop only at a view with a colour.
  expect(Boolean(processColor(backgroundColor))).toBe(!isIOS);
  await storedCaptures(projectId, 2);
  await pass(5000);
});
