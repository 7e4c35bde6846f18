import { noSpaceError, isDiskFullMessage, UserError } from "../../utils/errors";
import { freeBytes } from "./files";

/** Below this, a failed write is put down to the disk. */
export const LOW_SPACE_BYTES = 20 * 1024 * 1024;

const isLowOnSpace = () => freeBytes() < LOW_SPACE_BYTES;
export const isDiskFull = (error) => isDiskFullMessage(error) || isLowOnSpace();

/** Any error as words for the user. The camera and iOS hide a full disk behind other words. */
export function toUserError(error, title) {
  if (error instanceof UserError) return error;
  return isDiskFull(error)
    ? noSpaceError()
    : new UserError(title, error.message);
}
