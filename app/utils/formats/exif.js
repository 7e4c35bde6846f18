import { format } from "date-fns/format";
import piexif from "piexifjs";
import { textAt, textBytes, viewOf } from "./bytes";

const { ExifIFD, GPSIFD, ImageIFD } = piexif;

/** The app writes its EXIF first, and it is shorter than this. */
export const EXIF_BYTES = 2048;

// piexifjs predates EXIF 2.31, which added this tag.
const OFFSET_TIME_ORIGINAL = 36881;
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = {
  name: "OffsetTimeOriginal",
  type: "Ascii",
};

// Whole thousandths of a second (3 cm), so that rounding never gives 60″.
function sexagesimal(degrees) {
  const thousandths = Math.round(Math.abs(degrees) * 3600000);
  return [
    [Math.floor(thousandths / 3600000), 1],
    [Math.floor(thousandths / 60000) % 60, 1],
    [thousandths % 60000, 1000],
  ];
}

function gpsTags({ lat, lon, accuracy }) {
  return {
    [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? "S" : "N",
    [GPSIFD.GPSLatitude]: sexagesimal(lat),
    [GPSIFD.GPSLongitudeRef]: lon < 0 ? "W" : "E",
    [GPSIFD.GPSLongitude]: sexagesimal(lon),
    ...(accuracy > 0 && {
      [GPSIFD.GPSHPositioningError]: [Math.round(accuracy * 10), 10],
    }),
  };
}

function exifBody({ local, zone }, sizeTags, gps) {
  return textBytes(
    piexif.dump({
      "0th": { [ImageIFD.Orientation]: 1 },
      Exif: {
        [ExifIFD.ExifVersion]: "0231",
        [ExifIFD.DateTimeOriginal]: local,
        [OFFSET_TIME_ORIGINAL]: zone,
        ...sizeTags,
      },
      GPS: gps,
    }),
  );
}

/** The body of a JPEG's EXIF segment. `fix` may be null. */
export function exifFor({ takenAt, width, height }, fix) {
  const moment = new Date(takenAt);
  return exifBody(
    {
      local: format(moment, "yyyy:MM:dd HH:mm:ss"),
      zone: format(moment, "xxx"),
    },
    { [ExifIFD.PixelXDimension]: width, [ExifIFD.PixelYDimension]: height },
    fix ? gpsTags(fix) : {},
  );
}

/** Each tag's four bytes: its value, or where that lies. */
function tagsAt(view, start) {
  const tags = {};
  const count = start ? view.getUint16(start) : 0;
  for (let entry = start + 2; entry < start + 12 * count; entry += 12)
    tags[view.getUint16(entry)] = view.getUint32(entry + 8);
  return tags;
}

const ratioAt = (view, start) =>
  view.getUint32(start) / view.getUint32(start + 4);

function degreesAt(view, start, reference) {
  if (!start) return null;
  const [degrees, minutes, seconds] = [0, 8, 16].map((at) =>
    ratioAt(view, start + at),
  );
  const sign = "SW".includes(String.fromCharCode(reference >>> 24)) ? -1 : 1;
  return sign * Number((degrees + minutes / 60 + seconds / 3600).toFixed(7));
}

/**
 * Throws unless the bytes tell a date. piexifjs's own reader believes
 * a damaged count, and loops up to 2³² times.
 */
function parseExif(bytes) {
  const label = textAt(bytes, 0, bytes.length).indexOf("Exif\0\0MM");
  const block = bytes.subarray(label + 6);
  const view = viewOf(block);
  const image = tagsAt(view, view.getUint32(4));
  const exif = tagsAt(view, image[ImageIFD.ExifTag]);
  const gps = tagsAt(view, image[ImageIFD.GPSTag]);
  const local = textAt(block, exif[ExifIFD.DateTimeOriginal], 19);
  const zone = textAt(block, exif[OFFSET_TIME_ORIGINAL], 6);
  const takenAt = new Date(
    local.replace(/:(..):(..) /, "-$1-$2T") + zone,
  ).toISOString();
  return { view, exif, gps, date: { local, zone }, takenAt };
}

/** An EXIF body with only the date of a stored shot, by the clock of where it was taken. Null if its first bytes tell none. */
export function exifWithDateOf(bytes) {
  try {
    return exifBody(parseExif(bytes).date, {}, {});
  } catch {
    return null;
  }
}

/** What `exifFor` was given, from a JPEG's first bytes. Empty if they do not tell. */
export function readExif(bytes) {
  try {
    const { view, exif, gps, takenAt } = parseExif(bytes);
    const degrees = (tag) =>
      degreesAt(view, gps[GPSIFD[tag]], gps[GPSIFD[`${tag}Ref`]]);
    const errorAt = gps[GPSIFD.GPSHPositioningError];
    return {
      takenAt,
      width: exif[ExifIFD.PixelXDimension],
      height: exif[ExifIFD.PixelYDimension],
      lat: degrees("GPSLatitude"),
      lon: degrees("GPSLongitude"),
      accuracy: errorAt ? ratioAt(view, errorAt) : null,
    };
  } catch {
    return {};
  }
}
