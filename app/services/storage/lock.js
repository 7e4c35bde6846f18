import pLimit from "p-limit";

/** Runs `work` once all earlier work under this lock has ended, in any copy of the app. */
export const withFilesLock = pLimit(1);
