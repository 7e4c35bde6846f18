import phone from "../../../test/fakes/phone";
import {
  addProject,
  addRecording,
  addShot,
  allRecords,
  dialogTitles,
  draftOf,
  relaunch,
  replaceOverlay,
} from "../../../test/library";
import { oldPhoto } from "../../../test/pictures";
import { readBytes, remove, writeText } from "../../services/storage/files";
import { autoRegistration } from "../../utils/compare/registration";
import { captureThumbnail, overlayThumbnail } from "../../utils/library/paths";
import { coversOf } from "../../utils/library/projectRecord";
import { saveRegistration } from "./captures";
import {
  deleteCapture,
  deleteProject,
  editProject,
  saveAlignment,
  setCover,
} from "./projects";
import { recordOf } from "./records";
import { saveSettings } from "../settings";

beforeEach(relaunch);

test("the limit of 3 holds against simultaneous saves, and deleting frees a slot", async () => {
  const results = await Promise.allSettled(
    [1, 2, 3, 4, 5].map(() => addProject()),
  );
  expect(results.map(({ reason }) => reason?.title).filter(Boolean)).toEqual(
    Array(2).fill("The free version holds 3 projects"),
  );
  expect(phone.pathsUnder("Documents")).toHaveLength(12);
  await deleteProject(allRecords()[0].project.id);
  await addProject();
  expect(allRecords()).toHaveLength(3);
});

test("a new project takes the default grid", async () => {
  await saveSettings({ defaultGrid: "fine" });
  expect(recordOf(await addProject()).alignment).toMatchObject({
    grid: "fine",
    opacity: 50,
    scale: 1,
  });
});

test("deleting a project removes its files and rows, after any shot on its way", async () => {
  const id = await addProject();
  await Promise.all([addShot(id), deleteProject(id)]);
  expect([
    phone.pathsUnder("Documents"),
    [...phone.records.keys()],
    dialogTitles(),
  ]).toEqual([[], [], []]);
});

test("the cover is the overlay, then the chosen capture, then the overlay again when that goes", async () => {
  const id = await addProject();
  const overlay = overlayThumbnail(recordOf(id).project.overlayUri);
  const captureId = await addShot(id);
  expect(coversOf(recordOf(id))[0]).toBe(overlay);
  await setCover(id, captureId);
  expect(coversOf(recordOf(id))[0]).toBe(recordOf(id).captures[0].thumbUri);
  await deleteCapture(id, captureId);
  expect([
    coversOf(recordOf(id))[0],
    recordOf(id).project.coverCaptureId,
  ]).toEqual([overlay, null]);
});

test("a replaced overlay stays for as long as a capture names it, even one still on its way", async () => {
  const id = await addProject();
  const { overlayUri } = recordOf(id).project;
  const draft = await draftOf(await oldPhoto());
  const [captureId] = await Promise.all([
    addShot(id),
    editProject(id, { name: "Chapel", note: "" }, draft),
  ]);
  expect(recordOf(id).captures[0].alignmentSnapshot.overlay.uri).toBe(
    overlayUri,
  );
  expect(phone.stored(overlayUri)).toBeDefined();
  await deleteCapture(id, captureId);
  expect(phone.stored(overlayUri)).toBeUndefined();
});

test("a new overlay of the same shape keeps the alignment; another shape starts afresh", async () => {
  const id = await addProject();
  await saveAlignment(id, { ...recordOf(id).alignment, scale: 2, opacity: 70 });
  await replaceOverlay(id, await oldPhoto(180, 120));
  expect(recordOf(id).alignment).toMatchObject({ scale: 2, opacity: 70 });
  await replaceOverlay(id, await oldPhoto(60, 90));
  expect(recordOf(id).alignment).toMatchObject({ scale: 1, opacity: 70 });
});

test("Replace overlay mends the shots whose old photo is missing, and no others", async () => {
  const id = await addProject();
  const first = recordOf(id).project.overlayUri;
  await addShot(id);
  await replaceOverlay(id, await oldPhoto());
  const matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];
  const found = autoRegistration({ matrix });
  const pinned = { ...found, origin: "pins" };
  for (const registration of [found, pinned])
    await saveRegistration(id, await addShot(id), () => registration);
  await remove(recordOf(id).project.overlayUri);
  await replaceOverlay(id, await oldPhoto(180, 120));
  await relaunch();
  const { project, captures } = recordOf(id);
  expect(
    captures.map((each) => [
      each.alignmentSnapshot.overlay.uri,
      each.registration,
    ]),
  ).toEqual([
    [project.overlayUri, pinned],
    [project.overlayUri, null],
    [first, null],
  ]);
  expect(allRecords()).toHaveLength(1);
});

test("lost thumbnails are made again at the next launch", async () => {
  const id = await addProject();
  await addShot(id);
  await addRecording(id);
  const { project, captures } = recordOf(id);
  await writeText(captures[0].fileUri, "a video that plays");
  const paths = [
    overlayThumbnail(project.overlayUri),
    ...captures.map(captureThumbnail),
  ];
  for (const path of paths) await remove(path);
  await relaunch();
  expect(paths.filter((path) => !phone.stored(path))).toEqual([]);
  expect(recordOf(id).captures.map(({ thumbUri }) => thumbUri)).toEqual(
    paths.slice(1),
  );
  expect([phone.pathsUnder("Caches"), phone.nativeObjects.size]).toEqual([
    [],
    0,
  ]);
});

test("a take keeps its number, which no later take is given", async () => {
  const id = await addProject();
  const [first, , third] = [
    await addShot(id),
    await addShot(id),
    await addShot(id),
  ];
  await deleteCapture(id, first);
  await deleteCapture(id, third);
  phone.records.clear();
  await relaunch();
  await addShot(id);
  expect(recordOf(id).captures.map(({ take }) => take)).toEqual([4, 2]);
});

test("an alignment is stored by itself", async () => {
  const id = await addProject();
  await addShot(id);
  const before = new Map([...phone.files, ...phone.records]);
  await saveAlignment(id, { ...recordOf(id).alignment, scale: 2 });
  const changed = [...phone.files, ...phone.records].filter(
    ([name, value]) => before.get(name) !== value,
  );
  expect(changed.map(([name]) => name)).toEqual([
    expect.stringMatching(/alignment\.json$/),
    expect.stringMatching(/:alignment$/),
  ]);
});

test("saving what a project already has leaves its date alone", async () => {
  const id = await addProject();
  const record = recordOf(id);
  await editProject(id, { name: " Chapel ", note: "" });
  await setCover(id, null);
  expect(recordOf(id)).toBe(record);
});

test("an alignment that failed to save stays in force, and is stored once there is room", async () => {
  const [id, other] = [await addProject(), await addProject("Other")];
  const alignment = { ...recordOf(id).alignment, scale: 1.2345 };
  phone.freeBytes = 0;
  await expect(saveAlignment(id, alignment)).rejects.toThrow();
  expect(recordOf(id).alignment).toEqual(alignment);
  phone.freeBytes = 8e9;
  await deleteProject(other);
  await relaunch();
  expect(recordOf(id).alignment).toEqual(alignment);
});

test("photos are found after iOS has moved the app's container", async () => {
  const id = await addProject();
  await addShot(id);
  const photo = await readBytes(recordOf(id).captures[0].fileUri);
  phone.files = new Map(
    [...phone.files].map(([path, bytes]) => [
      path.replace("/app-1", "/app-2"),
      bytes,
    ]),
  );
  phone.container = "/app-2";
  await relaunch();
  expect(await readBytes(recordOf(id).captures[0].fileUri)).toEqual(photo);
});
