// Each gives the picker's own copy as a temp file, or null when cancelled.
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { UserError } from "../../utils/errors";

const picked = ({ canceled, assets }) =>
  canceled ? null : { uri: assets[0].uri };

export async function pickFromGallery() {
  try {
    // The system's picker needs no permission. Quality 1 leaves the bytes as they are.
    return picked(
      await launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 }),
    );
  } catch (error) {
    if (!/permission/i.test(`${error.code} ${error.message}`)) throw error;
    throw new UserError(
      "Photo access is denied",
      "Allow this app to use your photos in the system's settings, or choose the picture from files.",
    );
  }
}

/** Offers every file, since archives hand out scans with wrong extensions or none. */
export const pickFromFiles = async () =>
  picked(await getDocumentAsync({ copyToCacheDirectory: true }));

/** For `adoptFile`, since Android's picker would copy it on the main thread. */
export const pickLargeFile = async () =>
  picked(await getDocumentAsync({ copyToCacheDirectory: false }));
