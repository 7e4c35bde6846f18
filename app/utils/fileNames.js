import { format } from "date-fns/format";
import { extensionOf } from "./library/paths";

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
