// Where things lie in app storage. Paths are relative, because iOS moves the
// app's container, and hold no text of the user's.

export const projectFolder = (projectId) => `projects/${projectId}`;
export const extensionOf = (path) => path.slice(path.lastIndexOf(".") + 1);
export const folderOf = (path) => path.slice(0, path.lastIndexOf("/"));

/** An overlay's original, working copy and thumbnail share one folder. */
export const overlayThumbnail = (overlayUri) =>
  `${folderOf(overlayUri)}/thumb.${extensionOf(overlayUri)}`;

export const overlayOutline = (overlayUri) =>
  `${folderOf(overlayUri)}/outline.png`;

const MIME_TYPES = {
  jpg: "image/jpeg",
  png: "image/png",
  mov: "video/quicktime",
  mp4: "video/mp4",
  webm: "video/webm",
};

export const mimeTypeOf = (path) => MIME_TYPES[extensionOf(path)] ?? "";
