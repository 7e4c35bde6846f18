import phone from "../../../test/fakes/phone";
import { captureFileName } from "../../utils/fileNames";
import { moveToStorage, writeTempFile } from "../storage/files";
import { addToGallery } from "./gallery";

const capture = { takenAt: "2026-01-15T17:00:00.000Z", fileUri: "shots/a.jpg" };

test("the gallery takes a copy whatever character the project's name holds", async () => {
  phone.grants.addPhotos = true;
  await moveToStorage(
    await writeTempFile(Uint8Array.of(1), "jpg"),
    capture.fileUri,
  );
  const ascii = Array.from({ length: 128 }, (_, code) =>
    String.fromCharCode(code),
  );
  const names = [...ascii, ..."ő’𠮷"].map((character) =>
    captureFileName(`St Mary${character}s`, capture),
  );
  for (const name of names) await addToGallery(capture.fileUri, name);
  expect(phone.gallery.map(({ name }) => name)).toEqual(names);
});
