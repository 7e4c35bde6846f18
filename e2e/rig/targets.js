// Pictures made for measuring: grey, with coloured dots that `findDot` can place.
const { findDot } = require("./pixels");
const { svg } = require("./street");

const dotted = (width, height, radius, dots) =>
  svg(
    width,
    height,
    `<rect width="${width}" height="${height}" fill="#808080"/>` +
      Object.entries(dots)
        .map(
          ([fill, [x, y]]) =>
            `<circle cx="${x * width}" cy="${y * height}" r="${radius}" fill="${fill}"/>`,
        )
        .join(""),
  )
    .removeAlpha()
    .png()
    .toBuffer();

/** An old photo with a red and a blue dot. */
const dottedPhoto = (width = 1200, height = 900) =>
  dotted(width, height, width / 70, {
    "#f00": [0.35, 0.4],
    "#00f": [0.62, 0.58],
  });

/** A scene with one green dot, off its centre. */
const dottedScene = (width = 1200, height = width) =>
  dotted(width, height, width / 70, { "#0f0": [0.58, 0.41] });

const plain = (fill) =>
  svg(800, 600, `<rect width="800" height="600" fill="${fill}"/>`)
    .png()
    .toBuffer();

/** Where the dots are, in pixels from the top left of an element. */
async function dotsIn(phone, id = "viewfinder") {
  const pixels = await phone.see(id);
  const { width, height } = pixels;
  return {
    width,
    height,
    red: findDot(pixels, "red"),
    green: findDot(pixels, "green"),
    blue: findDot(pixels, "blue"),
  };
}

/** Puts a finger on each dot of the overlay and takes them to `to(red, blue)`. Gives where they ended. */
async function carryDots(phone, to) {
  const box = await phone.byId("viewfinder").boundingBox();
  const { red, blue } = await dotsIn(phone);
  const goals = to(red, blue);
  const onPage = ({ x, y }) => ({ x: box.x + x, y: box.y + y });
  await phone.fingers.gesture(
    [red, blue].slice(0, goals.length).map(onPage),
    goals.map(onPage),
  );
  return goals;
}

/** For `carryDots`: a pinch, a turn and a drag in one. */
const motion =
  ({ factor = 1, degrees = 0, dx = 0, dy = 0 }) =>
  (...fingers) => {
    const [cos, sin] = [Math.cos, Math.sin].map(
      (of) => factor * of((degrees * Math.PI) / 180),
    );
    const middle = {
      x: (fingers[0].x + fingers[1].x) / 2,
      y: (fingers[0].y + fingers[1].y) / 2,
    };
    return fingers.map(({ x, y }) => ({
      x: middle.x + dx + (x - middle.x) * cos - (y - middle.y) * sin,
      y: middle.y + dy + (x - middle.x) * sin + (y - middle.y) * cos,
    }));
  };

module.exports = { dottedPhoto, dottedScene, plain, dotsIn, carryDots, motion };
