import { connectWorker } from "./connectWorker.web";

// Started with the page and never ended, so that jobs run when the network does not.
export default connectWorker(
  new Worker(new URL("./jobs.worker", window.location.href)),
);
