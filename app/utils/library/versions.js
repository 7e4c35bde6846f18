// Each kind of JSON has its own format number.
const FORMATS = { library: 3, settings: 1, entitlement: 1 };

export const stringifyRecord = (kind, record) =>
  JSON.stringify({ format: FORMATS[kind], ...record });

function parseRecord(kind, text) {
  if (!text.startsWith("{")) return { text, isDamaged: true };
  try {
    const { format, ...record } = JSON.parse(text);
    return format > FORMATS[kind] ? { text, isNewer: true } : { text, record };
  } catch {
    return { text, isDamaged: true };
  }
}

/**
 * The `text`, which is null if there is none, with its `record`, `isDamaged` or `isNewer`.
 * A failed `reading` gives `{ hasFailed }`.
 */
export const recordFrom = (kind, reading) =>
  reading.then(
    (text) => (text === null ? { text } : parseRecord(kind, String(text))),
    () => ({ hasFailed: true }),
  );
