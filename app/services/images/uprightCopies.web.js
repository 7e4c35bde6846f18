import { mimeTypeOf } from "../../utils/library/paths";
import worker from "./encoderWorker.web";

export const SYSTEM_READS_TIFF = false;

export const uprightCopies = (tempFile, info, limits, extension) =>
  worker.call("uprightCopies", tempFile.blob, limits, mimeTypeOf(extension));
