// Names for files that leave the app: the project, the second of the shot, and the kind.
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

/** For a JPEG made from a capture. `kind` is a word such as "then" or "slider". */
export const exportFileName = (projectName, { takenAt }, kind) =>
  sharedFileName(projectName, takenAt, ` ${kind}.jpg`);
