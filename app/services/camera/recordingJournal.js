// Keeps a running recording's chunks, for a page that is reloaded or closed.
// A phone gives none: it ends its recording when the app leaves the front.

/**
 * `add` takes each chunk, and `onFail(error)` hears of any that cannot be kept.
 * `finish(video)` gives the video as far as it was kept. Call `close` once that is stored.
 */
export const openJournal = () => ({
  add() {},
  finish: async (video) => video,
  close() {},
});

/**
 * Hands `library` each journal left over, by its `hasProject(pending)`, `hasCapture(pending)`,
 * `store(pending, video)`, which says whether it did, and `onSaved()`.
 */
export async function replayJournals() {}
