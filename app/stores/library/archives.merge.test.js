// Two phones have the same project, and both go on working.
import { exportedZip, importZip } from "../../../test/archives";
import phone from "../../../test/fakes/phone";
import {
  addProject,
  addShot,
  allRecords,
  relaunch,
  replaceOverlay,
  storedPaths,
} from "../../../test/library";
import { edit, quarters } from "../../../test/pictures";
import { remove } from "../../services/storage/files";
import { UNIT_CORNERS } from "../../utils/geometry/matrix";
import { importWords } from "../../utils/library/importWords";
import { alignmentAfterTrim } from "../../utils/library/overlayChange";
import { trimOf } from "../../utils/library/projectRecord";
import { captureOf } from "./captures";
import { savePins } from "./matching";
import {
  changeProject,
  deleteCapture,
  saveAlignment,
  setTrim,
} from "./projects";
import { recordOf } from "./records";

jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

const TRIM = {
  corners: UNIT_CORNERS.map(({ x, y }) => ({ x: 0.2 + x / 2, y: 0.2 + y / 2 })),
  aspect: 1.5,
};
const PINS = [{ from: { x: 0.2, y: 0.3 }, to: { x: 0.3, y: 0.2 } }];

let id, first, phones, current;

/** Takes up phone "a" or "b", a minute later. */
async function on(name) {
  phones[current] = phone.snapshot();
  phones[(current = name)]();
  jest.advanceTimersByTime(60000);
  await relaunch();
}

/** Resolves to what the user is told. The result must outlive the index. */
async function send(from, to) {
  await on(from);
  const zip = await exportedZip(id);
  await on(to);
  const words = importWords(await importZip(zip));
  const records = allRecords();
  phone.records.clear();
  await relaunch();
  expect(allRecords()).toEqual(records);
  return words;
}

const align = (fields) =>
  saveAlignment(id, { ...recordOf(id).alignment, ...fields });
const takes = () => recordOf(id).captures.map((each) => [each.take, each.id]);
const pins = () => captureOf(id, first).registration?.pins;
const png = () => edit(quarters(60, 40)).png().toBuffer();

beforeEach(async () => {
  [phones, current] = [{ b: phone.snapshot() }, "a"];
  await relaunch();
  id = await addProject();
  first = await addShot(id);
  expect(await send("a", "b")).toBe("Imported “Chapel”, with 1 capture.");
});

test("keeps the new takes of both, and renumbers only a newcomer whose number is taken", async () => {
  const ofB = await addShot(id);
  await on("a");
  const ofA = [await addShot(id), await addShot(id)];
  expect(await send("a", "b")).toBe(
    "“Chapel”: added 2 captures; renumbered 1.",
  );
  const merged = [
    [4, ofA[0]],
    [3, ofA[1]],
    [2, ofB],
    [1, first],
  ];
  expect(takes()).toEqual(merged);
  expect(await send("a", "b")).toMatch("nothing newer");
  expect(takes()).toEqual(merged);
});

test("takes each part from the phone that changed it last, whoever shot last", async () => {
  await changeProject(id, { name: "Early", note: "From B" });
  await align({ scale: 2 });
  await on("a");
  await changeProject(id, { name: "Late" });
  await align({ scale: 3 });
  await savePins(captureOf(id, first), PINS);
  await on("b");
  await deleteCapture(id, await addShot(id));

  const expectLatest = () =>
    expect([recordOf(id), pins()]).toMatchObject([
      { project: { name: "Late", note: "From B" }, alignment: { scale: 3 } },
      PINS,
    ]);
  expect(await send("b", "a")).toBe("“Late”: updated its note.");
  expectLatest();
  expect(await send("a", "b")).toBe(
    "“Late”: updated its name, alignment, matches.",
  );
  expectLatest();
});

test("does not bring back a trim or pins that were undone since", async () => {
  await setTrim(id, TRIM);
  await savePins(captureOf(id, first), PINS);
  await send("b", "a");
  expect([trimOf(recordOf(id).project), pins()]).toEqual([TRIM, PINS]);
  jest.advanceTimersByTime(1000);
  await setTrim(id, null);
  await savePins(captureOf(id, first), []);
  expect(await send("b", "a")).toMatch("nothing newer");
  await send("a", "b");
  expect([trimOf(recordOf(id).project), pins()]).toEqual([null, undefined]);
});

test("carries a later alignment over to the other phone's trim", async () => {
  await setTrim(id, TRIM);
  await on("a");
  await align({ scale: 2, offsetX: 0.1 });
  const expected = alignmentAfterTrim(recordOf(id), TRIM);
  await send("b", "a");
  expect(recordOf(id).alignment).toEqual(expected);
});

test("takes a replaced old photo, and keeps the one that a take was shot against", async () => {
  const before = recordOf(id).project.overlayUri;
  await replaceOverlay(id, await png());
  const after = recordOf(id).project.overlayUri;
  expect(await send("a", "b")).toMatch("nothing newer");
  expect(await send("b", "a")).toMatch("updated its old photo");
  expect(recordOf(id).project.overlayUri).toBe(after);
  expect(storedPaths()).toEqual(expect.arrayContaining([before, after]));
});

test("brings back a deleted take, and files that went missing", async () => {
  await deleteCapture(id, first);
  await send("a", "b");
  expect(takes()).toEqual([[1, first]]);
  const lost = [captureOf(id, first).fileUri, recordOf(id).project.overlayUri];
  for (const path of lost) await remove(path);
  expect(await send("a", "b")).toBe("“Chapel”: restored 2 files.");
  expect(storedPaths()).toEqual(expect.arrayContaining(lost));
});

test.each(["kill", "full", "error"])(
  "a fault (%s) at any step loses nothing, and a second try ends the job",
  async (kind) => {
    await changeProject(id, { name: "From B" });
    await replaceOverlay(id, await png());
    await addShot(id);
    const zip = await exportedZip(id);
    await on("a");
    await addShot(id);
    const [before, paths, restore] = [takes(), storedPaths(), phone.snapshot()];
    phone.steps = [];
    await importZip(zip);
    const [merged, { length }] = [allRecords(), phone.steps];
    for (let at = 0; at < length; at++) {
      restore();
      await relaunch();
      Object.assign(phone, { steps: [], fault: { at, kind } });
      await importZip(zip).catch(() => {});
      phone.freeBytes = 8e9;
      await relaunch();
      expect(takes()).toEqual(expect.arrayContaining(before));
      expect(storedPaths()).toEqual(expect.arrayContaining(paths));
      await importZip(zip);
      expect([at, allRecords()]).toEqual([at, merged]);
    }
  },
);
