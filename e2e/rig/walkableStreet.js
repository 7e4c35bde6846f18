// The street with depth as the browser's camera, seen from wherever a walker stands.
const sharp = require("sharp");
const { loadModule } = require("../../bench/engines");
const { stepsIn } = require("./guideWords");

const { lookAt, oldPhotoOf, streetOf, walkerOf } = loadModule(
  require.resolve("../../test/street"),
);

// Square, so that it acts as a sensor does when the window is turned.
const SENSOR_SIDE = 1280;
const FRAME_MS = 100;

/** Runs in the page: the camera becomes a canvas, which `showCamera(url)` paints. */
function replaceCamera([side, frameMs]) {
  const canvas = document.createElement("canvas");
  canvas.width = canvas.height = side;
  let picture;
  const paint = () =>
    picture && canvas.getContext("2d").drawImage(picture, 0, 0);
  // A canvas sends a frame only when it is painted.
  setInterval(paint, frameMs);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  window.showCamera = async (url) => {
    const next = Object.assign(new Image(), { src: url });
    await next.decode();
    picture = next;
    paint();
  };
}

const jpegOf = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 1 } })
    .jpeg({ quality: 92 })
    .toBuffer();

async function greyScenery(seed) {
  const street = streetOf(seed);
  return {
    oldPhoto: await jpegOf(oldPhotoOf(street)),
    seenBy: (camera) => jpegOf(lookAt(street.walls, camera, seed)),
  };
}

/**
 * Puts `phone` in the street of that `seed`, or in other `scenery`, with a `walker` who is `distance` metres
 * from the old camera. Call it before the Camera opens; it lasts until the page is reloaded.
 * `oldPhoto` is a JPEG, and `walk(steps)` moves the walker and the camera with them.
 */
async function enterStreet(phone, { seed, distance, scenery }) {
  const { oldPhoto, seenBy } = scenery ?? (await greyScenery(seed));
  const walker = walkerOf(seed, distance);
  const sensor = { width: SENSOR_SIDE, height: SENSOR_SIDE };

  async function lookFrom(spot, spoil = (view) => view) {
    const view = await spoil(await seenBy({ ...sensor, ...spot }));
    await phone.page.evaluate(
      (url) => window.showCamera(url),
      `data:image/jpeg;base64,${view.toString("base64")}`,
    );
  }

  await phone.page.evaluate(replaceCamera, [SENSOR_SIDE, FRAME_MS]);
  await lookFrom(walker.spot);
  return {
    walker,
    oldPhoto,
    lookFrom,
    walk(steps) {
      walker.walk(steps);
      return lookFrom(walker.spot);
    },
  };
}

/**
 * Does as Guide says until it says "You are there", stepping aside where it gives no way.
 * Gives each `{ id, words }` that it heard. `onAdvice` gets each while it is on the screen.
 */
async function followGuide(phone, street, { most = 10, onAdvice } = {}) {
  const shown = phone.byId(/^guide-(step|way|here|unsure)$/);
  const heard = [];
  while (heard.length < most) {
    const element = await shown.elementHandle();
    const advice = await element.evaluate(({ dataset, innerText }) => ({
      id: dataset.testid,
      words: innerText,
    }));
    heard.push(advice);
    await onAdvice?.(advice);
    if (advice.id === "guide-here") break;
    await street.walk(
      advice.id === "guide-way"
        ? stepsIn(advice.words)
        : { right: heard.length % 2 ? 1 : -1 },
    );
    await element.waitForElementState("hidden");
  }
  return heard;
}

module.exports = { enterStreet, followGuide };
