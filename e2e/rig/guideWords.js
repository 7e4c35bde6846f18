// Reads Guide's words, as a walker does.
const SIGNS = { left: -1, right: 1, back: -1, forward: 1 };

/** "3 steps left, 1½ back" as `{ right, ahead }`. */
function stepsIn(words) {
  function along(ways) {
    const [, whole, half, way] =
      words.match(new RegExp(`(\\d*)(½?) (?:steps? )?(${ways})`)) ?? [];
    return way ? SIGNS[way] * (Number(whole) + (half ? 0.5 : 0)) : 0;
  }
  return { right: along("left|right"), ahead: along("back|forward") };
}

module.exports = { stepsIn };
