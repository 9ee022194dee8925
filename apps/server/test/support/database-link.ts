import { once } from "node:events";
import { connect, createServer } from "node:net";

import { onTestFinished } from "vitest";

import { withConnection } from "@skyglint/db/client";

async function findSocket(databaseUrl) {
  const { host, port } = await withConnection(databaseUrl, async (client) => client);
  return host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** A way to a test's database that the test can break. It closes when the test ends. */
export async function openDatabaseLink(databaseUrl) {
  const target = await findSocket(databaseUrl);
  const sockets = new Set();
  let trap;
  let silenceFrom;
  let isSilent = false;

  const link = createServer((near) => {
    const far = connect(target);
    sockets.add(near);
    near.on("error", () => {}).on("close", () => far.end());
    far.on("error", () => {}).pipe(near);
    near.on("data", (bytes) => {
      isSilent ||= silenceFrom !== undefined && bytes.includes(silenceFrom);
      if (isSilent) return;
      if (!trap || !bytes.includes(trap.statement)) return far.write(bytes);
      if (trap.arrives) far.write(bytes);
      trap = undefined;
      near.destroy();
    });
  });
  await once(link.listen(0, "127.0.0.1"), "listening");
  const { port } = link.address();

  function unplug() {
    link.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(unplug);

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    /** Drops the next connection to send this text, before PostgreSQL gets it. */
    dropBefore: (statement) => (trap = { statement, arrives: false }),
    /** The same, but only PostgreSQL's answer is lost. */
    dropAfter: (statement) => (trap = { statement, arrives: true }),
    /** From now, or from this text on, passes nothing to PostgreSQL and closes nothing. */
    silence: (statement = "") => (silenceFrom = statement),
    isSilent: () => isSilent,
    unplug,
    plugIn: () => once(link.listen(port, "127.0.0.1"), "listening"),
  };
}
