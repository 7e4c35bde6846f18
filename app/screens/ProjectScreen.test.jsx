import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import phone, { isIOS } from "../../test/fakes/phone";
import { addShot, allRecords } from "../../test/library";
import { oldPhoto } from "../../test/pictures";
import {
  launch,
  openProject,
  pass,
  seeText,
  tapId,
  tapLabel,
  until,
} from "../../test/screens";
import {
  deleteCapture,
  deleteProject,
  editProject,
  setCover,
} from "../stores/library/projects";
import { recordOf } from "../stores/library/records";
import { useSettings } from "../stores/settings";
import { overlayThumbnail } from "../utils/library/paths";

describe("the form", () => {
  async function openForm() {
    await launch();
    await tapId("new-project");
    fireEvent.changeText(screen.getByTestId("project-name"), "  Kápolna  ");
  }

  test.each(["pick-from-gallery", "pick-from-files"])(
    "%s makes one project, on a double tap too, and leaves no temp file",
    async (button) => {
      await openForm();
      phone.nextPick = await oldPhoto();
      await tapId(button);
      await until(() => screen.getByTestId("overlay-preview"));
      phone.nextPick = null;
      await tapId(button);
      const save = screen.getByTestId("save-project");
      await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
      await seeText("Take your first matching shot");
      expect(allRecords().map(({ project }) => project)).toMatchObject([
        { name: "Kápolna", note: null, overlayWidth: 90, overlayHeight: 60 },
      ]);
      expect([phone.pathsUnder("Caches"), phone.prompts]).toEqual([[], []]);
      await tapId("back");
      expect(screen.getByTestId("project-card")).toBeOnTheScreen();
    },
  );

  test("denied photo access gets a message", async () => {
    await openForm();
    phone.nextPick = Object.assign(new Error("User rejected permissions"), {
      code: "ERR_USER_REJECTED_PERMISSIONS",
    });
    await tapId("pick-from-gallery");
    expect(screen.getByTestId("form-error")).toHaveTextContent(
      /Photo access is denied/,
    );
  });

  test("a save that finds the disk full keeps the form, and works once there is room", async () => {
    await openForm();
    phone.nextPick = await oldPhoto();
    await tapId("pick-from-files");
    await until(() => screen.getByTestId("overlay-preview"));
    phone.freeBytes = 0;
    await tapId("save-project");
    await seeText("Not enough space");
    await tapLabel("OK");
    phone.freeBytes = 1e9;
    await tapId("save-project");
    await seeText("Take your first matching shot");
  });

  test("typed text is not dropped without a question", async () => {
    await openForm();
    await tapId("back");
    await tapLabel("Keep editing");
    expect(screen.getByTestId("project-name")).toHaveDisplayValue(
      "  Kápolna  ",
    );
    await tapId("back");
    await tapLabel("Discard");
    await seeText("No projects yet");
  });
});

test("saving a project with no change keeps its date", async () => {
  const id = await openProject();
  const { project } = recordOf(id);
  await pass(60000);
  await tapLabel("Edit project");
  fireEvent.changeText(screen.getByTestId("project-name"), "Chapel ");
  await tapId("save-project");
  await seeText("Take your first matching shot");
  expect(recordOf(id).project).toEqual(project);
});

test("takes from one second can be told apart", async () => {
  await openProject((id) => addShot(id).then(() => addShot(id)));
  const [newer, older] = screen.getAllByTestId("capture-item");
  expect(newer).toHaveTextContent(/^Take 2.*, \d\d:\d\d:\d\d.*Compare/);
  expect(older).toHaveTextContent(/^Take 1/);
});

test("missing files are shown as missing, and such a capture can only be deleted", async () => {
  const id = await openProject(async (projectId) => {
    await addShot(projectId);
    const { project, captures } = recordOf(projectId);
    for (const path of [project.overlayUri, captures[0].fileUri])
      phone.files.delete(`${phone.container}/Documents/${path}`);
  });
  await seeText("File missing");
  await seeText(/^The old photo is missing/);
  expect(screen.queryByLabelText(/^(Compare|Share|Set cover)$/)).toBeNull();
  await tapLabel("Delete");
  await tapLabel("Delete photo");
  await seeText("Take your first matching shot");
  expect(recordOf(id).captures).toEqual([]);
  await tapId("back");
  await seeText("Old photo missing");
});

test("the delete question names the take", async () => {
  await openProject(async (id) =>
    deleteCapture(id, (await Promise.all([addShot(id), addShot(id)]))[0]),
  );
  await tapLabel("Delete");
  await seeText("Delete take 2?");
});

test("a card whose cover fails to load falls back, as far as the old photo", async () => {
  const id = await openProject(async (each) =>
    setCover(each, await addShot(each)),
  );
  await tapId("back");
  const cover = () =>
    within(screen.getByTestId("project-card")).getByTestId("image");
  const shown = [];
  for (let count = 0; count < 4; count++) {
    shown.push(cover().props.source.uri.split("/Documents/")[1]);
    await act(async () => cover().props.onError());
  }
  const {
    project,
    captures: [{ thumbUri, fileUri }],
  } = recordOf(id);
  expect(shown).toEqual([
    thumbUri,
    fileUri,
    overlayThumbnail(project.overlayUri),
    project.overlayUri,
  ]);
});

test.each([
  ["photo", (id) => deleteCapture(id, recordOf(id).captures[0].id)],
  ["project", deleteProject],
])("a shared copy goes with its %s", async (_, deleteIt) => {
  const id = await openProject(addShot);
  await tapId("capture-share");
  expect(phone.pathsUnder("Caches")).toHaveLength(1);
  await act(() => deleteIt(id));
  expect(phone.pathsUnder("Caches")).toEqual([]);
});

test("a capture is shared under the project's own name", async () => {
  const id = await openProject(async (projectId) => {
    await editProject(projectId, { name: "Tér [1936] #2 100% a/b", note: "" });
    await addShot(projectId);
  });
  await tapId("capture-share");
  expect(phone.shared).toEqual([
    {
      name: expect.stringMatching(
        /^Tér \[1936] #2 100% a b [\d-]{10} [\d.]{8}\.jpg$/,
      ),
      mimeType: "image/jpeg",
      bytes: phone.stored(recordOf(id).captures[0].fileUri),
    },
  ]);
});

test.each([
  [29, false],
  [34, !isIOS],
])(
  "refused gallery access, on system version %i, leaves the setting %s",
  async (version, isOn) => {
    const spy = jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    phone.answers.addPhotos = false;
    await launch();
    await tapLabel("Settings");
    await tapLabel("Save copies to the gallery");
    await pass(50);
    expect([useSettings.getState().saveToGallery, phone.prompts]).toEqual([
      isOn,
      isOn ? [] : ["addPhotos"],
    ]);
    expect(screen.queryByText("Gallery access is denied") === null).toBe(isOn);
    spy.mockRestore();
  },
);
