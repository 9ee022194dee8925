import type { Authenticator } from "@skyglint/core/account/authenticator";
import { deriveMissingFacts } from "@skyglint/core/catalog/derive";
import type { Context } from "@skyglint/core/context";
import { closeDatabase } from "@skyglint/db/client";
import { migrateDatabase } from "@skyglint/db/migrate";

import { type AuthOptions, createAuth } from "./auth";
import { createApp, type HttpOptions } from "./http/app";
import { listen } from "./http/listen";
import { JOBS } from "./jobs/list";
import { createJobRunner, type JobRunner } from "./jobs/runner";

export interface ServerOptions extends HttpOptions, AuthOptions {
  port: number;
  /** Every interface, unless one is named. */
  host?: string;
}

export interface Server {
  port: number;
  context: Context;
  auth: Authenticator;
  /** Not yet started. */
  jobs: JobRunner;
  /** Gives requests `graceMs` to finish, then ends the jobs and closes the database. */
  stop(graceMs?: number): Promise<void>;
}

export async function startServer(
  dependencies: Omit<Context, "stopSignal">,
  options: ServerOptions,
): Promise<Server> {
  const stopping = new AbortController();
  const context: Context = { ...dependencies, stopSignal: stopping.signal };
  await migrateDatabase(context.db);
  await deriveMissingFacts(context);

  const jobs = createJobRunner(context, JOBS);
  const auth = createAuth(context, options);
  const app = createApp(context, auth, options);
  const listener = await listen(app.fetch, { port: options.port, host: options.host });

  return {
    port: listener.port,
    context,
    auth,
    jobs,
    async stop(graceMs = 0) {
      // Requests come first, since the abort would also fail any that is waiting on a feed.
      await listener.close(graceMs);
      stopping.abort(new Error("The server is stopping"));
      await jobs.stop();
      await closeDatabase(context.db);
    },
  };
}
