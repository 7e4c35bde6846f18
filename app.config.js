// `build:web` sets "." here, so that one build runs at any path of a site.
// In app.json the phones' bundles would get it too.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
