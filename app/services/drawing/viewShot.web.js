import { captureRef } from "react-native-view-shot";
import { JPEG_QUALITY } from "../../utils/geometry/framing";
import { writeTempFile } from "../storage/files";

export async function withPictureOf(view, consume) {
  const base64 = await captureRef(view, {
    format: "jpg",
    quality: JPEG_QUALITY,
    result: "base64",
  });
  const bytes = Uint8Array.from(atob(base64), (character) =>
    character.charCodeAt(0),
  );
  await consume(await writeTempFile(bytes, "jpg"));
}
