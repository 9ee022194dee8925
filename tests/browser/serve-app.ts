import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

import { listen } from "@skyglint/server/http/listen";

/** Builds the dev entry for the web, once for all the browser tests, and serves it on loopback. */
export default async function serveApp(project) {
  const root = await mkdtemp(join(tmpdir(), "skyglint-web-"));
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", root],
    {
      cwd: new URL("../../dev/app", import.meta.url),
      env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );

  const app = new Hono().use(serveStatic({ root }), serveStatic({ root, path: "index.html" }));
  const listener = await listen(app.fetch, { port: 0, host: "127.0.0.1" });
  project.provide("appUrl", `http://127.0.0.1:${listener.port}`);

  return async () => {
    await listener.close(0);
    await rm(root, { recursive: true });
  };
}
