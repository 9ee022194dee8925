const { createMetroConfig } = require("@skyglint/native/create-metro-config");

module.exports = createMetroConfig(__dirname);
