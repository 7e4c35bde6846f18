import { shareAsync } from "expo-sharing";
import { mimeTypeOf } from "../../utils/library/paths";
import { copyToTempFile } from "../storage/files";

/** The copy stays until the next launch, since Android apps read it after the sheet closes. */
export async function shareFile(source, name) {
  const { uri } = await copyToTempFile(source, name);
  await shareAsync(uri, { mimeType: mimeTypeOf(name) });
}
