// What the demo and the README's picture share: a phone a few metres from the old photographer's spot.
const { openPhone } = require("../e2e/rig/phone");
const { enterStreet, followGuide } = require("../e2e/rig/walkableStreet");
const { demoStreet } = require("./demoStreet");

const START = { seed: 1, distance: 4 };

/** Runs `work(phone, street)` with the Camera open there. `options` are `openPhone`'s. */
async function inDemoStreet(options, work) {
  const scenery = await demoStreet();
  const phone = await openPhone({ scene: scenery.oldPhoto, ...options });
  try {
    const street = await enterStreet(phone, { ...START, scenery });
    await phone.createProject("Church Street, 1924", street.oldPhoto);
    await phone.openCamera();
    await work(phone, street);
  } finally {
    await phone.close();
  }
}

/** Taps Guide and does as it says. `onAdvice` gets each `{ id, words }` while it shows. */
async function walkToSpot(phone, street, onAdvice) {
  await phone.byId("guide").tap();
  const last = (await followGuide(phone, street, { onAdvice })).at(-1);
  if (last.id !== "guide-here")
    throw new Error(`Guide did not reach the spot. It said: ${last.words}`);
}

module.exports = { inDemoStreet, walkToSpot };
