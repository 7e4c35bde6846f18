// Where things lie in app storage. Paths are relative, because iOS moves the
// app's container, and hold no text of the user's.

import { str as crc32 } from "crc-32";

export const PROJECTS_FOLDER = "projects";

export const projectFolder = (projectId) => `${PROJECTS_FOLDER}/${projectId}`;
export const projectJson = (projectId) =>
  `${projectFolder(projectId)}/project.json`;
export const alignmentJson = (projectId) =>
  `${projectFolder(projectId)}/alignment.json`;

export const capturePath = ({ projectId, id }, ending) =>
  `${projectFolder(projectId)}/${id}.${ending}`;
export const locatedPhoto = (capture) => capturePath(capture, "located.jpg");
export const captureThumbnail = (capture) => capturePath(capture, "thumb.jpg");
export const captureJson = (capture) => capturePath(capture, "json");

/** The id that a file or folder is named after, if any. */
export const idInName = (path) => /([\da-f-]{36})[^/]*$/.exec(path)?.[1];
export const extensionOf = (path) => path.slice(path.lastIndexOf(".") + 1);
export const folderOf = (path) => path.slice(0, path.lastIndexOf("/"));

/** An overlay's original, working copy and thumbnail share one folder. */
export const overlayThumbnail = (overlayUri) =>
  `${folderOf(overlayUri)}/thumb.${extensionOf(overlayUri)}`;

export const overlayOutline = (overlayUri) =>
  `${folderOf(overlayUri)}/outline.png`;
export const isOutline = (path) => /\/outline\.png$/.test(path);

export const TRIM_FOLDER_PREFIX = "trim-";

/** A cache, in a folder named after its trim, so that no path ever gets another picture. */
export function trimmedPicture(overlayUri, { corners, aspect }) {
  const numbers = [aspect, ...corners.flatMap(({ x, y }) => [x, y])];
  const name = TRIM_FOLDER_PREFIX + (crc32(numbers.join()) >>> 0).toString(16);
  return `${folderOf(overlayUri)}/${name}/picture.${extensionOf(overlayUri)}`;
}

const MIME_TYPES = {
  jpg: "image/jpeg",
  png: "image/png",
  mov: "video/quicktime",
  mp4: "video/mp4",
  webm: "video/webm",
  zip: "application/zip",
};

export const mimeTypeOf = (path) => MIME_TYPES[extensionOf(path)] ?? "";
