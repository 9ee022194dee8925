// What the build tools share. They load it as CommonJS, with no TypeScript.
const { readFileSync } = require("node:fs");

const { loadProjectEnv } = require("@expo/env");

function findFirebaseFiles() {
  // Expo's commands load `.env`, but the autolinker that Gradle and CocoaPods run does not.
  loadProjectEnv(__dirname, { silent: true });
  const { GOOGLE_SERVICES_JSON: android, GOOGLE_SERVICES_PLIST: ios } = process.env;
  if (android && ios) return { android, ios };
  if (android || ios) throw new Error("Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST.");
  return null;
}

/** A colour of global.css, such as "ground". */
function readColour(name, theme = "dark") {
  const css = readFileSync(`${__dirname}/src/global.css`, "utf8");
  return css.match(new RegExp(`@variant ${theme} {[^}]*--color-${name}: (#\\w+)`))[1];
}

module.exports = { findFirebaseFiles, readColour };
