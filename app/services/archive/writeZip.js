import { buf as crc32 } from "crc-32";
import { Zip } from "fflate";
import { concatBytes, piecesOf } from "../../utils/formats/bytes";
import { clamp } from "../../utils/numbers";
import {
  appendFileToTempFile,
  appendToTempFile,
  deleteTempFile,
  writeTempFile,
} from "../storage/files";

const NO_BYTES = new Uint8Array(0);
// The years that a zip can hold.
const [EARLIEST, LATEST] = [Date.UTC(1981), Date.UTC(2099)];

/**
 * A temp file of `entries`, each with a `name`, a `date`, and its `bytes` or its stored `path`.
 * Nothing is compressed, since photos do not shrink.
 */
export async function writeZip(entries, onBytes, pause) {
  let file = await writeTempFile(NO_BYTES, "zip");
  const output = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  async function flush() {
    file = await appendToTempFile(file, concatBytes(output.splice(0)));
  }

  async function add({ name, date, bytes, path }) {
    const mtime = clamp(Date.parse(date), EARLIEST, LATEST);
    const entry = { filename: name, mtime, compression: 0, size: 0, crc: 0 };
    async function push(more) {
      for (const piece of piecesOf(more)) {
        await pause();
        entry.crc = crc32(piece, entry.crc);
      }
      entry.size += more.length;
      entry.ondata(null, more, false);
      onBytes(more.length);
    }
    zip.add(entry);
    await push(bytes ?? NO_BYTES);
    if (path) {
      await flush();
      // A browser adds the file without a copy, so the zip only counts its bytes.
      file = await appendFileToTempFile(file, path, (more) =>
        push(more).then(() => output.pop()),
      );
    }
    entry.ondata(null, NO_BYTES, true);
  }

  try {
    for (const entry of entries) await add(entry);
    zip.end();
    await flush();
    return file;
  } catch (error) {
    deleteTempFile(file);
    throw error;
  }
}
