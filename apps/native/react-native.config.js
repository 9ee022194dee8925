const { findFirebaseFiles } = require("./build-settings");

// Firebase's native build steps fail without Google's files, so it is then left unlinked.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: findFirebaseFiles()
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
