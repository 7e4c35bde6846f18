import { textAt } from "./bytes";
import { isJpeg, jpegProfile, withProfile } from "./jpeg";
import { isPng, pngProfile } from "./png";

/** "RGB", "GRAY", "CMYK" and so on. */
export const colourSpaceOf = (profile) => textAt(profile, 16, 4).trim();

function profileOf(bytes) {
  if (isJpeg(bytes)) return jpegProfile(bytes);
  return isPng(bytes) ? pngProfile(bytes) : new Uint8Array();
}

/** `jpeg` with the ICC profile of `source`, if that is a JPEG or PNG with an RGB one. */
export function copyColourProfile(source, jpeg) {
  const profile = profileOf(source);
  return colourSpaceOf(profile) === "RGB" ? withProfile(jpeg, profile) : jpeg;
}
