// What each field of a project's record may hold. A schema maps a field to its test, or to a schema.
import { GRIDS } from "../geometry/alignment";
import { cornerSines } from "../geometry/trim";

const isText = (value) => typeof value === "string" && value !== "";
const isBoolean = (value) => typeof value === "boolean";
const isNumber = Number.isFinite;
const isPositive = (value) => isNumber(value) && value > 0;
const isDate = (value) => isText(value) && !Number.isNaN(Date.parse(value));
const isPath = (value) => isText(value) && value.startsWith("projects/");
const between = (low, high) => (value) =>
  isNumber(value) && value >= low && value <= high;
const oneOf = (values) => (value) => values.includes(value);
const orNull = (schema) => (value) => value === null || fits(schema, value);
const optional = (schema) => (value) => orNull(schema)(value ?? null);
const orAbsent = (schema) => (value) =>
  value === undefined || fits(schema, value);
const listOf = (schema) => (value) =>
  Array.isArray(value) && value.every((each) => fits(schema, each));
const mapOf = (schema) => (value) =>
  value instanceof Object && listOf(schema)(Object.values(value));
const rowOf = (count, schema) => (value) =>
  listOf(schema)(value) && value.length === count;
const countFrom = (low) => (value) => Number.isInteger(value) && value >= low;

const POINT = { x: isNumber, y: isNumber };

const TRIM = {
  corners: (value) =>
    rowOf(4, POINT)(value) && cornerSines(value).every(isPositive),
  aspect: isPositive,
};

export const MATCHER = {
  matcherVersion: countFrom(1),
  verdict: orNull({
    fit: oneOf(["whole", "parallax", "sparse", "none"]),
    misfit: orNull(isNumber),
    sharpness: orNull(isNumber),
  }),
};

const REGISTRATION = {
  matrix: orNull(rowOf(9, isNumber)),
  origin: oneOf(["auto", "pins"]),
  inUse: isBoolean,
  pins: listOf({ from: POINT, to: POINT }),
  ...MATCHER,
  beforePins: (value) => optional(REGISTRATION)(value),
};

const VIEW = {
  scale: isPositive,
  rotationDeg: isNumber,
  offsetX: isNumber,
  offsetY: isNumber,
  flipH: isBoolean,
  flipV: isBoolean,
  cameraZoom: isNumber,
  opacity: between(0, 100),
  grid: oneOf(GRIDS),
  outline: isBoolean,
  orientation: oneOf(["portrait", "landscape"]),
};

export const ALIGNMENT = { projectId: isText, ...VIEW };
export const OVERLAY = { uri: isPath, width: isPositive, height: isPositive };
export const POSITION = { lat: between(-90, 90), lon: between(-180, 180) };

export const PROJECT = {
  id: isText,
  name: isText,
  note: orNull(isText),
  overlayUri: OVERLAY.uri,
  overlayWidth: OVERLAY.width,
  overlayHeight: OVERLAY.height,
  coverCaptureId: orNull(isText),
  lastTake: countFrom(0),
  trims: mapOf(TRIM),
  createdAt: isDate,
  updatedAt: isDate,
  changedAt: orAbsent(mapOf(isDate)),
};

/** What a photo's EXIF repeats. */
export const EXIF_FIELDS = {
  width: isPositive,
  height: isPositive,
  lat: orNull(POSITION.lat),
  lon: orNull(POSITION.lon),
  takenAt: isDate,
};

const PHOTO = {
  id: isText,
  projectId: isText,
  take: countFrom(1),
  kind: oneOf(["photo"]),
  fileUri: isPath,
  thumbUri: orNull(isPath),
  ...EXIF_FIELDS,
  durationMs: orNull(isNumber),
  alignmentSnapshot: { ...VIEW, overlay: OVERLAY, trim: optional(TRIM) },
  registration: orNull(REGISTRATION),
  changedAt: orAbsent(isDate),
};

// A video's file does not tell us its size, so a recovered one may have none.
const VIDEO = {
  ...PHOTO,
  kind: oneOf(["video"]),
  width: orNull(isPositive),
  height: orNull(isPositive),
};

export const captureSchema = (kind) => (kind === "video" ? VIDEO : PHOTO);
export const isCapture = (capture) =>
  fits(captureSchema(capture?.kind), capture);

export function fits(schema, value) {
  if (typeof schema === "function") return schema(value);
  for (const field in schema)
    if (!fits(schema[field], value?.[field])) return false;
  return true;
}

/** Each field from the first of `sources` in which it is valid, or else null, or absent if only that is allowed. */
export function mergeValid(schema, sources) {
  if (typeof schema === "function") {
    const valid = sources.find((each) => each !== undefined && schema(each));
    return valid ?? (schema(undefined) && !schema(null) ? undefined : null);
  }
  return Object.fromEntries(
    Object.entries(schema).map(([field, inner]) => [
      field,
      mergeValid(
        inner,
        sources.map((source) => source?.[field]),
      ),
    ]),
  );
}
