import { newAlignment } from "../app/utils/geometry/alignment";

/** A landscape shot of a 4:3 old photo, with no files behind it. */
export const captureWith = (placement, fields) => ({
  fileUri: "shot.jpg",
  width: 4000,
  height: 3000,
  registration: null,
  alignmentSnapshot: {
    ...newAlignment("project", "off"),
    orientation: "landscape",
    overlay: { uri: "old.jpg", width: 1200, height: 900 },
    ...placement,
  },
  ...fields,
});

export const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];
