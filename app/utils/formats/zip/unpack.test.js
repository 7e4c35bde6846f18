import * as fc from "fast-check";
import { concatBytes, textAt } from "../bytes";
import { UserError } from "../../errors";
import { readDirectory } from "./directory";
import { unpackEntry } from "./unpack";

// From Info-ZIP's `zip -fz`, which forces Zip64.
const ZIP64 = Buffer.from(
  "UEsDBC0AAAAIAHKVKl7RZVh8//////////8FABQAYS50eHQBABAAlgAAAAAAAAAIAAAAAAAAAEtMSk4cfAgAUEsBAh4DLQAAAAgAcpUqXtFlWHwIAAAA/////wUADAAAAAAAAQAAAKSBAAAAAGEudHh0AQAIAJYAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAD8AAAAAAAAAPwAAAAAAAABQSwYHAAAAAH4AAAAAAAAAAQAAAFBLBQYAAAAAAQABAD8AAAD/////AAA=",
  "base64",
);
const TEXT = "abc".repeat(50);

async function textsIn(zip) {
  const read = async (start, count) => zip.slice(start, start + count);
  const [file, pause, texts] = [{ size: zip.length, read }, () => {}, []];
  for (const entry of await readDirectory(file, pause)) {
    const parts = [];
    await unpackEntry(file, entry, (part) => parts.push(part), pause);
    texts.push(textAt(concatBytes(parts), 0, entry.size));
  }
  return texts;
}

test("reads a deflated Zip64", async () =>
  expect(await textsIn(new Uint8Array(ZIP64))).toEqual([TEXT]));

test("a changed byte never gives other contents, and is refused in the user's words", () =>
  fc.assert(
    fc.asyncProperty(fc.nat(ZIP64.length - 1), fc.nat(255), async (at, to) => {
      const zip = new Uint8Array(ZIP64);
      zip[at] = to;
      await textsIn(zip).then(
        (texts) => texts.forEach((text) => expect(text).toBe(TEXT)),
        (error) => expect(error).toBeInstanceOf(UserError),
      );
    }),
  ));
