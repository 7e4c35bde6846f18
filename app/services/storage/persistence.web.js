import { sleep } from "../../utils/timeout";
import { PLAIN_HTTP } from "../secureContext.web";

// Firefox asks the user, and the first screen cannot wait for that.
const ANSWER_MS = 500;

function remedy() {
  if (matchMedia("(display-mode: standalone)").matches)
    return "Export your projects to keep a copy.";
  // Only iOS has this, and there an installed app has a storage of its own.
  if ("standalone" in navigator)
    return "Install the app: Share, then Add to Home Screen. It starts empty, so export any project first.";
  return "To keep them, choose Install or Add to Home Screen in its menu.";
}

export async function requestPersistence() {
  if (!isSecureContext) return PLAIN_HTTP;
  const isKept =
    (await navigator.storage.persisted()) ||
    (await Promise.race([navigator.storage.persist(), sleep(ANSWER_MS)]));
  return isKept ? null : `This browser may clear your photos. ${remedy()}`;
}
