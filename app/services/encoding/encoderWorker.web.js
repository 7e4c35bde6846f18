import { connectWorker } from "../background/connectWorker.web";

// Started with the page and shared with no long job, so that the shutter
// waits for nothing and works when the network does not.
export default connectWorker(
  new Worker(new URL("./encoder.worker", window.location.href)),
);
