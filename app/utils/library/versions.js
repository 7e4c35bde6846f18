// Each kind of record has its own format number: one more than its migration steps.

const withOutline = (alignment) => ({ outline: false, ...alignment });

/** A step may be given a damaged record, and leaves the damage to recovery. */
const MIGRATIONS = {
  project: [
    function addOutlineAndRegistration(record) {
      const captures = Array.isArray(record.captures) ? record.captures : [];
      return {
        ...record,
        alignment: withOutline(record.alignment),
        captures: captures.map((capture) => ({
          registration: null,
          ...capture,
          alignmentSnapshot: withOutline(capture?.alignmentSnapshot),
        })),
      };
    },
  ],
  projectSidecar: [],
  captureSidecar: [],
  settings: [],
  entitlement: [],
  recent: [],
};

const formatOf = (kind) => MIGRATIONS[kind].length + 1;

export const stringifyRecord = (kind, record) =>
  JSON.stringify({ format: formatOf(kind), ...record });

function parseObject(text) {
  try {
    return text.startsWith("{") ? JSON.parse(text) : null;
  } catch {
    return null;
  }
}

// What closes a project's record, from each depth at which an object ends.
const CLOSINGS = ["", "}", "]}", "}]}", "}}]}"];

/** The whole parts of a text that was cut short. */
function salvage(text) {
  const start = text.slice(0, text.lastIndexOf("}") + 1);
  return CLOSINGS.map((closing) => parseObject(start + closing)).find(Boolean);
}

/**
 * `{ record, isOlder, isDamaged }`, with as much of the record as can be read,
 * in today's format. `{ isNewer }` for a later format, and `{}` for a null `text`.
 */
export function parseRecord(kind, text) {
  if (text === null) return {};
  const whole = parseObject(text);
  const readable = whole ?? salvage(text);
  if (!readable) return { isDamaged: true };
  const { format, ...stored } = readable;
  if (format > formatOf(kind)) return { isNewer: true };
  const steps = MIGRATIONS[kind].slice(format > 1 ? format - 1 : 0);
  return {
    record: steps.reduce((record, step) => step(record), stored),
    isOlder: steps.length > 0,
    isDamaged: !whole,
  };
}
