const { join, relative } = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

/** For any Expo project that bundles this app's source. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const source = relative(projectRoot, join(__dirname, "src"));

  return withUniwindConfig(config, {
    cssEntryFile: join(source, "global.css"),
    dtsFile: join(source, "types/uniwind.generated.d.ts"),
    extraThemes: ["night"],
  });
}

module.exports = { createMetroConfig };
