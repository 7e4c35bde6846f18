import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import phone from "../../../test/fakes/phone";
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

beforeEach(() => useLastTap.setState(useLastTap.getInitialState()));

/** Lays the question out as a phone would, with its answer from 424 to 472. */
function layOutQuestion() {
  const heights = [48, 108, 268, 844];
  for (
    let node = screen.getByTestId("confirm");
    heights.length;
    node = node.parent
  ) {
    const { onLayout } = node.props;
    if (!onLayout || typeof node.type !== "string") continue;
    const layout = { width: 390, height: heights.shift() };
    act(() => onLayout({ nativeEvent: { layout } }));
  }
}

test("a question's answer takes no press until it is placed clear of the one that asked", async () => {
  await openProject();
  await tapLabel("Back");
  await tapLabel("Rename or delete Chapel");
  await tapAt("Delete", 200, 440);
  await pass(400);
  await tapAt("Delete project", 200, 440);
  expect(allRecords()).toHaveLength(1);
  layOutQuestion();
  expect(
    StyleSheet.flatten(
      screen.getByTestId("dialog").props.contentContainerStyle,
    ),
  ).toMatchObject({ paddingTop: 288 + (440 + 40 - 424) });
  await tapAt("Delete project", 200, 500);
  await seeText("No projects yet");
});

test("a second tap that lifts after the guard's time is still a second tap", async () => {
  await openProject(addShot);
  await tapAt("Share");
  await pass(300);
  fireEvent(screen.getByLabelText("Share"), "touchStart", {
    nativeEvent: { pageX: 206, pageY: 396 },
  });
  await pass(150);
  await tapAt("Share");
  await pass(200);
  expect(phone.shared).toHaveLength(1);
});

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
  }
  act(() => showDialog({ title: "Not enough space" }));
  await tapAt("OK");
  expect(screen.getByText("Not enough space")).toBeOnTheScreen();
  await storedCaptures(projectId, 2);
  await pass(5000);
});
