// A picked file in a form that every system's decoder shows right. A source is
// `{ file, type, width, height, orientation }`, where the orientation is one that
// the file no longer holds, and so is ours to apply.
import { undecodableError } from "../../utils/formats/imageFile";
import { withProfile } from "../../utils/formats/jpeg";
import {
  isIntactPng,
  pngChunks,
  pngWithoutMetadata,
} from "../../utils/formats/png";
import { jpegOfBlock } from "../../utils/formats/tiff/jpegBlocks";
import {
  isOneJpeg,
  isReadAlikeEverywhere,
  unsupportedFeature,
} from "../../utils/formats/tiff/support";
import { exifOrientation } from "../../utils/formats/tiff/tags";
import { tiffToPng } from "../../utils/formats/tiff/tiffToPng";
import { webpExif, webpWithoutMetadata } from "../../utils/formats/webp";
import { createPause } from "../../utils/timeSlices";
import { runInBackground } from "../background/runInBackground";
import {
  appendToTempFile,
  deleteTempFile,
  writeTempFile,
} from "../storage/files";
import { SYSTEM_READS_TIFF } from "./uprightCopies";

// Only some systems heed the EXIF orientation of these.
const EXIF_CARRIERS = {
  png: {
    exifOf: (bytes) => pngChunks(bytes).get("eXIf"),
    strip: pngWithoutMetadata,
  },
  webp: { exifOf: webpExif, strip: webpWithoutMetadata },
};

async function withoutOrientation(bytes, type) {
  const exif = EXIF_CARRIERS[type]?.exifOf(bytes);
  const orientation = exif ? exifOrientation(exif) : 1;
  if (orientation === 1) return null;
  const file = await writeTempFile(EXIF_CARRIERS[type].strip(bytes), type);
  return { file, orientation };
}

async function tiffAsJpeg(bytes, page) {
  const jpeg = jpegOfBlock(bytes, page, page.blocks[0]);
  const file = await writeTempFile(
    page.profile ? withProfile(jpeg, page.profile) : jpeg,
    "jpg",
  );
  return { file, type: "jpg" };
}

async function tiffAsPng(bytes, page, signal) {
  let file;
  try {
    const size = await tiffToPng(bytes, page, {
      pause: createPause(signal),
      decodeJpeg: (jpeg) =>
        runInBackground(
          "decodeRgba",
          { bytes: jpeg, maxSide: Infinity },
          { signal },
        ),
      async write(part) {
        file = await (file
          ? appendToTempFile(file, part)
          : writeTempFile(part, "png"));
      },
    });
    return { file, type: "png", ...size };
  } catch (error) {
    deleteTempFile(file);
    throw error;
  }
}

async function convertedTiff(bytes, page, signal) {
  if (SYSTEM_READS_TIFF && isReadAlikeEverywhere(page)) return null;
  if (unsupportedFeature(page)) throw undecodableError({ type: "tif", page });
  const convert = isOneJpeg(page) ? tiffAsJpeg : tiffAsPng;
  return {
    ...(await convert(bytes, page, signal)),
    orientation: page.orientation,
  };
}

/** The caller deletes the source's file, unless it is `original`. */
export async function decodableSource(original, bytes, info, signal) {
  const { type, width, height, page } = info;
  if (type === "png" && !(await isIntactPng(bytes, createPause(signal))))
    throw undecodableError(info);
  const converted = page
    ? await convertedTiff(bytes, page, signal)
    : await withoutOrientation(bytes, type);
  return { file: original, type, width, height, orientation: 1, ...converted };
}
