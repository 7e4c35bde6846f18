// What a project's zip may hold. An export keeps the same rules, so each can be imported again.
import { UserError } from "../errors";
import { projectFolder } from "./paths";
import { validateDetails } from "./projectRules";

// With their headers, these stay within a zip that needs no Zip64.
const MAX_GIGABYTES = 4;
const MAX_FILES = 40000;
const MAX_PICTURE_MEGABYTES = 200;
const MAX_RECORD_MEGABYTES = 40;

const ID = "[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}";
const CAPTURE_ENDING = "(?:json|(?:located\\.|thumb\\.)?jpg|mov|mp4|webm)";
const OVERLAY_FILE = "(?:original|working|thumb)\\.[a-z\\d]{2,5}";
const whole = (pattern) => new RegExp(`^(?:${pattern})$`);

const PROJECT_ID = whole(ID);
const OVERLAY = whole(`(?:${ID}|missing)/${OVERLAY_FILE}`);
const PROJECT_FILE = whole(
  `(?:project|alignment)\\.json|${ID}\\.${CAPTURE_ENDING}|${ID}/${OVERLAY_FILE}`,
);

export const isProjectId = (id) =>
  typeof id === "string" && PROJECT_ID.test(id);

/** Whether a name within a project's folder is one that travels. Caches do not. */
export const isProjectFile = (name) => PROJECT_FILE.test(name);

/** In a zip a capture's files begin with its take, so that a person finds them in order. */
export const withTake = (name, take) =>
  `take-${String(take).padStart(3, "0")}_${name}`;
export const withoutTake = (name) => name.replace(/^take-\d+_/, "");

export const totalSize = (entries) =>
  entries.reduce((sum, { size }) => sum + size, 0);

/** `entries` have a `name` and their unpacked `size`. */
export function checkLimits(entries) {
  const records = entries.filter(({ name }) => name.endsWith(".json"));
  const isHugePicture = ({ name, size }) =>
    size > MAX_PICTURE_MEGABYTES * 1e6 && !/\.(mov|mp4|webm)$/.test(name);
  const limit = [
    totalSize(entries) > MAX_GIGABYTES * 1e9 && `${MAX_GIGABYTES} GB`,
    entries.length > MAX_FILES && `${MAX_FILES} files`,
    totalSize(records) > MAX_RECORD_MEGABYTES * 1e6 &&
      `${MAX_RECORD_MEGABYTES} MB of records`,
    entries.some(isHugePicture) && `${MAX_PICTURE_MEGABYTES} MB in one picture`,
  ].find(Boolean);
  if (limit)
    throw new UserError(
      "The project is too large",
      `A project's zip may unpack to at most ${limit}, and this one holds more.`,
    );
}

export function checkDetails({ name, note }) {
  const [problem] = Object.values(validateDetails({ name, note: note ?? "" }));
  if (problem)
    throw new UserError("The project's name or note is not valid", problem);
}

const outsideError = () =>
  new UserError(
    "The file is not safe to import",
    "It names a path outside its project. Export the project again.",
  );

export function checkEntryName(name) {
  if (/^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i.test(name)) throw outsideError();
}

/** Deleting removes what a record names, so the JSON file `name` may name only what is its own. */
export function checkPaths(projectId, name, record) {
  const folder = `${projectFolder(projectId)}/`;
  const isOwnFile = (inner) =>
    isProjectFile(inner) && inner.startsWith(name.replace(/json$/, ""));
  const isOverlay = (inner) => OVERLAY.test(inner);
  const paths = [
    [record.fileUri, isOwnFile],
    [record.thumbUri, isOwnFile],
    [record.overlayUri, isOverlay],
    [record.alignmentSnapshot?.overlay?.uri, isOverlay],
  ];
  for (const [path, isAllowed] of paths)
    if (
      typeof path === "string" &&
      !(path.startsWith(folder) && isAllowed(path.slice(folder.length)))
    )
      throw outsideError();
}
