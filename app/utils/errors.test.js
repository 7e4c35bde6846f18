import { describeError, explainedError } from "./errors";

test.each([
  [new RangeError("Array buffer allocation failed"), /not enough free memory/],
  [new Error("java.lang.OutOfMemoryError"), /not enough free memory/],
  [new Error("open failed: ENOENT"), /file is missing/],
  [new Error("The source image could not be decoded."), /picture is damaged/],
  [new Error("Missing permissions: RECORD_AUDIO"), /did not allow it/],
  [new RangeError("Offset is outside the DataView"), /^The system reported/],
  ["incorrect header check", /^The system reported/],
  [undefined, /^The system reported/],
  [explainedError("The camera gave no video."), /^The camera gave no video.$/],
])("%s is told in the user's words", (error, words) =>
  expect(describeError(error)).toMatch(words),
);
