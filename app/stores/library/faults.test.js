// Each step of each job is failed in turn, in three ways, and the app is started again.
import phone from "../../../test/fakes/phone";
import format1 from "../../../test/fixtures/format-1.json";
import format2 from "../../../test/fixtures/format-2.json";
import {
  addProject,
  addRecording,
  addShot,
  allRecords,
  dialogTitles,
  install,
  lateFix,
  relaunch,
  replaceOverlay,
  storedPaths,
} from "../../../test/library";
import { edit, quarters } from "../../../test/pictures";
import { isWholeJpeg } from "../../utils/formats/jpeg";
import {
  alignmentJson,
  captureJson,
  folderOf,
  overlayThumbnail,
  projectJson,
} from "../../utils/library/paths";
import { useCaptureQueue } from "./captureQueue";
import { withErrorDialog } from "../messages";
import { deleteCapture, deleteProject } from "./projects";
import { recordOf } from "./records";
import { saveSettings } from "../settings";

// A notice's timer would outlive the tests.
jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

const png = () => edit(quarters(60, 40)).png().toBuffer();

const JOBS = {
  capture: (id) => addShot(id),
  "capture with a late position": (id) => addShot(id, lateFix()),
  video: addRecording,
  import: async () => addProject("New", await png()),
  "replace overlay": async (id) => replaceOverlay(id, await png()),
  "delete capture": (id) => deleteCapture(id, recordOf(id).captures[0].id),
  "delete project": deleteProject,
};

const namedFiles = () =>
  allRecords().flatMap(({ project, captures }) => [
    projectJson(project.id),
    alignmentJson(project.id),
    project.overlayUri,
    overlayThumbnail(project.overlayUri),
    ...captures.flatMap((capture) => [
      captureJson(capture),
      capture.fileUri,
      capture.thumbUri ?? capture.fileUri,
      capture.alignmentSnapshot.overlay.uri,
    ]),
  ]);

function faultsOnDisk() {
  const named = namedFiles();
  const overlayFolders = named
    .filter((path) => path.split("/").length === 4)
    .map(folderOf);
  return {
    missing: named.filter((path) => !phone.stored(path)),
    cutOff: storedPaths().filter(
      (path) => path.endsWith(".jpg") && !isWholeJpeg(phone.stored(path)),
    ),
    outOfReach: storedPaths().filter(
      (path) =>
        path.includes("/") &&
        !named.includes(path) &&
        !overlayFolders.includes(folderOf(path)),
    ),
  };
}
const NO_FAULTS = { missing: [], cutOff: [], outOfReach: [] };

/** The ids of all that the user can open. */
const reachable = () =>
  allRecords()
    .flatMap(({ project, captures }) => [
      project.id,
      project.overlayUri.split("/")[2],
      ...captures.map(({ id }) => id),
    ])
    .sort();

const capturesOnDisk = () =>
  storedPaths().flatMap(
    (path) => /([\w-]{36})(\.located)?\.(jpg|mp4)$/.exec(path)?.[1] ?? [],
  );

async function libraryOfOneShot() {
  await relaunch();
  const id = await addProject();
  await addShot(id);
  return { id, before: reachable(), restore: phone.snapshot() };
}

const faultsIn = (steps, kinds) =>
  steps.flatMap((step, at) => kinds.map((kind) => ({ at, kind, step })));

async function runWith(fault, work) {
  Object.assign(phone, { steps: [], fault });
  await work();
  const steps = [...phone.steps];
  Object.assign(phone, { freeBytes: 8e9, fault: null });
  // On iOS any later write flushes what a failed one left in memory.
  if (!phone.isDead) await saveSettings({});
  return steps;
}

