import phone from "../../../test/fakes/phone";
import format1 from "../../../test/fixtures/format-1.json";
import {
  addProject,
  addRecording,
  addShot,
  allRecords,
  dialogTitles,
  install,
  lateFix,
  recordKey,
  relaunch,
  replaceOverlay,
  storedJson,
  storedPaths,
} from "../../../test/library";
import { oldPhoto } from "../../../test/pictures";
import { remove, writeText } from "../../services/storage/files";
import { captureJson, folderOf, projectJson } from "../../utils/library/paths";
import { overlayOf } from "../../utils/library/projectRecord";
import { isCapture } from "../../utils/library/schema";
import { saveEntitlement } from "../entitlement";
import { startUp } from "../startup";
import { refreshCapture, saveRegistration } from "./captures";
import {
  deleteCapture,
  deleteProject,
  editProject,
  hasFreeSlot,
  saveAlignment,
  setCover,
} from "./projects";
import { recordOf, useRecords } from "./records";
import { useRecovery } from "./recovery";

const NOTHING = { projects: 0, captures: 0, newer: 0 };
const REGISTRATION = {
  matrix: [1, 0, 0.1, 0, 1, -0.1, 0, 0, 1],
  origin: "pins",
  inUse: true,
  pins: [{ from: { x: 0.2, y: 0.3 }, to: { x: 0.3, y: 0.2 } }],
  matcherVersion: 1,
  verdict: null,
  beforePins: null,
};

const undated = (record) => ({
  ...record,
  project: { ...record.project, updatedAt: null },
});

/** The path and value of each field, at any depth. */
const fieldsOf = (object, path = []) =>
  Object.entries(object).flatMap(([name, value]) => [
    [[...path, name], value],
    ...(value instanceof Object ? fieldsOf(value, [...path, name]) : []),
  ]);

function withField(text, path, value) {
  const record = JSON.parse(text);
  path.slice(0, -1).reduce((part, name) => part[name], record)[path.at(-1)] =
    value;
  return JSON.stringify(record);
}

describe("a project with all that can be stored", () => {
  let id;
  let record;
  beforeEach(async () => {
    await relaunch();
    id = await addProject();
    await addShot(id, { fix: { lat: -33.85678912345, lon: 151.2153 } });
    await replaceOverlay(id, await oldPhoto(60, 90));
    await saveAlignment(id, {
      ...recordOf(id).alignment,
      scale: 2,
      outline: true,
    });
    const shot = await addShot(id, lateFix());
    await saveRegistration(id, shot, () => REGISTRATION);
    await setCover(id, shot);
    await deleteCapture(id, await addShot(id));
    await editProject(id, { name: "Kőhegy 京都 🏰", note: "From below" });
    await addRecording(id);
    record = undated(recordOf(id));
  });

  test("needs no write and no notice at a plain launch", async () => {
    await relaunch();
    expect(useRecovery.getState()).toEqual(NOTHING);
    expect(
      phone.steps.filter((step) => /record|write|move/.test(step)),
    ).toEqual([]);
  });

  test("comes back from its files alone, and says so once", async () => {
    const paths = storedPaths().sort();
    phone.records.clear();
    await relaunch();
    expect(allRecords().map(undated)).toEqual([record]);
    expect(useRecovery.getState()).toEqual({
      ...NOTHING,
      projects: 1,
      captures: 3,
    });
    await relaunch();
    expect(allRecords().map(undated)).toEqual([record]);
    expect([useRecovery.getState(), storedPaths().sort()]).toEqual([
      NOTHING,
      paths,
    ]);
  });

  test.each([
    "",
    "{",
    '{"format":3,"value":[7,null]}',
    '{"format":3,"value":7}',
    7,
    {},
  ])("loses nothing when any one record holds %j", async (bad) => {
    for (const key of [...phone.records.keys(), recordKey(id)]) {
      phone.records.set(key, bad);
      await relaunch();
      expect([allRecords().map(undated), dialogTitles()]).toEqual([
        [record],
        [],
      ]);
    }
  });

  test("mends a JSON that is cut short from the index, and keeps its text until the project goes", async () => {
    const path = projectJson(id);
    await writeText(path, '{"format":3,"id');
    await relaunch();
    expect(allRecords().map(undated)).toEqual([record]);
    expect(storedJson(path).name).toBe(record.project.name);
    expect(String(Buffer.from(phone.stored(`${path}.damaged`)))).toBe(
      '{"format":3,"id',
    );
    await deleteProject(id);
    expect([storedPaths(), [...phone.records.keys()]]).toEqual([[], []]);
  });

  test("sets aside a capture's damaged JSON that the launch had no need to read", async () => {
    const pinned = record.captures[1];
    const path = captureJson(pinned);
    await writeText(path, "{cut");
    await relaunch();
    await saveRegistration(id, pinned.id, () => null);
    expect(storedJson(path)).toEqual({
      format: 3,
      ...pinned,
      registration: null,
    });
    expect(String(Buffer.from(phone.stored(`${path}.damaged`)))).toBe("{cut");
  });

  test("keeps its pins when a verdict is bad", async () => {
    const path = captureJson(record.captures[1]);
    await writeText(
      path,
      withField(JSON.stringify(storedJson(path)), ["registration", "verdict"], {
        fit: "?",
      }),
    );
    phone.records.clear();
    await relaunch();
    expect(allRecords().map(undated)).toEqual([record]);
  });

  test("takes nothing from an older copy of the records", async () => {
    const other = await addProject("Other");
    const older = new Map(phone.records);
    const [video, pinned] = record.captures;
    await deleteProject(other);
    await deleteCapture(id, video.id);
    await addShot(id);
    await saveRegistration(id, pinned.id, () => null);
    await saveAlignment(id, { ...record.alignment, scale: 3 });
    await editProject(id, { name: "Renamed", note: "" });
    const latest = allRecords();
    phone.records = older;
    await relaunch();
    await refreshCapture(pinned);
    expect(allRecords()).toEqual(latest);
    expect([...phone.records].join()).not.toMatch(
      RegExp(`${other}|${video.id}`),
    );
  });

  test("keeps the rows of missing files, which can be deleted", async () => {
    const [, photo] = record.captures;
    await remove(photo.fileUri);
    await remove(folderOf(record.project.overlayUri));
    await relaunch();
    expect([allRecords().map(undated), useRecovery.getState()]).toEqual([
      [record],
      NOTHING,
    ]);
    await deleteCapture(id, photo.id);
    await relaunch();
    expect(recordOf(id).captures).toHaveLength(2);
    expect(storedPaths().filter((path) => path.includes(photo.id))).toEqual([]);
  });

  test("is left untouched when it is from a newer version", async () => {
    await writeText(projectJson(id), '{"format":4}');
    const disk = [new Map(phone.records), new Map(phone.files)];
    await relaunch();
    expect([allRecords(), useRecovery.getState()]).toEqual([
      [],
      { ...NOTHING, newer: 1 },
    ]);
    expect([phone.records, phone.files]).toEqual(disk);
  });
});

