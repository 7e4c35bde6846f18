import {
  describeError,
  isDiskFullMessage,
  noSpaceError,
  UserError,
} from "../../utils/errors";
import { freeBytes } from "./files";

/** Below this, a failed write is put down to the disk. */
export const LOW_SPACE_BYTES = 20 * 1024 * 1024;

const isLowOnSpace = () => freeBytes() < LOW_SPACE_BYTES;
export const isDiskFull = (error) => isDiskFullMessage(error) || isLowOnSpace();

/** Any error as words for the user. The camera and iOS hide a full disk behind other words. */
export function toUserError(error, title) {
  const isExplained = error instanceof UserError;
  if (isExplained && error.title) return error;
  return !isExplained && isDiskFull(error)
    ? noSpaceError()
    : new UserError(title, describeError(error));
}

/** A fault's cause, to follow a sentence that says what failed. */
export function causeOf(error) {
  const { title, message } = toUserError(error);
  return title ? `${title}.` : message;
}
