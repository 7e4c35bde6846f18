import { mimeTypeOf } from "../../utils/library/paths";
import worker from "./encoderWorker.web";

export const SYSTEM_READS_TIFF = false;

export const uprightCopies = ({ file, orientation }, limits, extension) =>
  worker.call(
    "uprightCopies",
    file.blob,
    limits,
    mimeTypeOf(extension),
    orientation,
  );
