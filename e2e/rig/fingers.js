const { trembles } = require("../../test/tremble");

const fingersOfPage = new WeakMap();
let steadyTap;

/** Playwright's finger is perfectly still, so its `tap` only waits for the element, and ours taps. */
function takeOverTaps(page, fingers) {
  fingersOfPage.set(page, fingers);
  page.touchscreen.tap = (x, y) => fingers.tap({ x, y });
  const locator = Object.getPrototypeOf(page.locator("body"));
  steadyTap ??= locator.tap;
  locator.tap = async function tap(options) {
    const hand = fingersOfPage.get(this.page());
    if (options || !hand) return steadyTap.call(this, options);
    await steadyTap.call(this, { trial: true });
    const { x, y, width, height } = await this.boundingBox();
    await hand.tap({ x: x + width / 2, y: y + height / 2 });
  };
}

/**
 * Real multi-touch. A finger is `{ x, y }` on the page; its place in the list is its id unless it has one.
 * Fingers tremble as they land and before they lift, and then are where they were told to be.
 */
async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const shake = trembles();
  const withIds = (fingers) => fingers.map((finger, id) => ({ id, ...finger }));
  const send = (type, touchPoints = []) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  let held = [];

  function place(type, fingers) {
    held = withIds(fingers);
    return send(type, held);
  }
  // Awaited, or Chromium would merge it with the move back.
  const tremble = () => held.length > 0 && send("touchMove", held.map(shake));
  const move = (fingers) => place("touchMove", fingers);

  async function down(fingers) {
    await Promise.all([place("touchStart", fingers), tremble()]);
    await move(held);
  }

  function lift(fingers) {
    const lifted = fingers && withIds(fingers);
    held = held.filter(({ id }) => lifted?.every((other) => other.id !== id));
    return send("touchEnd", lifted);
  }

  async function up(fingers) {
    await tremble();
    await Promise.all([held.length > 0 && move(held), lift(fingers)]);
  }

  // Sent at once, or a busy machine would make a hold of it.
  function tap(point, resting = []) {
    const finger = { ...point, id: resting.length };
    return Promise.all([
      place("touchStart", [...resting, finger]),
      move([...resting, shake(finger)]),
      lift([finger]),
    ]);
  }

  async function glide(from, to, steps = 8) {
    for (let step = 1; step <= steps; step++) {
      const at = (a, b) => a + ((b - a) * step) / steps;
      await move(
        from.map((finger, n) => ({
          ...finger,
          x: at(finger.x, to[n].x),
          y: at(finger.y, to[n].y),
        })),
      );
    }
  }

  const fingers = {
    down,
    move,
    /** Lifts those fingers, or all. */
    up,
    cancel: () => place("touchCancel", []),
    glide,
    /** The fingers that are down tremble for that many frames. */
    async rest(frames = 12) {
      for (let frame = 0; frame < frames; frame++) await tremble();
    },
    tap,
    /** Taps with one more finger while those `resting` stay down, and runs `meanwhile` before it lifts. */
    async tapBeside(resting, point, meanwhile) {
      if (!meanwhile) return tap(point, resting);
      const finger = { id: resting.length, ...point };
      await down([...resting, finger]);
      await meanwhile();
      await up([finger]);
    },
    async gesture(from, to, steps) {
      await down(from);
      await glide(from, to, steps);
      await up();
    },
  };
  takeOverTaps(page, fingers);
  return fingers;
}

module.exports = { fingersOn };
