// Names for files that leave the app: the project, the second of the shot, and the kind.
import CRC32 from "crc-32";
import { format } from "date-fns/format";
import { extensionOf } from "./library/paths";

// Of a file name's 255, the rest is for the time and the kind.
const MAX_NAME_BYTES = 200;

// File systems forbid most of these. Android's gallery cannot tell the type of a file with ' ! or ~.
const UNSAFE = /[\u0000-\u001f/\\:*?"<>|!~]/g;

/** Cuts in the middle, since long names often differ at the end. A character is at most 4 bytes. */
function shortened(name) {
  if (new TextEncoder().encode(name).length <= MAX_NAME_BYTES) return name;
  const characters = [...name];
  const half = MAX_NAME_BYTES / 8;
  return [
    ...characters.slice(0, half - 1),
    "…",
    ...characters.slice(-half),
  ].join("");
}

function sharedFileName(projectName, takenAt, ending) {
  const name = shortened(
    projectName
      .replace(/'/g, "’")
      .replace(UNSAFE, " ")
      .replace(/^[.\s]+/, ""),
  );
  const stamp = format(new Date(takenAt), "yyyy-MM-dd HH.mm.ss");
  return `${name} ${stamp}${ending}`.replace(/ +/g, " ").trim();
}

export const captureFileName = (projectName, { takenAt, fileUri }) =>
  sharedFileName(projectName, takenAt, `.${extensionOf(fileUri)}`);

export const archiveFileName = ({ name }) =>
  sharedFileName(name, Date.now(), ".zip");

/** For a JPEG made from a capture. `kind` says what it shows, as "slider" does. */
export const exportFileName = (projectName, { takenAt }, kind) =>
  sharedFileName(projectName, takenAt, ` ${kind}.jpg`);

/**
 * For one `side` of a pair, "then" or "now". Both carry a mark of how the pair is cut and
 * fitted, so two files whose names differ only in the side are always in register.
 */
export function sideFileName(projectName, capture, { then, now }, side) {
  // The shot's file is left out: it changes when a position is added, and its pixels do not.
  const sum = CRC32.str(
    JSON.stringify([capture.id, then, now.matrix, now.size]),
  );
  const mark = (sum >>> 8).toString(16).padStart(6, "0");
  return exportFileName(projectName, capture, `pair-${mark} ${side}`);
}
