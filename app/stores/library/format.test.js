// The sample was written by the app. It never changes: a new format adds another.
import phone from "../../../test/fakes/phone";
import sample from "../../../test/fixtures/format-1.json";
import { addShot, allRecords, relaunch } from "../../../test/library";
import { readBytes } from "../../services/storage/files";
import { overlayThumbnail } from "../../utils/library/paths";
import { coverOf } from "../../utils/library/projectRecord";
import { useEntitlement } from "../entitlement";
import { useSettings } from "../settings";

test("data of format 1 opens whole, and can be added to", async () => {
  for (const [key, record] of Object.entries(sample.records))
    phone.records.set(key, JSON.stringify(record));
  for (const [path, base64] of Object.entries(sample.files))
    phone.files.set(
      `${phone.container}/Documents/${path}`,
      new Uint8Array(Buffer.from(base64, "base64")),
    );
  await relaunch();

  const [record] = allRecords();
  const { project, captures } = record;
  expect({ format: 1, ...record }).toMatchObject(
    sample.records[`rephotography:project:${project.id}`],
  );
  expect(captures.map(({ kind, lat }) => [kind, lat])).toEqual([
    ["video", null],
    ["photo", 47.4575],
  ]);
  expect([
    useEntitlement.getState().isPro,
    useSettings.getState().defaultGrid,
  ]).toEqual([true, "thirds"]);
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
  expect(allRecords()[0].captures.slice(1)).toEqual(captures);
  expect(
    Object.keys(sample.files).filter((path) => !phone.stored(path)),
  ).toEqual([]);
});
