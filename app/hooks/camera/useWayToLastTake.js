import { useEffect, useState } from "react";
import { firstBytes } from "../../services/storage/files";
import { useRecords } from "../../stores/library/records";
import { EXIF_BYTES, readExif } from "../../utils/formats/exif";
import { describeCourse } from "../../utils/geometry/bearing";

/** Tells `onWay` the way to a photo's position, until the returned function is called. */
function followWay(fileUri, locationTracker, onWay) {
  let isWanted = true;
  let unfollow;
  // Only the photo itself knows how good its fix was, so without it there is no way.
  firstBytes(fileUri, EXIF_BYTES).then(
    (bytes) => {
      const place = readExif(bytes);
      if (isWanted && Number.isFinite(place.lat))
        unfollow = locationTracker.follow((fix) =>
          onWay(fix && describeCourse(fix, place)),
        );
    },
    () => {},
  );
  return () => {
    isWanted = false;
    unfollow?.();
    onWay(null);
  };
}

/**
 * "Last take: 70 m north-east", or null while that cannot be told. It only
 * listens to `locationTracker`, which may be null, and so asks for nothing.
 */
export default function useWayToLastTake(projectId, locationTracker) {
  const captures = useRecords(({ records }) => records[projectId]?.captures);
  const located = captures?.find(({ lat }) => lat !== null);
  const fileUri = located?.fileUri;
  const [way, setWay] = useState(null);

  useEffect(
    () =>
      fileUri && locationTracker
        ? followWay(fileUri, locationTracker, setWay)
        : undefined,
    [fileUri, locationTracker],
  );

  if (!located || !way) return null;
  const name = located === captures[0] ? "Last take" : `Take ${located.take}`;
  // On a line of its own, or "north-east" could break and read as north.
  return `${name}:\n${way}`;
}
