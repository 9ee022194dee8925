const { transformSync } = require("esbuild");

/** For libraries in plain JavaScript. Babel would take twenty seconds over three alone. */
module.exports = { process: (source) => ({ code: transformSync(source, { format: "cjs" }).code }) };
