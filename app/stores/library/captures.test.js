import { addProject, addShot, relaunch } from "../../../test/library";
import { captureOf, saveRegistration } from "./captures";
import { deleteCapture } from "./projects";
import { recordOf } from "./records";

const REGISTRATION = {
  matrix: [1, 0, 0.1, 0, 1, -0.1, 0, 0, 1],
  origin: "pins",
  inUse: true,
  pins: [{ from: { x: 0.2, y: 0.3 }, to: { x: 0.3, y: 0.2 } }],
  matcherVersion: 1,
  verdict: null,
};

test("a registration is kept, and leaves the project's date alone", async () => {
  const projectId = await addProject();
  const id = await addShot(projectId);
  const { project } = recordOf(projectId);
  expect(captureOf(projectId, id).registration).toBeNull();

  await saveRegistration(projectId, id, () => REGISTRATION);
  await relaunch();
  expect(captureOf(projectId, id).registration).toEqual(REGISTRATION);
  expect(recordOf(projectId).project).toEqual(project);
});

test("each change of a registration sees the one before it", async () => {
  const projectId = await addProject();
  const id = await addShot(projectId);
  const found = { ...REGISTRATION, origin: "auto", pins: [] };
  await Promise.all([
    saveRegistration(projectId, id, () => REGISTRATION),
    saveRegistration(projectId, id, (current) => current ?? found),
  ]);
  expect(captureOf(projectId, id).registration).toEqual(REGISTRATION);
});

test("a registration of a deleted capture is ignored", async () => {
  const projectId = await addProject();
  const id = await addShot(projectId);
  await deleteCapture(projectId, id);
  await saveRegistration(projectId, id, () => REGISTRATION);
  await relaunch();
  expect(recordOf(projectId).captures).toEqual([]);
});
