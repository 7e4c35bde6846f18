const { defineConfig } = require("@playwright/test");

module.exports = defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/rig/install.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: "list",
});
