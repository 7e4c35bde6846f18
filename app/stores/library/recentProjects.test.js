import phone from "../../../test/fakes/phone";
import {
  addProject,
  addShot,
  allRecords,
  recordKey,
  relaunch,
} from "../../../test/library";
import { saveEntitlement } from "../entitlement";
import { startUp } from "../startup";
import { recordOf, useRecords } from "./records";

/** The names that the first screen has, and those that follow. */
async function launchInSteps() {
  const names = () => allRecords().map(({ project }) => project.name);
  useRecords.setState(useRecords.getInitialState());
  const { finishing } = await startUp();
  const first = names();
  await finishing;
  return { first, later: names().filter((name) => !first.includes(name)) };
}

test("a large library shows its 20 latest projects first, unless one of them is damaged", async () => {
  await relaunch();
  await saveEntitlement({ isPro: true });
  const ids = [];
  for (let count = 0; count < 22; count++)
    ids.push(await addProject(`${count}`));
  await addShot(ids[0]);
  const { first, later } = await launchInSteps();
  expect([first.length, later]).toEqual([20, ["1", "2"]]);

  phone.records.set(recordKey(ids[0]), "{");
  expect((await launchInSteps()).first).toHaveLength(22);
  expect(recordOf(ids[0]).captures).toHaveLength(1);
});
