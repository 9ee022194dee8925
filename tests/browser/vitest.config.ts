import { defineConfig } from "vitest/config";

import unitConfig from "../../vitest.config.ts";

export default defineConfig({
  resolve: unitConfig.resolve,
  test: {
    include: ["tests/browser/*.test.ts"],
    globalSetup: "tests/browser/serve-app.ts",
    // A page that is drawn in software keeps nearly two cores busy.
    maxWorkers: Math.ceil(unitConfig.test.maxWorkers / 2),
    // Otherwise every file would load the server's modules afresh.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
