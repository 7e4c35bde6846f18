import phone from "../../../test/fakes/phone";
import {
  addProject,
  addShot,
  allRecords,
  dialogTitles,
  draftOf,
  relaunch,
} from "../../../test/library";
import { oldPhoto } from "../../../test/pictures";
import { readBytes } from "../../services/storage/files";
import { overlayThumbnail } from "../../utils/library/paths";
import { coverOf } from "../../utils/library/projectRecord";
import {
  deleteCapture,
  deleteProject,
  editProject,
  saveAlignment,
  setCover,
} from "./projects";
import { changeRecord, recordOf, useRecords } from "./records";
import { saveSettings, useSettings } from "../settings";

const keyOf = (id) => `rephotography:project:${id}`;
const replaceOverlay = async (id, ...size) =>
  editProject(
    id,
    { name: "Chapel", note: "" },
    await draftOf(await oldPhoto(...size)),
  );

beforeEach(relaunch);

test("the limit of 3 holds against simultaneous saves, and deleting frees a slot", async () => {
  const results = await Promise.allSettled(
    [1, 2, 3, 4, 5].map(() => addProject()),
  );
  expect(results.map(({ reason }) => reason?.title).filter(Boolean)).toEqual(
    Array(2).fill("The free version holds 3 projects"),
  );
  expect(phone.pathsUnder("Documents")).toHaveLength(6);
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
  expect(coverOf(recordOf(id))).toBe(overlay);
  await setCover(id, captureId);
  expect(coverOf(recordOf(id))).toBe(recordOf(id).captures[0].thumbUri);
  await deleteCapture(id, captureId);
  expect([coverOf(recordOf(id)), recordOf(id).project.coverCaptureId]).toEqual([
    overlay,
    null,
  ]);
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
  await replaceOverlay(id, 180, 120);
  expect(recordOf(id).alignment).toMatchObject({ scale: 2, opacity: 70 });
  await replaceOverlay(id, 60, 90);
  expect(recordOf(id).alignment).toMatchObject({ scale: 1, opacity: 70 });
});

test("a record that Android could not read back is refused", async () => {
  const id = await addProject();
  await addShot(id);
  const crowd = (record) => ({
    ...record,
    captures: Array(4000).fill(record.captures[0]),
  });
  await expect(changeRecord(id, crowd)).rejects.toMatchObject({
    title: "This project is full",
  });
  await relaunch();
  expect(recordOf(id).captures).toHaveLength(1);
});

describe("no photo is deleted by", () => {
  let id;
  let other;
  let files;
  beforeEach(async () => {
    [id, other] = [await addProject(), await addProject("Other")];
    await addShot(id);
    files = phone.pathsUnder("Documents").length;
  });
  afterEach(() => expect(phone.pathsUnder("Documents")).toHaveLength(files));

  test("a moved container", async () => {
    phone.files = new Map(
      [...phone.files].map(([path, bytes]) => [
        path.replace("/app-1", "/app-2"),
        bytes,
      ]),
    );
    phone.container = "/app-2";
    await relaunch();
    expect(
      (await readBytes(recordOf(id).captures[0].fileUri)).length,
    ).toBeGreaterThan(0);
  });

  test.each([
    ["cut off", (text) => text.slice(0, 100)],
    ["of a later format", (text) => text.replace('"format":1', '"format":2')],
    ["missing a field", (text) => text.replace('"scale":1,', "")],
    ["null", () => "null"],
  ])("a record that is %s, which is left as it is", async (_, spoil) => {
    const spoilt = spoil(phone.records.get(keyOf(id)));
    phone.records.set(keyOf(id), spoilt);
    await relaunch();
    await editProject(other, { name: "Still works", note: "" });
    expect(Object.keys(useRecords.getState().records)).toEqual([other]);
    expect([
      useRecords.getState().unreadable,
      phone.records.get(keyOf(id)),
    ]).toEqual([1, spoilt]);
  });

  test("an emptied AsyncStorage", async () => {
    phone.records.clear();
    await relaunch();
    expect(allRecords()).toEqual([]);
  });
});

test("unreadable settings are set aside before they are written over, and write no position meanwhile", async () => {
  phone.records.set("rephotography:settings", "{broken");
  await relaunch();
  expect(useSettings.getState().embedLocation).toBe(false);
  await saveSettings({ defaultGrid: "thirds" });
  expect([...phone.records.values()]).toContain("{broken");
});
