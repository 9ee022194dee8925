import { randomUUID } from "node:crypto";

import { createHttpClient } from "../http";
import { TEST_NOW } from "../now";

function demandSuccess({ status, body }) {
  if (status >= 400) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/**
 * The real server, in another process, for all the tests of a file. It takes the options of
 * `startTestServer`. Its clock goes back to the start after each test; its data does not.
 */
export function serverForFile(options = {}) {
  const startMs = Date.parse(options.now ?? TEST_NOW);
  const serverProcess = createHttpClient(process.env.SERVER_PROCESS_URL, {}, nodeFetch);
  const path = `/${randomUUID()}`;
  let devConsole;
  let playerCount = 0;

  const server = {
    url: "",
    api: null,
    nowMs: startMs,
    async setClock(time) {
      server.nowMs = new Date(time).getTime();
      demandSuccess(await devConsole.put("/clock", { now: new Date(time), hold: true }));
    },
    runJob: async (name) => demandSuccess(await devConsole.post(`/jobs/${name}`)),
    scriptFeed: async (reply) => demandSuccess(await devConsole.post("/feeds", reply)),
    resetFeeds: async () => demandSuccess(await devConsole.delete("/feeds")),
    readPushes: async () => demandSuccess(await devConsole.get("/pushes")),
    readMail: async () => demandSuccess(await devConsole.get("/mail")),
    async readCode(email) {
      return (await server.readMail()).findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
    },
    /** Gives `{ id, email, handle, token, api }`. */
    async createPlayer({
      email = `${randomUUID()}@example.test`,
      handle = `player_${++playerCount}`,
    } = {}) {
      demandSuccess(await server.api.post("/auth/code", { email }));
      const code = await server.readCode(email);
      const { token, user } = demandSuccess(await server.api.post("/auth/verify", { email, code }));
      const api = createHttpClient(server.url, { Authorization: `Bearer ${token}` }, nodeFetch);
      demandSuccess(await api.patch("/me", { handle }));
      return { id: user.id, email, handle, token, api };
    },
  };

  beforeAll(async () => {
    const { url, consoleUrl } = demandSuccess(await serverProcess.put(path, options));
    Object.assign(server, { url, api: createHttpClient(url, {}, nodeFetch) });
    devConsole = createHttpClient(consoleUrl, {}, nodeFetch);
  });

  afterEach(() => server.setClock(startMs));

  afterAll(async () => demandSuccess(await serverProcess.delete(path)));

  return server;
}
