// No finger is still. This is every test finger's tremble, in Jest and in the browser.
const REACH = 0.5;

/** Gives a function that moves a point by a quarter to half a pixel, the same way for the same seed. */
function trembles(seed = 1) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return (point) => {
    const reach = (REACH * (1 + random())) / 2;
    const angle = 2 * Math.PI * random();
    return {
      ...point,
      x: point.x + reach * Math.cos(angle),
      y: point.y + reach * Math.sin(angle),
    };
  };
}

module.exports = { trembles };
