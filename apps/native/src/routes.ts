// Only Metro has `require.context`, so this is kept apart from what tests load.
export const routes = require.context("./app");
