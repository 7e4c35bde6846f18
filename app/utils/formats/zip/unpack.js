import { buf as crc32 } from "crc-32";
import { Inflate } from "fflate";
import { UserError } from "../../errors";
import { concatBytes, piecesOf, viewOf } from "../bytes";
import { damagedZipError } from "./directory";

const [STORED, DEFLATED] = [0, 8];
const HEADER_BYTES = 30;
const READ_BYTES = 2 ** 20;
// One step can grow a thousandfold.
const INFLATE_BYTES = 2 ** 15;

function checkMethod({ isEncrypted, method }) {
  if (isEncrypted || (method !== STORED && method !== DEFLATED))
    throw new UserError(
      "This zip cannot be opened",
      `It has ${isEncrypted ? "a password" : "an unusual compression"}. Unpack it on a computer, and zip the folder again in the ordinary way.`,
    );
}

/** Gives a function from the next packed bytes to the parts that they unpack to. */
function createDecoder(method, damaged) {
  if (method === STORED) return (bytes) => [bytes];
  const parts = [];
  const inflate = new Inflate((part) => parts.push(part));
  return (bytes) => {
    try {
      inflate.push(bytes);
    } catch {
      throw damaged();
    }
    return parts.splice(0);
  };
}

/**
 * Hands an entry to `onBytes` a megabyte or so at a time, with their place in the file if
 * they lie there unpacked. Rejects unless its size and CRC were right.
 */
export async function unpackEntry(file, entry, onBytes, pause) {
  checkMethod(entry);
  const damaged = () => damagedZipError(`“${entry.name.split("/").pop()}”`);
  const header = viewOf(await file.read(entry.start, HEADER_BYTES));
  if (header.byteLength < HEADER_BYTES) throw damaged();
  const nameAndExtra = header.getUint16(26, true) + header.getUint16(28, true);
  const start = entry.start + HEADER_BYTES + nameAndExtra;
  const end = start + entry.packedSize;
  if (end > file.size) throw damaged();

  const decode = createDecoder(entry.method, damaged);
  const waiting = [];
  let [size, sentSize, crc] = [0, 0, 0];
  function send() {
    const place = entry.method === STORED ? start + sentSize : null;
    sentSize = size;
    return onBytes(concatBytes(waiting.splice(0)), place);
  }
  for (let at = start; at < end; at += READ_BYTES) {
    const packed = await file.read(at, Math.min(READ_BYTES, end - at));
    for (const piece of piecesOf(packed, INFLATE_BYTES))
      for (const part of decode(piece).flatMap((each) => piecesOf(each))) {
        await pause();
        size += part.length;
        if (size > entry.size) throw damaged();
        crc = crc32(part, crc);
        waiting.push(part);
        if (size - sentSize >= READ_BYTES) await send();
      }
  }
  if (size !== entry.size || crc !== entry.crc) throw damaged();
  await send();
}
