import sharp from "sharp";
import { skewedPostcard } from "../../../e2e/rig/postcard";
import { streetLongAgo } from "../../../e2e/rig/street";
import { imageRef } from "../../../test/fakes/images";
import phone from "../../../test/fakes/phone";
import {
  addProject,
  addShot,
  draftOf,
  relaunch,
  replaceOverlay,
  storedPaths,
} from "../../../test/library";
import {
  cornersOf,
  edit,
  oldPhoto,
  quarters,
  rawOf,
  storedPixels,
} from "../../../test/pictures";
import { remove } from "../../services/storage/files";
import { snapshotMatrix } from "../../utils/compare/registration";
import {
  distance,
  transformPoint,
  UNIT_CORNERS,
} from "../../utils/geometry/matrix";
import { trimAt, turnCorners } from "../../utils/geometry/trimCorners";
import { captureJson, folderOf } from "../../utils/library/paths";
import {
  coversOf,
  trimmedOverlayOf,
  trimOf,
} from "../../utils/library/projectRecord";
import { SHEET_WIDENING } from "../../utils/outline/sheet";
import { PRIORITY } from "../backgroundQueue";
import { queuePhoto } from "./captureQueue";
import { createPendingCapture } from "./captures";
import { matchCapture } from "./matching";
import { ensureOutline } from "./outlines";
import { editProject, saveAlignment, setTrim } from "./projects";
import { recordOf } from "./records";
import { draftTrim, ensurePicture } from "./trimmedPictures";

jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

const TURNED = { corners: turnCorners(UNIT_CORNERS), aspect: 2 / 3 };
const TURNED_COLOURS = ["blue", "red", "white", "green"];
const MIDDLE = {
  corners: UNIT_CORNERS.map(({ x, y }) => ({
    x: 0.25 + x / 2,
    y: 0.25 + y / 2,
  })),
  aspect: 1.5,
};

let id;
beforeEach(async () => {
  await relaunch();
  id = await addProject();
});

const overlay = () => trimmedOverlayOf(recordOf(id).project);
const pixelsAt = (path) => storedPixels(phone.stored(path));
const caches = () => storedPaths().filter((path) => path.includes("/trim-"));
const stateOf = ({ project, alignment }) => [trimOf(project), alignment];

test("the overlay and the cover are trimmed, and undoing it leaves the files as they were", async () => {
  const before = storedPaths();
  await setTrim(id, MIDDLE);
  await setTrim(id, TURNED);
  expect(caches()).toEqual([overlay().uri, coversOf(recordOf(id))[0]]);
  for (const path of caches()) {
    const picture = await pixelsAt(path);
    expect([picture.width, picture.height, cornersOf(picture)]).toEqual([
      60,
      90,
      TURNED_COLOURS,
    ]);
  }
  await setTrim(id, null);
  expect(recordOf(id).project.trims).toEqual({});
  expect(storedPaths().sort()).toEqual(before.sort());
  expect(phone.pathsUnder("Caches")).toEqual([]);
});

test("a transparent old photo stays so", async () => {
  const picture = quarters(60, 40);
  picture.data.fill(0, 0, 60 * 20 * 4);
  await replaceOverlay(id, await edit(picture).png().toBuffer());
  await setTrim(id, MIDDLE);
  const { data } = await pixelsAt(overlay().uri);
  expect([data[3], data.at(-1)]).toEqual([0, 255]);
});

test("an overlay that was never lined up starts straight, and one that was shot against stays", async () => {
  await setTrim(id, TURNED);
  expect(recordOf(id).alignment).toMatchObject({ scale: 1, rotationDeg: 0 });
  await addShot(id);
  await setTrim(id, MIDDLE);
  const { scale, rotationDeg } = recordOf(id).alignment;
  expect([scale, rotationDeg]).toEqual([
    expect.closeTo(0.5),
    expect.closeTo(90),
  ]);
  await addShot(id);
  const [second, first] = recordOf(id).captures.map(snapshotMatrix);
  expect(second).toEqual(first.map((value) => expect.closeTo(value, 6)));
});

