import { defineConfig } from "vitest/config";

import unitConfig from "../../vitest.config.ts";

export default defineConfig({
  resolve: unitConfig.resolve,
  test: {
    include: ["tests/browser/*.test.ts"],
    globalSetup: "tests/browser/serve-app.ts",
    // Drawing in software takes every core that there is.
    fileParallelism: false,
    // Otherwise every file would load the server's modules afresh.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
