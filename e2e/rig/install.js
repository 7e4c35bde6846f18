const { ensureChromium } = require("./chromium");

// Once, before the workers start.
module.exports = () => void ensureChromium();
