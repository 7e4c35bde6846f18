import { noSpace, tellsOfFullDisk, UserError } from "../../utils/errors";
import { freeBytes } from "./files";

/** Below this, a failed write is put down to the disk. */
export const LOW_SPACE_BYTES = 20 * 1024 * 1024;

export const isLowOnSpace = () => freeBytes() < LOW_SPACE_BYTES;
export const isDiskFull = (error) => tellsOfFullDisk(error) || isLowOnSpace();

/** Any error as words for the user. The camera and iOS hide a full disk behind other words. */
export function explained(error, title) {
  if (error instanceof UserError) return error;
  return isDiskFull(error) ? noSpace() : new UserError(title, error.message);
}
