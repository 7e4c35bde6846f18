import { abortable, throwIfAborted } from "../../utils/abort";
import jobWorker from "./jobWorker.web";

export async function runInBackground(name, input, { signal } = {}) {
  throwIfAborted(signal);
  return abortable(jobWorker.call(name, input), signal);
}
