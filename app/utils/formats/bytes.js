export const viewOf = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const textAt = (bytes, start, length) =>
  String.fromCharCode(...bytes.subarray(start, start + length));

export const textBytes = (text) =>
  Uint8Array.from(text, (character) => character.charCodeAt(0));

// Big-endian, as JPEG and PNG store numbers.
export const uint16 = (value) => [(value >>> 8) & 255, value & 255];
export const uint32 = (value) => [...uint16(value >>> 16), ...uint16(value)];

export function concatBytes(parts) {
  const joined = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** Views of at most `size` bytes. The default takes a phone a few milliseconds to go through. */
export const piecesOf = (bytes, size = 65535) =>
  Array.from({ length: Math.ceil(bytes.length / size) }, (_, piece) =>
    bytes.subarray(piece * size, (piece + 1) * size),
  );
