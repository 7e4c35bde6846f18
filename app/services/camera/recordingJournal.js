// Keeps a running recording's chunks, for a page that is reloaded or closed.
// A phone gives none: it ends its recording when the app leaves the front.

/** `add` takes each chunk. `close(isStored)` drops them if the whole video is stored. */
export const openJournal = () => ({ add() {}, async close() {} });

/** Calls `save(pending, video)` for each journal left over, which is dropped if that gives true. */
export async function replayJournals() {}
