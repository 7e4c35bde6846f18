/** A fault whose words are written for the user. Its dialog offers any `actions`. */
export class UserError extends Error {
  constructor(title, message, actions) {
    super(message);
    this.title = title;
    this.actions = actions;
  }
}

/** The cause of a fault in the user's words. Whoever shows it gives the title. */
export const explainedError = (message) => new UserError(undefined, message);

export const noSpaceError = () =>
  new UserError(
    "Not enough space",
    "Nothing was saved. Free some storage on this device, then try again.",
  );

const wordsOf = (error) => `${error?.name} ${error?.message ?? error}`;

/** No library has a code for a full disk, so its words are all there is. */
export function isDiskFullMessage(error) {
  return /ENOSPC|no space|enough space|out of space|QuotaExceeded|disk is full|SQLITE_FULL/i.test(
    wordsOf(error),
  );
}

// By a library's words, which are also all that is left of an error from another thread.
const CAUSES = [
  [
    /memory|allocation failed/i,
    "There is not enough free memory. Close other apps, then try again.",
  ],
  [
    /ENOENT|no such file|does ?n.t exist/i,
    "A file is missing from this device.",
  ],
  [
    /preparing Blob|BlobURLs are not/i,
    "The browser refuses to store pictures, as Safari does in Private Browsing. Open the app in an ordinary tab.",
  ],
  [/not (be )?decoded?/i, "The picture is damaged, or cannot be read here."],
  [
    /permission|NotAllowed/i,
    "The system did not allow it. Check the app's permissions.",
  ],
];
const UNKNOWN_CAUSE =
  "The system reported a fault. Try again, and restart the app if it stays.";

/** Why something failed, in words for the user and never in a library's. */
export function describeError(error) {
  if (error instanceof UserError) return error.message;
  const words = wordsOf(error);
  return CAUSES.find(([pattern]) => pattern.test(words))?.[1] ?? UNKNOWN_CAUSE;
}
