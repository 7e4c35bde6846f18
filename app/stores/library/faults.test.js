// Each step of each job is failed in turn, in three ways, and the app is started again.
import phone from "../../../test/fakes/phone";
import {
  addProject,
  addShot,
  allRecords,
  dialogTitles,
  draftOf,
  relaunch,
} from "../../../test/library";
import { edit, quarters } from "../../../test/pictures";
import { discardDraft } from "../../services/images/overlayImport";
import { isWholeJpeg } from "../../utils/formats/jpeg";
import { folderOf, overlayThumbnail } from "../../utils/library/paths";
import { queueVideo, useCaptureQueue } from "./captureQueue";
import { createPendingCapture } from "./captures";
import { withErrorDialog } from "../messages";
import { deleteCapture, deleteProject, editProject } from "./projects";
import { recordOf } from "./records";
import { saveSettings } from "../settings";

const png = () => edit(quarters(60, 40)).png().toBuffer();
const lateFix = () => ({
  fix: null,
  answer: Promise.resolve({ fix: { lat: 1, lon: 2 } }),
});

const JOBS = {
  capture: (id) => addShot(id),
  "capture with a late position": (id) => addShot(id, lateFix()),
  video: (id) =>
    queueVideo(createPendingCapture(recordOf(id).alignment, "portrait"), {
      file: { uri: phone.putInCache("mp4", [1, 2, 3]) },
      thumb: null,
      extension: "mp4",
      width: 3,
      height: 4,
      durationMs: 5,
    }),
  import: async () => addProject("New", await png()),
  async "replace overlay"(id) {
    const draft = await draftOf(await png());
    await editProject(id, { name: "Chapel", note: "" }, draft).finally(() =>
      discardDraft(draft),
    );
  },
  "delete capture": (id) => deleteCapture(id, recordOf(id).captures[0].id),
  "delete project": (id) => deleteProject(id),
};

const namedFiles = () =>
  allRecords().flatMap(({ project, captures }) => [
    project.overlayUri,
    overlayThumbnail(project.overlayUri),
    ...captures.flatMap(({ fileUri, thumbUri, alignmentSnapshot }) => [
      fileUri,
      thumbUri ?? fileUri,
      alignmentSnapshot.overlay.uri,
    ]),
  ]);

function unnamedFiles() {
  const named = namedFiles();
  const overlayFolders = named
    .filter((path) => path.split("/").length === 4)
    .map(folderOf);
  return phone
    .pathsUnder("Documents")
    .map((path) => path.split("/Documents/")[1])
    .filter(
      (path) =>
        !named.includes(path) && !overlayFolders.includes(folderOf(path)),
    );
}

const summary = () =>
  allRecords()
    .map(({ project, captures }) =>
      [project.id, project.overlayUri, ...captures.map(({ id }) => id)].join(
        " ",
      ),
    )
    .sort();

async function run(job, fault) {
  phone.reset();
  await relaunch();
  const id = await addProject();
  await addShot(id);
  const before = summary();
  Object.assign(phone, { steps: [], fault });
  await withErrorDialog("It failed", () => JOBS[job](id));
  const outcome = {
    before,
    shown: summary(),
    told: dialogTitles(),
    steps: phone.steps,
    leaked: phone.nativeObjects.size,
  };
  expect(useCaptureQueue.getState().waiting).toBe(0);
  Object.assign(phone, { freeBytes: 8e9, fault: null });
  // On iOS any later write flushes what a failed one left in memory.
  if (!phone.isDead) await saveSettings({});
  await relaunch();
  return outcome;
}

test.each(Object.keys(JOBS))(
  "%s survives a fault at every step",
  async (job) => {
    const { steps } = await run(job, null);
    expect(steps).toContain("record");
    for (const at of steps.keys())
      for (const kind of ["error", "full", "kill"]) {
        const { before, shown, told, leaked } = await run(job, { at, kind });
        const hasFailed = String(shown) === String(before);
        const found = {
          fault: `${kind} at ${at}, ${steps[at]}`,
          projects: summary(),
          missing: namedFiles().filter((path) => !phone.stored(path)),
          truncatedFileError: namedFiles().filter(
            (path) => path.endsWith(".jpg") && !isWholeJpeg(phone.stored(path)),
          ),
          // A kill can leave a whole file that was never acknowledged, but never one that was deleted.
          unnamed:
            kind === "kill" && !job.startsWith("delete") ? [] : unnamedFiles(),
          told,
          leaked,
        };
        const message =
          kind === "full" ? "Not enough space" : expect.any(String);
        expect(found).toEqual({
          fault: found.fault,
          projects: shown,
          missing: [],
          truncatedFileError: [],
          unnamed: [],
          told: hasFailed ? [message] : [],
          leaked: 0,
        });
      }
  },
);
