import { requireSecureContext } from "../secureContext.web";

export async function withFilesLock(work) {
  requireSecureContext();
  return navigator.locks.request("rephotography-files", work);
}
