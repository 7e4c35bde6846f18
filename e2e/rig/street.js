// A street that the project draws itself: today for the camera, and long ago for the overlay.
const sharp = require("sharp");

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

function street(isToday) {
  return [
    '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3f86d4"/><stop offset="1" stop-color="#dcecf6"/></linearGradient>',
    rect(0, 0, SIDE, GROUND, isToday ? "url(#sky)" : "#e6eaec"),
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
    rect(0, GROUND, SIDE, SIDE - GROUND, isToday ? "#55585e" : "#a79c88"),
    rect(0, GROUND, SIDE, 42, "#c4beb2"),
    isToday
      ? range(9)
          .map((at) => rect(at * 190, 1210, 100, 10, "#eee"))
          .join("") + car
      : cart,
    tree(478, isToday ? 1.35 : 0.55),
    tree(1370, isToday ? 1.2 : 0.5),
  ].join("");
}

const svg = (width, height, body) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
    ),
  );

/** Square, so that it acts as a sensor does when the window is turned. */
const streetToday = () => svg(SIDE, SIDE, street(true)).png().toBuffer();

/** Today from the wrong spot: the houses on the right, which are nearer, have slid against the rest. */
const streetFromAside = () =>
  svg(
    SIDE,
    SIDE,
    `${street(true)}<clipPath id="near">${rect(876, 0, SIDE, SIDE, "#000")}</clipPath>
     <g transform="translate(40 24)"><g clip-path="url(#near)">${street(true)}</g></g>`,
  )
    .png()
    .toBuffer();

// The old photographer stood a little aside, and held the camera askew.
const OLD = {
  width: 1200,
  height: 900,
  centre: { x: 850, y: 770 },
  turnDeg: 4,
};

const framed = ({ width, height, centre, turnDeg }, isToday) =>
  `<g transform="translate(${width / 2} ${height / 2}) rotate(${turnDeg}) translate(${-centre.x} ${-centre.y})">${street(isToday)}</g>`;

/** Today, through a camera that has swayed a little from the old one's framing. */
function streetRoughlyFramed() {
  const swayed = { ...OLD, centre: { x: 868, y: 758 }, turnDeg: 3 };
  return svg(OLD.width, OLD.height, framed(swayed, true)).png().toBuffer();
}

function streetLongAgo() {
  const { width, height } = OLD;
  return svg(
    width,
    height,
    `${framed(OLD, false)}
     <radialGradient id="age" r=".75"><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".5"/></radialGradient>
     ${rect(0, 0, width, height, "url(#age)")}${shape("M210 0l34 420M980 520l-18 380", "none", 'stroke="#fff" stroke-opacity=".4"')}`,
  )
    .removeAlpha()
    .recomb([
      [0.33, 0.62, 0.13],
      [0.29, 0.55, 0.11],
      [0.22, 0.43, 0.09],
    ])
    .blur(0.7)
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** The two-finger gesture that lays the untouched old photo on today's street. */
function liningUp(viewfinder) {
  const long = Math.max(viewfinder.width, viewfinder.height);
  const short = Math.min(viewfinder.width, viewfinder.height);
  const onScreen = (x, y, scale) => ({
    x: viewfinder.x + viewfinder.width / 2 + x * scale,
    y: viewfinder.y + viewfinder.height / 2 + y * scale,
  });
  const turn = (-OLD.turnDeg * Math.PI) / 180;
  const reaches = [-250, 250];
  return [
    reaches.map((reach) => onScreen(reach, 0, short / OLD.height)),
    reaches.map((reach) =>
      onScreen(
        OLD.centre.x - SIDE / 2 + reach * Math.cos(turn),
        OLD.centre.y - SIDE / 2 + reach * Math.sin(turn),
        long / SIDE,
      ),
    ),
  ];
}

module.exports = {
  streetToday,
  streetFromAside,
  streetRoughlyFramed,
  streetLongAgo,
  liningUp,
  svg,
};
