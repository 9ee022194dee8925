// Runs the screen tests' servers, which Jest's React Native environment cannot host. One process runs
// them all, because loading the server's modules takes longer than most files' tests. Fork it, wait for
// its address, and disconnect to stop it.
import { once } from "node:events";

import { Hono } from "hono";

import { startConsole } from "@skyglint/dev/server/console";
import { listen } from "@skyglint/server/http/listen";

import { startTestServer } from "./server";

const disconnected = once(process, "disconnect");
const stops = new Map();
const app = new Hono();

async function stopServer(name) {
  const stop = stops.get(name);
  stops.delete(name);
  await stop?.();
}

// The body holds the options of `startTestServer`.
app.put("/:name", async (c) => {
  const server = await startTestServer(await c.req.json());
  const devConsole = await startConsole(server, server.feeds, 0);
  stops.set(c.req.param("name"), () => devConsole.close(0).then(server.stop));
  return c.json({ url: server.url, consoleUrl: `http://127.0.0.1:${devConsole.port}` });
});

app.delete("/:name", async (c) => {
  await stopServer(c.req.param("name"));
  return c.body(null, 204);
});

app.onError(({ message }, c) => c.json({ message }, 500));

const listener = await listen(app.fetch, { port: 0, host: "127.0.0.1" });
if (process.connected) process.send(`http://127.0.0.1:${listener.port}`);

await disconnected;
await listener.close(0);
await Promise.all([...stops.keys()].map(stopServer));
