// The samples were written by the app. They never change: a new format adds another.
import phone from "../../../test/fakes/phone";
import format1 from "../../../test/fixtures/format-1.json";
import format2 from "../../../test/fixtures/format-2.json";
import {
  addShot,
  allRecords,
  install,
  recordKey,
  relaunch,
} from "../../../test/library";
import { readBytes } from "../../services/storage/files";
import { overlayThumbnail } from "../../utils/library/paths";
import { coverOf } from "../../utils/library/projectRecord";
import { useEntitlement } from "../entitlement";
import { useSettings } from "../settings";
import { deleteCapture } from "./projects";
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
    expect({ format, ...record }).toMatchObject(
      sample.records[recordKey(project.id)],
    );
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
      coverOf(record),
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
    ).toEqual([]);
  });

  test("needs its records no longer after one launch", async () => {
    const records = allRecords();
    phone.records.clear();
    await relaunch();
    expect(allRecords()).toEqual(records);
  });
});

test("a full project of format 1 opens whole and can be deleted from, though migration lengthens it", async () => {
  const [key, stored] = Object.entries(format1.records).at(-1);
  const [video, photo] = stored.captures;
  const row = JSON.stringify(photo);
  const captures = Array.from({ length: 1895000 / (row.length + 1) }, () =>
    JSON.parse(row.replaceAll(photo.id, crypto.randomUUID())),
  );
  captures.unshift(video, photo);
  install({ ...format1, records: { [key]: { ...stored, captures } } });
  // Its sidecars would only make the test slow.
  const noSidecars = { at: "write", kind: "error" };
  await relaunch(noSidecars);
  expect(phone.records.get(key).length).toBeGreaterThan(1900000);

  await deleteCapture(stored.project.id, captures[0].id);
  await relaunch(noSidecars);
  const idsOf = (list) => list.map(({ id }) => id);
  expect(idsOf(allRecords()[0].captures)).toEqual(idsOf(captures.slice(1)));
});
