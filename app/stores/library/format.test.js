// The samples were written by the app. They never change: a new format adds another.
import phone from "../../../test/fakes/phone";
import format1 from "../../../test/fixtures/format-1.json";
import format2 from "../../../test/fixtures/format-2.json";
import format3 from "../../../test/fixtures/format-3.json";
import {
  addProject,
  addShot,
  allRecords,
  dialogTitles,
  install,
  recordKey,
  relaunch,
  storedJson,
  storedPaths,
} from "../../../test/library";
import { readBytes } from "../../services/storage/files";
import { overlayThumbnail } from "../../utils/library/paths";
import { coversOf } from "../../utils/library/projectRecord";
import { useEntitlement } from "../entitlement";
import { useSettings } from "../settings";
import { deleteCapture, deleteProject } from "./projects";
import { recordOf } from "./records";
import { useRecovery } from "./recovery";

describe.each([
  [1, format1],
  [2, format2],
])("data of format %i", (format, sample) => {
  beforeEach(() => {
    install(sample);
    return relaunch();
  });

  test("opens whole, and can be added to", async () => {
    const [record] = allRecords();
    const { project, captures } = record;
    expect({ format, trash: [], ...record }).toMatchObject(
      sample.records[recordKey(project.id)],
    );
    expect(project.trims).toEqual({});
    expect(captures.map(({ take }) => take)).toEqual([2, 1]);
    expect(captures.map(({ kind, lat }) => [kind, lat])).toEqual([
      ["video", null],
      ["photo", 47.4575],
    ]);
    expect([
      useEntitlement.getState().isPro,
      useSettings.getState().defaultGrid,
      useRecovery.getState(),
    ]).toEqual([true, "thirds", useRecovery.getInitialState()]);
    const shown = [
      coversOf(record)[0],
      overlayThumbnail(project.overlayUri),
      ...captures.flatMap(({ fileUri, alignmentSnapshot }) => [
        fileUri,
        alignmentSnapshot.overlay.uri,
      ]),
    ];
    for (const path of shown)
      expect(Buffer.from(await readBytes(path)).toString("base64")).toBe(
        sample.files[path],
      );

    await addShot(project.id);
    await relaunch();
    expect(allRecords()[0].captures).toHaveLength(3);
    expect(allRecords()[0].captures).toEqual(expect.arrayContaining(captures));
    expect(
      Object.keys(sample.files).filter((path) => !phone.stored(path)),
    ).toEqual(format === 2 ? [`projects/${project.id}.json`] : []);
    expect(phone.records.has(recordKey(project.id))).toBe(false);
  });

  test("needs its records no longer after one launch", async () => {
    const records = allRecords();
    phone.records.clear();
    await relaunch();
    expect(allRecords()).toEqual(records);
  });
});

describe.each([
  [1, format1],
  [2, format2],
])("format %i on a full disk", (_, sample) => {
  test("can be deleted from, and its takes keep their numbers", async () => {
    install(sample);
    phone.freeBytes = 0;
    await relaunch();
    const [{ project, captures }] = allRecords();
    await deleteCapture(project.id, captures[1].id);
    await relaunch();
    expect(allRecords()[0].captures).toEqual([captures[0]]);
    await deleteProject(project.id);
    await relaunch();
    expect([allRecords(), storedPaths(), dialogTitles()]).toEqual([[], [], []]);
  });
});

describe("format 2", () => {
  const [key, stored] = Object.entries(format2.records).at(-1);
  const [video, photo] = stored.captures;
  const launchWith = (record) => {
    install({ ...format2, records: { [key]: record } });
    return relaunch();
  };

  test("marks its matches, and those before its pins, as the first matcher's", async () => {
    await launchWith(stored);
    const first = { matcherVersion: 1, verdict: null };
    expect(allRecords()[0].captures[1].registration).toEqual({
      ...photo.registration,
      ...first,
      beforePins: { ...photo.registration.beforePins, ...first },
    });
  });

  test.each([
    ["lost", undefined],
    ["damaged", "{cut"],
  ])("opens whole from its files when its record is %s", async (_, text) => {
    await launchWith(stored);
    const whole = allRecords();
    phone.reset();
    install({ ...format2, records: {} });
    if (text) phone.records.set(key, text);
    await relaunch();
    expect([allRecords(), phone.records.get(key)]).toEqual([whole, text]);
  });

  test("has the deletions finished that a kill interrupted", async () => {
    const { id } = stored.project;
    await launchWith({
      ...stored,
      captures: [photo],
      trash: [video.fileUri, photo.fileUri, "projects/"],
    });
    expect(allRecords()[0].captures).toMatchObject([{ id: photo.id }]);
    expect(storedPaths().join()).not.toContain(video.id);
    await launchWith({ format: 2, project: null, trash: [`projects/${id}`] });
    expect([allRecords(), storedPaths()]).toEqual([[], []]);
  });
});

test.each([
  ["with its index", format3.records],
  ["from its folder alone", {}],
])("format 3 opens whole %s", async (_, records) => {
  install({ ...format3, records });
  await relaunch();
  const [{ project, alignment, captures }] = allRecords();
  const asStored = (name) => storedJson(`projects/${project.id}/${name}.json`);
  expect({ format: 3, ...project }).toEqual(asStored("project"));
  expect({ format: 3, ...alignment }).toEqual(asStored("alignment"));
  expect(captures).toMatchObject([
    { take: 3, kind: "video" },
    {
      take: 1,
      lat: 47.4575,
      registration: { beforePins: { verdict: { fit: "parallax" } } },
    },
  ]);
  expect({ format: 3, ...captures[1] }).toEqual(asStored(captures[1].id));
  expect(Object.values(project.trims)).toMatchObject([{ aspect: 1.4 }]);
  for (const [path, base64] of Object.entries(format3.files))
    expect(Buffer.from(phone.stored(path)).toString("base64")).toBe(base64);
  await addShot(project.id);
  expect(allRecords()[0].captures[0].take).toBe(5);
});

test("a project of 2,000 takes a shot in as many steps as a new one, and writes as little", async () => {
  const [key, stored] = Object.entries(format1.records).at(-1);
  const photo = stored.captures[1];
  const row = JSON.stringify(photo);
  const captures = Array.from({ length: 2000 }, () =>
    JSON.parse(row.replaceAll(photo.id, crypto.randomUUID())),
  );
  const files = { ...format1.files };
  for (const { fileUri } of captures) files[fileUri] = files[photo.fileUri];
  for (const { thumbUri } of captures) files[thumbUri] = files[photo.thumbUri];
  install({
    files,
    records: {
      [key]: { ...stored, captures: [...stored.captures, ...captures] },
    },
  });
  await relaunch();
  const small = await addProject();
  const stepsOfShot = async (id) => {
    phone.steps = [];
    await addShot(id);
    return phone.steps.length;
  };
  expect(await stepsOfShot(stored.project.id)).toBe(await stepsOfShot(small));
  const lengths = [...phone.records.values()].map(({ length }) => length);
  expect(Math.max(...lengths)).toBeLessThan(30000);
  await relaunch();
  expect(recordOf(stored.project.id).captures).toHaveLength(2003);
});
