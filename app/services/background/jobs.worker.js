import { expose } from "comlink";
import { drawSheet } from "../drawing/drawSheet.web";
import jobs from "./jobs";

// A busy worker hears no message. With a JIT a job is over in a moment, and the
// page drops the answer of one that it has cancelled.
const isCancelled = () => false;

expose({
  drawSheet,
  ...Object.fromEntries(
    Object.entries(jobs).map(([name, job]) => [
      name,
      (input) => job(input, isCancelled),
    ]),
  ),
});
