import { availableParallelism } from "node:os";

import { defineConfig } from "vitest/config";

// A time with no zone is read as local, a mistake that a machine on UTC would hide.
process.env.TZ = "America/New_York";
// Dates and numbers are formatted in the system's locale.
process.env.LC_ALL = "en_US.UTF-8";

// No test's data has to outlast a crash of PostgreSQL.
process.env.PGOPTIONS = "-c synchronous_commit=off";

export default defineConfig({
  resolve: { alias: { "@": new URL("apps/native/src", import.meta.url).pathname } },
  test: {
    include: ["{apps,packages}/*/test/**/*.test.ts", "dev/test/**/*.test.ts"],
    setupFiles: "tests/support/set-up.ts",
    // Otherwise every file would load the server's modules afresh.
    isolate: false,
    restoreMocks: true,
    // A worker often waits for PostgreSQL or a timeout. More would use up its 100 connections.
    maxWorkers: Math.min(Math.ceil(1.5 * availableParallelism()), 6),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
