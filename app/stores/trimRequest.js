import { create } from "zustand";

/**
 * What the Trim screen is opened for: a `photo`, which is `{ file, width, height }`, its `trim`, and
 * `save(trim)`. A route's params could hold neither a temp file nor a function.
 */
export const useTrimRequest = create(() => ({ request: null }));
