import sharp from "sharp";
import phone from "../../../test/fakes/phone";
import {
  addProject,
  addShot,
  allRecords,
  relaunch,
  replaceOverlay,
  storedPaths,
} from "../../../test/library";
import { edit, oldPhoto, storedPixels } from "../../../test/pictures";
import { toUserError } from "../../services/storage/diskSpace";
import {
  moveToStorage,
  remove,
  writeTempFile,
} from "../../services/storage/files";
import { overlayOutline } from "../../utils/library/paths";
import { overlayOf } from "../../utils/library/projectRecord";
import { SHEET_WIDENING } from "../../utils/outline/sheet";
import { withJobsHeld } from "../backgroundQueue";
import { ensureOutline } from "./outlines";
import { deleteProject } from "./projects";
import { recordOf } from "./records";

const outlinesOnDisk = () =>
  storedPaths().filter((path) => path.endsWith(".png"));
const tempFiles = () => phone.pathsUnder("Caches");
const jobsRun = () =>
  phone.steps.filter((step) => step === "background").length;
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

let id, overlay, path;
beforeEach(async () => {
  await relaunch();
  id = await addProject("Chapel", await oldPhoto(400, 40));
  overlay = overlayOf(recordOf(id).project);
  path = overlayOutline(overlay.uri);
  phone.steps = [];
});

test("it is a transparent PNG, drawn once however often it is asked for", async () => {
  expect(
    await Promise.all([ensureOutline(overlay), ensureOutline(overlay)]),
  ).toEqual([path, path]);
  expect(phone.steps.filter((step) => step === "write")).toHaveLength(1);
  const { data, width, height } = await storedPixels(phone.stored(path));
  const alphaAt = (x, y) => data[4 * (y * width + x) + 3];
  expect(width / height).toBe(10 * SHEET_WIDENING);
  expect([
    alphaAt(width / 4, height / 4),
    alphaAt(width / 4, height / 2),
  ]).toEqual([0, 255]);
  expect(tempFiles()).toEqual([]);
  await relaunch();
  await ensureOutline(overlay);
  expect(jobsRun()).toBe(0);
});

test.each([
  ["emptied", (bytes) => bytes.slice(0, 0)],
  ["cut off", (bytes) => bytes.slice(0, -5)],
  ["wrong in its first byte", (bytes) => bytes.with(0, 0)],
  [
    "wrong in one bit of its pixels",
    (bytes) => bytes.with(-40, bytes.at(-40) ^ 1),
  ],
  ["a lone drawing", (bytes) => sharp(bytes).resize(400, 40).png().toBuffer()],
  ["lost", () => null],
])("a file that is %s is drawn again", async (_, damage) => {
  const whole = phone.stored(await ensureOutline(overlay));
  const damaged = await damage(whole);
  await remove(path);
  if (damaged) await moveToStorage(await writeTempFile(damaged, "png"), path);
  await ensureOutline(overlay);
  expect(phone.stored(path)).toEqual(whole);
});

describe.each([
  ["its project is deleted", () => deleteProject(id)],
  [
    "its overlay is replaced, though a shot keeps the old one",
    async () => replaceOverlay(id, await oldPhoto()),
  ],
])("when %s", (_, drop) => {
  beforeEach(() => addShot(id));

  test("the outline goes", async () => {
    await ensureOutline(overlay);
    await drop();
    expect(outlinesOnDisk()).toEqual([]);
  });

  test("an outline that is under way is not kept", async () => {
    const drawing = ensureOutline(overlay);
    while (jobsRun() === 0) await nextTurn();
    await withJobsHeld(drop);
    phone.steps = [];
    await drawing;
    expect(phone.steps).toContain("write");
    expect([...outlinesOnDisk(), ...tempFiles()]).toEqual([]);
  });
});

test("no work is done while a shot is being stored", async () => {
  const shooting = addShot(id);
  const drawing = ensureOutline(overlay);
  await shooting;
  expect(jobsRun()).toBe(0);
  expect(phone.stored(await drawing)).toBeDefined();
});

test("recovery never takes it for a photo", async () => {
  await ensureOutline(overlay);
  phone.records.clear();
  await relaunch();
  expect(allRecords()).toMatchObject([
    { project: { overlayUri: overlay.uri }, captures: [] },
  ]);
  expect(outlinesOnDisk()).toEqual([path]);

  phone.records.clear();
  for (const each of storedPaths()) if (each !== path) await remove(each);
  await relaunch();
  expect([...allRecords(), ...storedPaths()]).toEqual([]);
});

test("a fault at any step leaves a whole file or none, and a full disk is named", async () => {
  const whole = phone.stored(await ensureOutline(overlay));
  for (const at of [...phone.steps].keys())
    for (const kind of ["error", "full", "kill"]) {
      await remove(path);
      Object.assign(phone, { steps: [], fault: { at, kind } });
      const told = await ensureOutline(overlay).then(
        () => null,
        (error) => toUserError(error, "It failed").title,
      );
      Object.assign(phone, { freeBytes: 8e9, fault: null });
      if (phone.isDead) await relaunch();
      expect({
        at,
        kind,
        told,
        file: phone.stored(path),
        left: tempFiles(),
      }).toEqual({
        at,
        kind,
        told: told && (kind === "full" ? "Not enough space" : "It failed"),
        file: told ? undefined : whole,
        left: [],
      });
    }
});

test("a wholly transparent picture is said to have no outline", async () => {
  const clear = { data: Buffer.alloc(4 * 400 * 40), width: 400, height: 40 };
  const { project } = recordOf(
    await addProject("Clear", await edit(clear).png().toBuffer()),
  );
  await expect(ensureOutline(overlayOf(project))).rejects.toThrow(
    "No clear edges",
  );
});