test("a take that was shot against the whole postcard is matched by its trim", async () => {
  const { bytes, corners } = await skewedPostcard();
  await replaceOverlay(id, bytes);
  const alignment = { ...recordOf(id).alignment, scale: 1.5, rotationDeg: -5 };
  const pending = createPendingCapture(alignment, "landscape");
  const picture = imageRef(await rawOf(sharp(await streetLongAgo())));
  await queuePhoto(pending, { picture, turnDeg: 0, orientation: "landscape" });
  await setTrim(id, trimAt(corners, { width: 1600, height: 1200 }));
  await matchCapture(pending, { priority: PRIORITY.urgent });
  const { matrix } = recordOf(id).captures[0].registration;
  for (const [at, corner] of corners.entries())
    expect(
      distance(transformPoint(matrix, corner), UNIT_CORNERS[at]),
    ).toBeLessThan(0.003);
});

test("a take whose JSON is lost is taken to be against the project's trim", async () => {
  await setTrim(id, MIDDLE);
  await addShot(id);
  await remove(captureJson(recordOf(id).captures[0]));
  phone.records.clear();
  await relaunch();
  expect(recordOf(id).captures[0].alignmentSnapshot.trim).toEqual(MIDDLE);
});

test("lost or emptied caches come back, at launch or when they are wanted", async () => {
  await setTrim(id, TURNED);
  const before = caches();
  await remove(folderOf(overlay().uri));
  await relaunch();
  expect(caches()).toEqual(before);
  phone.stored(overlay().uri).fill(0);
  const path = await ensurePicture(overlay());
  expect(cornersOf(await pixelsAt(path))).toEqual(TURNED_COLOURS);
});

test("each trim has an outline of its own", async () => {
  await replaceOverlay(id, await oldPhoto(600, 400));
  await ensureOutline(overlay());
  await setTrim(id, TURNED);
  const { width, height } = await pixelsAt(await ensureOutline(overlay()));
  expect(width / height / SHEET_WIDENING).toBeCloseTo(2 / 3, 1);
});

test("a replaced old photo keeps its trim for its takes, and a better scan keeps the alignment", async () => {
  await setTrim(id, MIDDLE);
  await saveAlignment(id, { ...recordOf(id).alignment, scale: 0.7 });
  await addShot(id);
  const { overlayUri } = recordOf(id).project;
  const draft = await draftOf(await oldPhoto(120, 180));
  const trim = { ...TURNED, aspect: 1.5 };
  const trimmed = await draftTrim({ ...draft, file: draft.original }, trim);
  await editProject(id, { name: "Chapel", note: "" }, draft, trimmed);
  const { project, alignment } = recordOf(id);
  expect([trimOf(project, overlayUri), trimOf(project)]).toEqual([
    MIDDLE,
    trim,
  ]);
  expect(alignment.scale).toBe(0.7);
  expect(cornersOf(await pixelsAt(overlay().uri))).toEqual(TURNED_COLOURS);
});

test("a fault, a full disk or a kill at any step leaves the old trim or the new, each with its own alignment", async () => {
  await addShot(id);
  await setTrim(id, MIDDLE);
  const [before, restore] = [stateOf(recordOf(id)), phone.snapshot()];
  phone.steps = [];
  await setTrim(id, TURNED);
  const [after, steps] = [stateOf(recordOf(id)), [...phone.steps]];
  for (const kind of ["error", "full", "kill"])
    for (const at of steps.keys()) {
      restore();
      await relaunch();
      Object.assign(phone, { steps: [], fault: { at, kind } });
      const isSaved = await setTrim(id, TURNED).then(
        () => true,
        () => false,
      );
      phone.freeBytes = 8e9;
      await relaunch();
      const allowed =
        kind === "kill" ? [before, after] : [isSaved ? after : before];
      expect(allowed).toContainEqual(stateOf(recordOf(id)));
      expect(storedPaths()).toContain(overlay().uri);
    }
});
