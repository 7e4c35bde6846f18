// Each kind of JSON has its own format number.
const FORMATS = { library: 3, settings: 1, entitlement: 1 };

export const stringifyRecord = (kind, record) =>
  JSON.stringify({ format: FORMATS[kind], ...record });

function parseObject(text) {
  try {
    return text.startsWith("{") ? JSON.parse(text) : null;
  } catch {
    return null;
  }
}

// What closes a record, from each depth at which an object ends.
const CLOSINGS = ["", "}", "]}", "}]}", "}}]}"];

/** The whole parts of a text that was cut short. */
function salvage(text) {
  const start = text.slice(0, text.lastIndexOf("}") + 1);
  return CLOSINGS.map((closing) => parseObject(start + closing)).find(Boolean);
}

function parseRecord(kind, text) {
  if (text === null) return { text };
  const whole = parseObject(text);
  const readable = whole ?? salvage(text);
  if (!readable) return { text, isDamaged: true };
  const { format, ...record } = readable;
  if (format > FORMATS[kind]) return { text, isNewer: true };
  return { text, record, isDamaged: !whole };
}

/**
 * `{ text, record, isDamaged }`, with as much of the record as can be read. `text` is null if
 * there is none. A later format gives `{ text, isNewer }`, and a failed `reading` `{ hasFailed }`.
 */
export const recordFrom = (kind, reading) =>
  reading.then(
    (value) => parseRecord(kind, value === null ? null : String(value)),
    () => ({ hasFailed: true }),
  );
