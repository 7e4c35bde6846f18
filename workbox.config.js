module.exports = {
  globDirectory: "dist",
  globPatterns: [
    "index.html",
    "manifest.json",
    "favicon.ico",
    "icons/*",
    "_expo/**/*.js",
    "assets/**/*.ttf",
  ],
  // By default Workbox skips node_modules, and Expo puts the fonts under that name.
  globIgnores: [],
  // Workbox would leave out a file above 2 MB, as the bundle is.
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  // A shared link may carry any query.
  ignoreURLParametersMatching: [/.*/],
  // The page of the first visit needs no network either.
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: "dist/sw.js",
};
