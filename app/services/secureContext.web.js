import { explainedError } from "../utils/errors";

export const PLAIN_HTTP =
  "This page is on plain http, where the app can neither save nor use the camera. Open it over https.";

/** A browser gives its camera and its locks only to https pages and localhost. */
export function requireSecureContext() {
  if (!isSecureContext) throw explainedError(PLAIN_HTTP);
}
