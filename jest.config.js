// A zone with a half-hour offset shows up any slip between local time and UTC.
process.env.TZ = "America/St_Johns";

const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "standard-navigation",
  "uuid",
  "p-limit",
  "yocto-queue",
  "image-meta",
  "tiff",
  "iobuffer",
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/app", "<rootDir>/test"],
  testMatch: ["**/*.test.{js,jsx}"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULES.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
});

module.exports = {
  projects: [phone("ios"), phone("android")],
  testTimeout: 120000,
};
