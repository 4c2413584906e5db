const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const release = require("../metro.config");

const APP_FOLDERS = ["app", "components", "src", "assets"];

/** The app's folders lie outside a dev project, and Metro sees only what it watches. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders.push(...APP_FOLDERS.map((folder) => path.join(__dirname, "..", folder)));
  config.transformer.getTransformOptions = release.transformer.getTransformOptions;
  return config;
};
