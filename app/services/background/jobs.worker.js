import { expose } from "comlink";
import jobs from "./jobs";

// The page cancels a job by ending its worker.
const isCancelled = () => false;

expose(
  Object.fromEntries(
    Object.entries(jobs).map(([name, job]) => [
      name,
      (input) => job(input, isCancelled),
    ]),
  ),
);
