// A test server in a process of its own, for screen tests: Jest's React Native environment cannot
// host one. Fork it with the options of `startTestServer` as JSON, and disconnect to stop it.
import { once } from "node:events";

import { startConsole } from "@skyglint/dev/server/console";

import { startTestServer } from "./server";

const disconnected = once(process, "disconnect");
const server = await startTestServer(JSON.parse(process.argv[2]));
const devConsole = await startConsole(server, server.feeds, 0);
if (process.connected)
  process.send({ url: server.url, consoleUrl: `http://127.0.0.1:${devConsole.port}` });

await disconnected;
await devConsole.close(0);
await server.stop();
