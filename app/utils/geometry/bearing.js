// From one position on the Earth to another. A fix is `{ lat, lon, accuracy }`, in degrees and metres.
const EARTH_RADIUS = 6371000;
const RADIANS = Math.PI / 180;
const COMPASS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

// Metres of error: the least that is believed, the guess where none is told, and the most that is used.
const ERROR = { least: 5, untold: 15, most: 100 };
// An accuracy holds two times in three. Twice that is passed by chance about once in a hundred.
const MARGIN = 2;

/** Along the great circle, in metres, and in degrees clockwise from true north. */
export function courseBetween(from, to) {
  const { sin, cos, atan2, hypot } = Math;
  const start = from.lat * RADIANS;
  const end = to.lat * RADIANS;
  const span = (to.lon - from.lon) * RADIANS;
  const east = cos(end) * sin(span);
  const north = cos(start) * sin(end) - sin(start) * cos(end) * cos(span);
  const up = sin(start) * sin(end) + cos(start) * cos(end) * cos(span);
  return {
    distance: EARTH_RADIUS * atan2(hypot(east, north), up),
    bearing: (atan2(east, north) / RADIANS + 360) % 360,
  };
}

/** iOS marks a fix that is not valid with a negative accuracy. */
function errorOf({ accuracy }) {
  if (accuracy < 0 || accuracy > ERROR.most) return Infinity;
  return Math.max(accuracy || ERROR.untold, ERROR.least);
}

function formatDistance(distance) {
  const metres = Number((10 * Math.round(distance / 10)).toPrecision(2));
  return metres < 1000 ? `${metres} m` : `${metres / 1000} km`;
}

/** "70 m north-east", or null where the errors of the two fixes could explain the distance. */
export function describeCourse(from, to) {
  const { distance, bearing } = courseBetween(from, to);
  return distance > MARGIN * Math.hypot(errorOf(from), errorOf(to))
    ? `${formatDistance(distance)} ${COMPASS[Math.round(bearing / 45) % 8]}`
    : null;
}
