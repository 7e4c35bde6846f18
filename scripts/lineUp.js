const { liningUp } = require("../e2e/rig/street");
const { motion } = require("../e2e/rig/targets");

const SLIP = motion({ factor: 1.08, degrees: 2, dx: 18, dy: -14 });
const GLIDE_MS = 300;

/** Lays the demo's old photo near its place on the street, as a hurried hand would. */
async function lineUpRoughly(phone) {
  const [from, to] = liningUp(await phone.byId("viewfinder").boundingBox());
  await phone.fingers.gesture(from, SLIP(...to));
}

async function snap(phone) {
  await phone.byId("snap").tap();
  await phone.byText("Fits").waitFor();
  await phone.page.waitForTimeout(GLIDE_MS);
}

module.exports = { lineUpRoughly, snap };
