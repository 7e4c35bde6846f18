const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const LAYERS = [
  "screens",
  "components",
  "hooks",
  "stores",
  "services",
  "utils",
];
const DEVICE_LIBRARIES = [
  "@react-native-async-storage/*",
  "@shopify/react-native-skia",
  "expo-camera",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-location",
  "expo-media-library",
  "expo-screen-orientation",
  "expo-sensors",
  "expo-sharing",
  "idb-keyval",
  "react-native-view-shot",
];

const FEATURES = {
  regex: "^(\\.\\./)+(\\w+/)*(camera|compare|library|pro|projects)/",
  message: "ui/ knows of no feature.",
};

function forbiddenIn(layer) {
  const above = LAYERS.slice(0, LAYERS.indexOf(layer));
  return [
    ...above.map((name) => ({
      regex: `^(\\.\\./)+(app/)?${name}/`,
      message: "Imports run downward only.",
    })),
    layer !== "services" && {
      group: DEVICE_LIBRARIES,
      message: "Only services touch the device.",
    },
    layer === "utils" && {
      regex: "^@?(react|expo)",
      message: "Utils are pure.",
    },
  ].filter(Boolean);
}

const restrict = (files, patterns) => ({
  files: [files],
  ignores: ["**/*.test.*"],
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

module.exports = defineConfig([
  { ignores: ["dist", "build", "ios", "android", "test-results", ".expo"] },
  expo,
  { rules: { "import/no-cycle": ["error", { ignoreExternal: true }] } },
  ...LAYERS.flatMap((layer) => [
    restrict(`app/${layer}/**`, forbiddenIn(layer)),
    restrict(`app/${layer}/ui/**`, [...forbiddenIn(layer), FEATURES]),
  ]),
  {
    files: ["**/*.test.*", "test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["{e2e,bench,scripts,plugins}/**", "*.config.js"],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures take a pattern, empty or not, and call a `use` that is no hook.
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
