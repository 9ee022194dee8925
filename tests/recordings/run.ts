// npm run test:recordings -- DIR [filter], where DIR holds recordings/ and reference/.
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";

import { startVitest } from "vitest/node";

const [folder = "", ...filters] = process.argv.slice(2);
if (!folder || !["recordings", "reference"].every((name) => existsSync(join(folder, name)))) {
  console.error(
    "Name a folder that holds recordings/ and reference/: npm run test:recordings -- DIR",
  );
  process.exit(1);
}

await startVitest("test", filters, {
  watch: false,
  include: ["tests/recordings/*.test.ts"],
  provide: { realDataFolder: resolve(folder) },
  testTimeout: 300_000,
  hookTimeout: 300_000,
});
