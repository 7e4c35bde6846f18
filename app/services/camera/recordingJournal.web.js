// Chunks lie among the files, at the video's own path, so a video is safe without
// being copied. A lock on that path tells a running recording, in any tab, from
// one whose page is gone.
import { createStore, del, get, promisifyRequest, set } from "idb-keyval";
import { capturePath } from "../../utils/library/paths";
import { fileStore, hasKey } from "../storage/files.web";
import {
  chunkKeys,
  joinChunks,
  readChunks,
  videoExtension,
} from "./videoChunks.web";

// Format 2 kept them apart, by the capture's id.
const olderStore = createStore("rephotography-recordings", "chunks");

// Held while recording, so that a full disk still has room for the video's JSON and thumbnail.
const RESERVE_BYTES = 256e3;
const reserveKey = (path) => [path, Infinity];

const inChunks = (video) => ({
  ...video,
  file: { ...video.file, isInChunks: true },
});

export function openJournal(pending, onFail) {
  const chunks = [];
  const writes = [];
  let path;
  let close;
  const closed = new Promise((resolve) => {
    close = resolve;
  });

  async function write(chunk, index) {
    if (index === 0) {
      path = capturePath(pending, videoExtension(chunk.blob));
      navigator.locks.request(path, () => closed);
      const reserve = new Blob([new Uint8Array(RESERVE_BYTES)]);
      await set(reserveKey(path), reserve, fileStore);
    }
    const head = index === 0 && { thumb: await chunk.thumb, pending };
    await set([path, index], { ...chunk, ...head, index }, fileStore);
  }

  return {
    add(chunk) {
      const writing = write(chunk, chunks.length);
      writing.catch(onFail);
      chunks.push(chunk);
      writes.push(writing);
    },
    async finish(video) {
      const results = await Promise.allSettled(writes);
      const gap = results.findIndex(({ status }) => status === "rejected");
      const count = gap < 0 ? chunks.length : gap;
      const unwanted = IDBKeyRange.bound([path, count], reserveKey(path));
      await del(unwanted, fileStore).catch(() => {});
      if (count === 0) throw results[0].reason;
      return inChunks(
        gap < 0 ? video : await joinChunks(chunks.slice(0, count)),
      );
    },
    close,
  };
}

async function replay(store, name, library) {
  const isOlder = store === olderStore;
  if (!isOlder && (await hasKey(name))) return;
  const discard = () => del(chunkKeys(name), store);
  const { pending } = (await get([name, 0], store)) ?? {};
  if (!pending || !library.hasProject(pending)) return discard();
  if (library.hasCapture(pending)) return isOlder && discard();
  await del(reserveKey(name), store);
  const video = await joinChunks(await readChunks(store, name));
  if (!(await library.store(pending, isOlder ? video : inChunks(video))))
    return;
  if (isOlder) await discard();
  // With no room for its mark it is found at every launch, which needs no telling.
  if (isOlder || (await hasKey(name))) library.onSaved();
}

async function replayAll(store, library) {
  const keys = await store("readonly", (entries) =>
    promisifyRequest(entries.getAllKeys(chunkKeys("", "\uffff"))),
  );
  await Promise.all(
    [...new Set(keys.map(([name]) => name))].map((name) =>
      navigator.locks.request(name, () => replay(store, name, library)),
    ),
  );
}

export const replayJournals = (library) =>
  Promise.all(
    [fileStore, olderStore].map((store) => replayAll(store, library)),
  );
