// A zip's table of contents. fflate's streaming reader passes it over, and guesses where an
// entry ends from a signature that photos hold by chance.
import { UserError } from "../../errors";
import { textAt, viewOf } from "../bytes";

const SIGNATURE = {
  entry: "PK\x01\x02",
  end: "PK\x05\x06",
  end64: "PK\x06\x06",
  locator64: "PK\x06\x07",
};
const ENTRY_BYTES = 46;
const END_BYTES = 22;
const END64_BYTES = 56;
const LOCATOR64_BYTES = 20;
const MAX_COMMENT_BYTES = 65535;
const MAX_DIRECTORY_BYTES = 32e6;
const ZIP64_FIELD = 1;
const SEE_ZIP64 = 0xffffffff;

export const damagedZipError = (part = "Its table of contents") =>
  new UserError(
    "The file is damaged",
    `${part} cannot be read. Download or copy the file again.`,
  );

const numbersIn = (bytes) => {
  const view = viewOf(bytes);
  const u32 = (at) => view.getUint32(at, true);
  return {
    u16: (at) => view.getUint16(at, true),
    u32,
    u64: (at) => u32(at) + u32(at + 4) * 2 ** 32,
  };
};

async function missingEndError(file) {
  const isZip = textAt(await file.read(0, 2), 0, 2) === "PK";
  return isZip
    ? new UserError(
        "The file is cut off",
        "The end of this zip is missing. Download or copy it again.",
      )
    : new UserError(
        "This is not a zip",
        "Choose a file that Export project made.",
      );
}

async function locateDirectory(file) {
  const tailBytes = LOCATOR64_BYTES + END_BYTES + MAX_COMMENT_BYTES;
  const tail = await file.read(Math.max(0, file.size - tailBytes), tailBytes);
  const { u32, u64 } = numbersIn(tail);
  let at = tail.length - END_BYTES;
  while (at >= 0 && textAt(tail, at, 4) !== SIGNATURE.end) at--;
  if (at < 0) throw await missingEndError(file);
  const locator = at - LOCATOR64_BYTES;
  if (locator < 0 || textAt(tail, locator, 4) !== SIGNATURE.locator64)
    return { size: u32(at + 12), start: u32(at + 16) };
  const end = await file.read(u64(locator + 8), END64_BYTES);
  if (end.length < END64_BYTES || textAt(end, 0, 4) !== SIGNATURE.end64)
    throw damagedZipError();
  return { size: numbersIn(end).u64(40), start: numbersIn(end).u64(48) };
}

/** Some tools write Zip64 however small the file. */
function withZip64(entry, extra) {
  const { u16, u64 } = numbersIn(extra);
  let at = 0;
  while (at + 4 <= extra.length && u16(at) !== ZIP64_FIELD)
    at += 4 + u16(at + 2);
  at += 4;
  for (const field of ["size", "packedSize", "start"]) {
    if (entry[field] !== SEE_ZIP64 || at + 8 > extra.length) continue;
    entry[field] = u64(at);
    at += 8;
  }
  return entry;
}

/** The entries of an open `file`, which is `{ size, read(start, count) }`. */
export async function readDirectory(file, pause) {
  const { start, size } = await locateDirectory(file);
  if (size > MAX_DIRECTORY_BYTES || start + size > file.size)
    throw damagedZipError();
  const bytes = await file.read(start, size);
  const { u16, u32 } = numbersIn(bytes);
  const entries = [];
  for (let at = 0; at < size;) {
    await pause();
    const nameAt = at + ENTRY_BYTES;
    if (nameAt > size || textAt(bytes, at, 4) !== SIGNATURE.entry)
      throw damagedZipError();
    const extraAt = nameAt + u16(at + 28);
    const commentAt = extraAt + u16(at + 30);
    const entry = {
      // Windows PowerShell writes backslashes.
      name: textAt(bytes, nameAt, extraAt - nameAt).replace(/\\/g, "/"),
      isEncrypted: (u16(at + 8) & 1) === 1,
      method: u16(at + 10),
      crc: u32(at + 16) | 0,
      packedSize: u32(at + 20),
      size: u32(at + 24),
      start: u32(at + 42),
    };
    entries.push(withZip64(entry, bytes.subarray(extraAt, commentAt)));
    at = commentAt + u16(at + 32);
  }
  return entries;
}
