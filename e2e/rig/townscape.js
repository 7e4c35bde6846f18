// Pieces of a drawn town, as SVG. Each stands on the line y = GROUND.
const SIDE = 1600;
const GROUND = 1010;
const range = (count) => Array.from({ length: count }, (_, at) => at);
const rect = (x, y, width, height, fill, more = "") =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;
const shape = (d, fill, more = "") => `<path d="${d}" fill="${fill}" ${more}/>`;
const disc = (x, y, r, fill) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;

function house(x, width, floors, wall, roof) {
  const top = GROUND - floors * 92 - 16;
  const bays = Math.floor(width / 62);
  const windows = range(floors * bays).map((at) => {
    const left = x + ((at % bays) + 0.5) * (width / bays) - 16;
    const y = top + 26 + Math.floor(at / bays) * 92;
    const isDoor = at === (floors - 1) * bays + 1;
    return isDoor
      ? rect(left - 3, y, 38, 82, "#5a3a28")
      : rect(left, y, 32, 52, "#34495c", 'stroke="#f6f1e6" stroke-width="4"') +
          shape(
            `M${left + 16} ${y}v52M${left} ${y + 20}h32`,
            "none",
            'stroke="#f6f1e6" stroke-width="2"',
          );
  });
  return [
    rect(x + width * 0.7, top - 96, 20, 60, "#7b5544"),
    rect(x, top, width, GROUND - top, wall),
    shape(`M${x - 10} ${top}l38 -70h${width - 56}l38 70z`, roof),
    rect(x, top, width, 9, "#0003"),
    ...windows,
  ].join("");
}

const church = [
  rect(730, 560, 140, GROUND - 560, "#efe3c4"),
  rect(850, 560, 20, GROUND - 560, "#0002"),
  shape("M718 562L800 372L882 562z", "#3f7d6d"),
  shape("M800 372v-38M788 348h24", "none", 'stroke="#3a3326" stroke-width="5"'),
  disc(800, 626, 36, "#3a3326") + disc(800, 626, 31, "#fffaf0"),
  shape("M800 603v23l16 10", "none", 'stroke="#3a3326" stroke-width="4"'),
  shape("M778 800v-70a22 22 0 0 1 44 0v70z", "#34495c"),
  shape(`M765 ${GROUND}v-90a35 35 0 0 1 70 0v90z`, "#5a3a28"),
].join("");

const tree = (x, size) =>
  rect(x - 7, GROUND - 90 * size + 30, 14, 90 * size, "#54402e") +
  [
    [-38, -100, 46, "#3f7a3a"],
    [36, -104, 48, "#3f7a3a"],
    [0, -140, 58, "#54944a"],
  ]
    .map(([dx, dy, r, fill]) =>
      disc(x + dx * size, GROUND + dy * size, r * size, fill),
    )
    .join("");

const car =
  shape("M960 1150v-42l46 -10l38 -44h112l44 46l40 10v40z", "#c8372d") +
  shape("M1024 1098l28 -34h96l32 34z", "#cfe3ee") +
  disc(1020, 1152, 24, "#1c1c1c") +
  disc(1184, 1152, 24, "#1c1c1c");
const cart =
  rect(500, 1080, 150, 44, "#4b3826") +
  shape("M650 1104l90 14", "none", 'stroke="#4b3826" stroke-width="6"') +
  [530, 622]
    .map(
      (x) =>
        `<circle cx="${x}" cy="1134" r="28" fill="none" stroke="#2a2018" stroke-width="7"/>`,
    )
    .join("");

const sky = (isToday, width, height) =>
  '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3f86d4"/><stop offset="1" stop-color="#dcecf6"/></linearGradient>' +
  rect(0, 0, width, height, isToday ? "url(#sky)" : "#e6eaec");

function skyline(isToday) {
  return [
    shape("M0 700Q260 540 560 680T1100 640T1600 660V1010H0z", "#8fae9a"),
    isToday
      ? rect(1130, 470, 150, 400, "#93a9bd") +
        range(9)
          .map((at) => rect(1142, 486 + at * 30, 126, 14, "#d5e6f2"))
          .join("")
      : "",
    house(-20, 250, 3, "#d9b98a", "#8d4636"),
    house(236, 240, 3, "#e3a688", "#74433a"),
    house(482, 244, 2, "#f0d58c", "#a04e38"),
    house(876, 230, 2, "#b9cdb0", "#8d4636"),
    house(1112, 256, isToday ? 3 : 1, "#e8c9b8", "#66504a"),
    house(1374, 250, 3, "#c5c9da", "#a04e38"),
    church,
  ].join("");
}

module.exports = {
  SIDE,
  GROUND,
  range,
  rect,
  shape,
  disc,
  house,
  tree,
  car,
  cart,
  sky,
  skyline,
};
