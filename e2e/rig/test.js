const base = require("@playwright/test");
const { openPhone } = require("./phone");
const { distance } = require("./pixels");
const { dottedPhoto, dottedScene } = require("./targets");

const test = base.test.extend({
  /** Starts the app. Every test also checks that nothing threw, logged an error or left the page's own server. */
  async launch({}, use) {
    const phones = [];
    await use(async (options) => {
      phones.push(await openPhone({ scene: await dottedScene(), ...options }));
      return phones.at(-1);
    });
    for (const phone of phones) {
      await phone.close();
      base.expect(phone.faults).toEqual([]);
      base
        .expect(
          phone.requests.filter(
            (url) =>
              !url
                .replace(/^blob:/, "")
                .startsWith(new URL("/", phone.url).href) &&
              !url.startsWith("data:"),
          ),
        )
        .toEqual([]);
    }
  },

  /** Starts the app, makes a project of `photo` and opens its camera. */
  async launchCamera({ launch }, use) {
    await use(async ({ photo, ...options } = {}) => {
      const phone = await launch(options);
      await phone.createProject("Chapel", photo ?? (await dottedPhoto()));
      await phone.openCamera();
      return phone;
    });
  },
});

/** Checks a measured error against its limit, and prints it when MEASURE is set. */
function expectWithin(name, error, limit) {
  if (process.env.MEASURE) console.log(`measured ${name}: ${error.toFixed(3)}`);
  base.expect(error, name).toBeLessThanOrEqual(limit);
}

const expectAt = (name, found, wanted, limit) =>
  expectWithin(name, distance(found, wanted), limit);

module.exports = { test, expect: base.expect, expectWithin, expectAt };
