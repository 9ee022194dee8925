// Writes the API's types, which the app's client is built on, from the server's own routes.
// With --check it writes nothing, and fails if the committed types have drifted.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";

import { createApi } from "@skyglint/server/http/api";

const TYPES_FILE = "packages/api/src/openapi.generated.ts";

const response = await createApi().request("/openapi.json");
// It runs in that workspace because it needs the older TypeScript that is installed there.
const types = execFileSync("npm", ["exec", "--workspace", "@skyglint/api", "openapi-typescript"], {
  input: await response.text(),
  encoding: "utf8",
});

if (!process.argv.includes("--check")) {
  writeFileSync(TYPES_FILE, types);
} else if (types !== readFileSync(TYPES_FILE, "utf8")) {
  console.error(`${TYPES_FILE} is out of date. Run: npm run generate:contract`);
  process.exitCode = 1;
}
