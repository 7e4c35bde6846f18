export const withFilesLock = (work) =>
  navigator.locks.request("rephotography-files", work);