describe("a project of format 1, which has no JSON files,", () => {
  const [key, stored] = Object.entries(format1.records).at(-1);
  const text = JSON.stringify(stored);
  const { id } = stored.project;
  const [video, photo] = stored.captures;
  beforeEach(() => install(format1));

  test("comes back without its record, under a plain name, with what its files tell", async () => {
    phone.modified.set(
      `${phone.container}/Documents/${video.fileUri}`,
      Date.parse(video.takenAt),
    );
    phone.records.clear();
    await relaunch();
    const overlay = overlayOf(stored.project);
    const told = (capture) => ({
      ...capture,
      alignmentSnapshot: { overlay, scale: 1 },
    });
    expect(overlayOf(recordOf(id).project)).toEqual(overlay);
    expect(recordOf(id)).toMatchObject({
      project: { name: "Recovered project" },
      captures: [
        { ...told(video), width: null, height: null, durationMs: null },
        { ...told(photo), takenAt: "2027-01-06T08:28:05.000Z" },
      ],
    });
  });

  test("gives an old photo that nothing places a project of its own", async () => {
    phone.records.clear();
    await relaunch();
    await relaunch();
    const shown = allRecords().map(({ project }) =>
      Buffer.from(phone.stored(project.overlayUri)).toString("base64"),
    );
    expect(shown.sort()).toEqual(
      stored.captures
        .map(
          ({ alignmentSnapshot }) =>
            format1.files[alignmentSnapshot.overlay.uri],
        )
        .sort(),
    );
  });

  test("loses only the field that is bad", async () => {
    const restore = phone.snapshot();
    const values = fieldsOf(stored).filter(
      ([path, value]) => !(value instanceof Object) && path[0] !== "format",
    );
    for (const [path] of values) {
      restore();
      phone.records.set(key, withField(text, path, { bad: true }));
      await relaunch();
      const found = new Map(
        fieldsOf(recordOf(id)).map(([each, value]) => [String(each), value]),
      );
      const changed = values.filter(
        ([each, value]) => each !== path && found.get(String(each)) !== value,
      );
      expect([path, changed, recordOf(id).captures.every(isCapture)]).toEqual([
        path,
        [],
        true,
      ]);
    }
  });

  test("shows its photos when its record is cut short, and keeps that text until the project goes", async () => {
    const cut = text.slice(0, text.indexOf(photo.takenAt));
    phone.records.set(key, cut);
    await relaunch();
    await relaunch();
    expect(recordOf(id).captures).toHaveLength(2);
    expect(recordOf(id).captures.at(-1)).toMatchObject({ lat: photo.lat });
    expect(phone.records.get(key)).toBe(cut);
    await deleteProject(id);
    expect(phone.records.has(key)).toBe(false);
  });

  test("is shown but not written over when its record fails to read for once", async () => {
    await relaunch({ at: "getItem", kind: "error" });
    expect(recordOf(id).captures).toHaveLength(2);
    await relaunch();
    expect(recordOf(id).project).toMatchObject(stored.project);
  });
});

test("recovered projects open beyond the free limit, and deleted ones stay deleted", async () => {
  await relaunch();
  await saveEntitlement({ isPro: true });
  for (const name of "ABCD") await addProject(name);
  await deleteProject(await addProject("E"));
  await saveEntitlement({ isPro: false });
  phone.records.clear();
  await relaunch();
  expect(
    allRecords()
      .map(({ project }) => project.name)
      .sort(),
  ).toEqual([..."ABCD"]);
  for (const { project } of allRecords()) await addShot(project.id);
  expect([dialogTitles(), hasFreeSlot()]).toEqual([[], false]);
});

test("a large library shows its 12 latest projects first", async () => {
  await relaunch();
  await saveEntitlement({ isPro: true });
  const ids = [];
  for (let count = 0; count < 14; count++)
    ids.push(await addProject(`${count}`));
  await addShot(ids[0]);
  useRecords.setState(useRecords.getInitialState());
  const shown = [];
  const stop = useRecords.subscribe(({ records }) =>
    shown.push(Object.keys(records).at(-1)),
  );
  await (
    await startUp()
  ).finishing;
  stop();
  expect(shown.slice(12)).toEqual([ids[2], ids[1]]);
});
