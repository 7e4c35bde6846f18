/** A fault whose words are written for the user. */
export class UserError extends Error {
  constructor(title, message) {
    super(message);
    this.title = title;
  }
}

export const noSpaceError = () =>
  new UserError(
    "Not enough space",
    "Nothing was saved. Free some storage on this device, then try again.",
  );

/** No library has a code for a full disk, so its words are all there is. */
export function isDiskFullMessage(error) {
  return /ENOSPC|no space|enough space|out of space|QuotaExceeded|disk is full|SQLITE_FULL/i.test(
    `${error.name} ${error.message}`,
  );
}
