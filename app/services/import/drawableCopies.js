// The working copy and the thumbnail of a picked file, as temp files.
import { concatBytes } from "../../utils/formats/bytes";
import { isWholeJpeg, JPEG_END } from "../../utils/formats/jpeg";
import { truncatedFileError } from "../../utils/formats/refusals";
import { THUMBNAIL_SIDE, WORKING_SIDE } from "../../utils/geometry/framing";
import { deleteTempFile, sizeOf, writeTempFile } from "../storage/files";
import { decodableSource } from "./decodableSource";
import { thumbnailOfJpeg, uprightCopies } from "./uprightCopies";

// It holds no 0xff, which would start a marker.
const noise = () =>
  Array.from({ length: 4096 }, (_, at) => (at * at + 89) % 251);

const deleteCopies = ({ working, thumb }) =>
  [working, thumb].forEach(deleteTempFile);

async function copiesOf(source, extension) {
  const [{ file, width, height }, thumb] = await uprightCopies(
    source,
    [WORKING_SIDE, THUMBNAIL_SIDE],
    extension,
  );
  return { extension, width, height, working: file, thumb: thumb.file };
}

/** An upright JPEG that is small enough is its own working copy, unspoilt. */
const isOwnWorkingCopy = ({ type, orientation, width, height }) =>
  type === "jpg" &&
  orientation === 1 &&
  Math.max(width, height) <= WORKING_SIDE;

async function thumbnailOnly(file, info) {
  const thumb = await thumbnailOfJpeg({ ...info, file });
  return { extension: "jpg", width: info.width, height: info.height, thumb };
}

/** A JPEG with no end marker is whole if more data would not change its picture. */
async function copiesOfUnendedJpeg(bytes, info) {
  async function copiesEndingIn(tail) {
    const file = await writeTempFile(
      concatBytes([bytes, tail, JPEG_END]),
      "jpg",
    );
    return copiesOf({ ...info, file, orientation: 1 }, "jpg").finally(() =>
      deleteTempFile(file),
    );
  }
  const sizesOf = ({ working, thumb }) => [working, thumb].map(sizeOf).join();

  const withNoise = await copiesEndingIn([0, ...noise()]);
  const noisySizes = sizesOf(withNoise);
  deleteCopies(withNoise);
  const copies = await copiesEndingIn([]);
  if (sizesOf(copies) === noisySizes) return copies;
  deleteCopies(copies);
  throw truncatedFileError();
}

/** `{ extension, width, height, thumb }`, and `working` unless the original will do. */
export async function drawableCopies(original, bytes, info, signal) {
  if (info.type === "jpg" && !isWholeJpeg(bytes))
    return copiesOfUnendedJpeg(bytes, info);
  if (isOwnWorkingCopy(info)) return thumbnailOnly(original, info);
  const source = await decodableSource(original, bytes, info, signal);
  try {
    return await copiesOf(source, info.mayHaveAlpha ? "png" : "jpg");
  } finally {
    if (source.file !== original) deleteTempFile(source.file);
  }
}
