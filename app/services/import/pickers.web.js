// The image picker's web version loads each picture before its size can be checked.
import { getDocumentAsync } from "expo-document-picker";

async function pick(type) {
  const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
  if (!asset) return null;
  URL.revokeObjectURL(asset.uri);
  return { blob: asset.file };
}

export const pickFromGallery = () => pick("image/*");
export const pickFromFiles = () => pick("*/*");
export const pickLargeFile = pickFromFiles;
