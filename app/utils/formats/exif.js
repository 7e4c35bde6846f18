import { format } from "date-fns/format";
import piexif from "piexifjs";
import { textAt } from "./bytes";

const { ExifIFD, GPSIFD, ImageIFD } = piexif;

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

/** The body of a JPEG's EXIF segment. `fix` may be null. */
export function exifFor({ takenAt, width, height }, fix) {
  const moment = new Date(takenAt);
  const text = piexif.dump({
    "0th": { [ImageIFD.Orientation]: 1 },
    Exif: {
      [ExifIFD.ExifVersion]: "0231",
      [ExifIFD.DateTimeOriginal]: format(moment, "yyyy:MM:dd HH:mm:ss"),
      [OFFSET_TIME_ORIGINAL]: format(moment, "xxx"),
      [ExifIFD.PixelXDimension]: width,
      [ExifIFD.PixelYDimension]: height,
    },
    GPS: fix ? gpsTags(fix) : {},
  });
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

function degreesOf(tags, tag, reference) {
  if (!tags[tag]) return null;
  const degrees = piexif.GPSHelper.dmsRationalToDeg(tags[tag], tags[reference]);
  return Number(degrees.toFixed(7));
}

/** What `exifFor` was given, from a JPEG's first bytes. Empty if they do not tell. */
export function readExif(bytes) {
  try {
    const text = textAt(bytes, 0, bytes.length);
    const { Exif, GPS } = piexif.load(text.slice(text.indexOf("Exif\0\0")));
    const local = Exif[ExifIFD.DateTimeOriginal].replace(
      /:(..):(..) /,
      "-$1-$2T",
    );
    return {
      takenAt: new Date(local + Exif[OFFSET_TIME_ORIGINAL]).toISOString(),
      width: Exif[ExifIFD.PixelXDimension],
      height: Exif[ExifIFD.PixelYDimension],
      lat: degreesOf(GPS, GPSIFD.GPSLatitude, GPSIFD.GPSLatitudeRef),
      lon: degreesOf(GPS, GPSIFD.GPSLongitude, GPSIFD.GPSLongitudeRef),
    };
  } catch {
    return {};
  }
}