test.each(Object.keys(JOBS))(
  "%s survives a fault at every step",
  async (job) => {
    const { id, before, restore } = await libraryOfOneShot();
    const work = () => withErrorDialog("It failed", () => JOBS[job](id));
    const steps = await runWith(null, work);
    expect(steps).toContain("record");

    for (const fault of faultsIn(steps, ["error", "full", "kill"])) {
      restore();
      await relaunch();
      await runWith(fault, work);
      const shown = reachable();
      const hasFailed = String(shown) === String(before);
      const message =
        fault.kind === "full" ? "Not enough space" : expect.any(String);
      expect({
        fault,
        told: dialogTitles(),
        leaked: phone.nativeObjects.size,
        waiting: useCaptureQueue.getState().waiting,
      }).toEqual({
        fault,
        told: hasFailed ? [message] : [],
        leaked: 0,
        waiting: 0,
      });

      // A kill can leave whole pictures that were never acknowledged. They come back.
      const wanted =
        fault.kind === "kill" && hasFailed
          ? expect.arrayContaining([...shown, ...capturesOnDisk()])
          : shown;
      await relaunch();
      const opened = reachable();
      expect({ fault, opened, ...faultsOnDisk() }).toEqual({
        fault,
        opened: wanted,
        ...NO_FAULTS,
      });

      phone.records.clear();
      await relaunch();
      expect({ fault, fromFilesAlone: reachable() }).toEqual({
        fault,
        fromFilesAlone: opened,
      });
    }
  },
);

test("a capture whose file reached the disk is kept, whichever other writes fail", async () => {
  const { id } = await libraryOfOneShot();
  phone.isRefused = (name) => /\.json$|^rephotography:/.test(name);
  const shot = await addShot(id, { fix: { lat: 1, lon: 2 } });
  expect([dialogTitles(), recordOf(id).captures.length]).toEqual([[], 2]);
  await relaunch();
  expect(recordOf(id).captures[0]).toMatchObject({ id: shot, take: 2, lat: 1 });
});

test.each(["delete capture", "delete project"])(
  "%s needs no free space, and holds though the index is behind",
  async (job) => {
    const { id, before } = await libraryOfOneShot();
    phone.freeBytes = 0;
    await JOBS[job](id);
    const shown = reachable();
    expect(shown.length).toBeLessThan(before.length);
    await relaunch();
    expect([reachable(), faultsOnDisk(), dialogTitles()]).toEqual([
      shown,
      NO_FAULTS,
      [],
    ]);
  },
);

test.each([
  ["lost records", () => libraryOfOneShot().then(() => phone.records.clear())],
  ["format 1", () => install(format1)],
  ["format 2", () => install(format2)],
])("a launch on %s survives a fault at every step", async (_, prepare) => {
  await prepare();
  const restore = phone.snapshot();
  await relaunch();
  const records = allRecords();

  for (const fault of faultsIn(phone.steps, ["error", "full", "kill"])) {
    restore();
    await relaunch(fault);
    if (fault.kind === "full") expect(allRecords()).toEqual(records);
    phone.freeBytes = 8e9;
    await relaunch();
    expect([fault, allRecords(), faultsOnDisk()]).toEqual([
      fault,
      records,
      NO_FAULTS,
    ]);
    phone.records.clear();
    await relaunch();
    expect([fault, allRecords()]).toEqual([fault, records]);
  }
});

test("a gallery copy that a kill interrupted is made at the next launch, and not again", async () => {
  await relaunch();
  phone.grants.addPhotos = true;
  await saveSettings({ saveToGallery: true });
  const id = await addProject();
  const restore = phone.snapshot();
  const shoot = () => addShot(id, lateFix());
  const steps = await runWith(null, shoot);
  await relaunch();
  expect(phone.gallery).toHaveLength(1);

  const untilCopied = steps.slice(0, steps.indexOf("gallery") + 1);
  for (const fault of faultsIn(untilCopied, ["kill"])) {
    restore();
    await relaunch();
    phone.gallery = [];
    await runWith(fault, shoot);
    await relaunch();
    await relaunch();
    expect({ fault, copies: phone.gallery.length, ...faultsOnDisk() }).toEqual({
      fault,
      copies: recordOf(id).captures.length,
      ...NO_FAULTS,
    });
  }
});

test.each([
  ["the next launch", () => relaunch(), 1],
  [
    "the next copy that works",
    (id) => addShot(id).then(() => jest.advanceTimersByTimeAsync(1000)),
    2,
  ],
])(
  "a gallery copy that failed is made at %s, and once",
  async (_, retry, count) => {
    await relaunch();
    phone.grants.addPhotos = true;
    await saveSettings({ saveToGallery: true });
    const id = await addProject();
    await runWith({ at: "gallery", kind: "error" }, () => addShot(id));
    await relaunch({ at: "gallery", kind: "error" });
    phone.fault = null;
    expect(phone.gallery).toEqual([]);
    await retry(id);
    expect(phone.gallery).toHaveLength(count);
    await relaunch();
    expect(phone.gallery).toHaveLength(count);
  },
);
