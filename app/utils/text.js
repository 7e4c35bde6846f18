import { format } from "date-fns/format";
import { extensionOf } from "./library/paths";

export const dayText = (iso) => format(new Date(iso), "d MMM yyyy");
export const momentText = (iso) => format(new Date(iso), "d MMM yyyy, HH:mm");
export const countText = (count, noun) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

export function durationText(ms) {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** One decimal, and never "-0.0". */
export const tenthsText = (value) =>
  (Math.round(value * 10) / 10 + 0).toFixed(1);

// With the date after it, 50 characters of 4 bytes fit a file name's 255.
const NAME_CHARACTERS = 50;

/** The project's name as the user wrote it, less what file systems forbid. */
export function sharedFileName(projectName, takenAt, ending) {
  const name = [
    ...projectName
      .replace(/[\u0000-\u001f/\\:*?"<>|]/g, " ")
      .replace(/^[.\s]+/, ""),
  ]
    .slice(0, NAME_CHARACTERS)
    .join("");
  const stamp = format(new Date(takenAt), "yyyy-MM-dd HH.mm.ss");
  return `${name} ${stamp}${ending}`.replace(/ +/g, " ").trim();
}

export const captureFileName = (projectName, { takenAt, fileUri }) =>
  sharedFileName(projectName, takenAt, `.${extensionOf(fileUri)}`);
