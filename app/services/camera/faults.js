/** No system tells more in a form that can be relied on. */
export const CAMERA_BUSY =
  "It could not be started. Close any other app that is using it.";
