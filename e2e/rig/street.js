// A street that the project draws itself: today for the camera, and long ago for the overlay.
const sharp = require("sharp");
const {
  car,
  cart,
  GROUND,
  range,
  rect,
  shape,
  SIDE,
  sky,
  skyline,
  tree,
} = require("./townscape");

function street(isToday) {
  return [
    sky(isToday, SIDE, GROUND),
    skyline(isToday),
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

/** A drawing as a scratched sepia print. */
function oldPrint({ width, height }, body) {
  return svg(
    width,
    height,
    `${body}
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

const streetLongAgo = () => oldPrint(OLD, framed(OLD, false));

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
  oldPrint,
};
