/** Real multi-touch. A finger is `{ x, y }` on the page; its place in the list is its id unless it has one. */
async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, fingers = []) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: fingers.map((finger, id) => ({ id, ...finger })),
    });

  async function glide(from, to, steps = 8) {
    for (let step = 1; step <= steps; step++) {
      const at = (a, b) => a + ((b - a) * step) / steps;
      await send(
        "touchMove",
        from.map((finger, n) => ({
          ...finger,
          x: at(finger.x, to[n].x),
          y: at(finger.y, to[n].y),
        })),
      );
    }
  }

  return {
    down: (fingers) => send("touchStart", fingers),
    move: (fingers) => send("touchMove", fingers),
    /** Lifts those fingers, or all. */
    up: (fingers) => send("touchEnd", fingers),
    cancel: () => send("touchCancel"),
    glide,
    /** Taps with one more finger while those `resting` stay down, and runs `meanwhile` before it lifts. */
    async tapBeside(resting, point, meanwhile) {
      const finger = { id: resting.length, ...point };
      await send("touchStart", [...resting, finger]);
      await meanwhile?.();
      await send("touchEnd", [finger]);
    },
    async gesture(from, to, steps) {
      await send("touchStart", from);
      await glide(from, to, steps);
      await send("touchEnd");
    },
  };
}

module.exports = { fingersOn };
