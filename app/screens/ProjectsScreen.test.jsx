import { screen } from "@testing-library/react-native";
import phone from "../../test/fakes/phone";
import { allRecords } from "../../test/library";
import { launch, seeText, tapId, tapLabel, until } from "../../test/screens";
import { contentsOf, sampleZip } from "../../test/zips";

const workEnded = () =>
  until(() => expect(screen.queryByTestId("progress")).toBeNull());

test("a zip is imported, and exported again once its positions are told of", async () => {
  await launch();
  phone.nextPick = sampleZip();
  await tapId("import-project");
  await seeText("Imported “Kőhegy chapel”, with 2 captures.");
  await workEnded();
  await tapId("project-card");
  await tapId("export-project");
  await seeText(/GPS positions/);
  await tapId("confirm");
  await until(() => expect(phone.shared).toHaveLength(1));
  await workEnded();
  expect(contentsOf(phone.shared[0].bytes)).toEqual(contentsOf(sampleZip()));
});

test("a zip that is cut off is refused with its cause, and a whole one then works", async () => {
  await launch();
  phone.nextPick = sampleZip().slice(0, -30);
  await tapId("import-project");
  await seeText("The file is cut off");
  await tapLabel("OK");
  await workEnded();
  expect(allRecords()).toEqual([]);
  phone.nextPick = sampleZip();
  await tapId("import-project");
  await seeText(/^Imported/);
  await workEnded();
});
