// A large library keeps the ids at the top of its list, so that a launch need not wait for the rest.
import { shallow } from "zustand/shallow";
import { readRecord, writeRecord } from "../../services/storage/recordStorage";
import { idsNewestFirst } from "../../utils/library/projectRecord";
import { fits, PROJECT_RECORD } from "../../utils/library/schema";
import { keyOf, useRecords } from "./records";

const KEY = "recent";
const COUNT = 20;

let storedIds;

/** Shows the recent projects only. Resolves to false, with none shown, unless all of them are whole. */
export async function loadRecentProjects() {
  const { record } = await readRecord(KEY);
  storedIds = Array.isArray(record?.ids) ? record.ids : [];
  const entries = await Promise.all(
    storedIds.map(async (id) => [id, (await readRecord(keyOf(id))).record]),
  );
  const areWhole = entries.every(([, each]) => fits(PROJECT_RECORD, each));
  if (entries.length === 0 || !areWhole) return false;
  useRecords.setState({ records: Object.fromEntries(entries) });
  return true;
}

function saveRecentIds({ records }) {
  const all = idsNewestFirst(records);
  const ids = all.slice(0, COUNT).sort();
  if (all.length <= COUNT || shallow(ids, storedIds)) return;
  storedIds = ids;
  // Without it a launch is only slower.
  writeRecord(KEY, { ids }).catch(() => {});
}

/** Call it once every record is loaded. */
export function trackRecentProjects() {
  saveRecentIds(useRecords.getState());
  useRecords.subscribe(saveRecentIds);
}
