import { warpAll } from "../services/drawing/exportFiles";
import { deleteTempFile } from "../services/storage/files";
import { PRIORITY, queueJob } from "./backgroundQueue";

/** The user waits for an export, so only a shot goes before it. */
export const queueExport = (work, { signal }) =>
  queueJob(work, { priority: PRIORITY.urgent, signal });

/** Lends `consume` a JPEG for each of `sides`, as its arguments. */
export async function withWarped(sides, consume, options) {
  const files = await queueExport((turn) => warpAll(sides, turn), options);
  try {
    return await consume(...files);
  } finally {
    files.forEach(deleteTempFile);
  }
}
