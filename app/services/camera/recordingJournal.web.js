// Chunks lie under [capture id, index]. A lock on the id tells a running
// recording, in any tab, from one whose page is gone.
import { createStore, del, keys, promisifyRequest, set } from "idb-keyval";
import { joinChunks } from "./videoChunks.web";

const chunkStore = createStore("rephotography-recordings", "chunks");
const rangeOf = (id) => IDBKeyRange.bound([id, 0], [id, Infinity]);
const discard = (id) => del(rangeOf(id), chunkStore);

export function openJournal(pending) {
  const writes = [];
  let unlock;
  const closed = new Promise((resolve) => {
    unlock = resolve;
  });
  navigator.locks.request(pending.id, () => closed);

  async function write(chunk, index) {
    const entry = { ...chunk, thumb: await chunk.thumb, index, pending };
    await set([pending.id, index], entry, chunkStore);
  }

  return {
    // The recording itself goes on without its journal.
    add: (chunk) => writes.push(write(chunk, writes.length).catch(() => {})),
    async close(isStored) {
      await Promise.all(writes);
      if (isStored) await discard(pending.id).catch(() => {});
      unlock();
    },
  };
}

async function replay(id, save) {
  const entries = await chunkStore("readonly", (store) =>
    promisifyRequest(store.getAll(rangeOf(id))),
  );
  // Nothing after a gap would play.
  const chunks = entries.filter(({ index }, at) => index === at);
  const isDone =
    chunks.length === 0 ||
    (await save(chunks[0].pending, await joinChunks(chunks)));
  if (isDone) await discard(id);
}

export async function replayJournals(save) {
  const ids = new Set((await keys(chunkStore)).map(([id]) => id));
  await Promise.all(
    [...ids].map((id) => navigator.locks.request(id, () => replay(id, save))),
  );
}
