import { Hono } from "hono";
import { z } from "zod";

import { listen, type Listener } from "@skyglint/server/http/listen";

import { ScriptedReply, type StandInFeeds } from "../feeds/server";
import type { DevServer } from "./start";

const ClockChange = z.object({
  now: z.iso.datetime({ offset: true }),
  hold: z.boolean().default(false),
});

/** Lets a developer or a test look into the dev server and steer it. Live feeds cannot be scripted. */
export function startConsole(
  server: DevServer,
  feeds: StandInFeeds | null,
  port: number,
): Promise<Listener> {
  const { clock } = server;
  const app = new Hono();

  app.get("/mail", (c) => c.json(server.mailCatcher.mail));
  app.get("/pushes", (c) => c.json(server.push.sent));

  app.post("/jobs/:name", async (c) => {
    const outcome = await server.runJob(c.req.param("name"));
    if (!outcome) return c.json({ message: "No job has this name." }, 404);
    return c.json({ outcome }, outcome === "succeeded" ? 200 : 500);
  });

  app.get("/clock", (c) => c.json({ now: clock.now() }));
  app.put("/clock", async (c) => {
    const { now, hold } = ClockChange.parse(await c.req.json());
    if (hold) clock.holdAt(new Date(now));
    else clock.moveTo(new Date(now));
    return c.json({ now: clock.now() });
  });

  if (feeds) {
    app.post("/feeds", async (c) => {
      feeds.script(ScriptedReply.parse(await c.req.json()));
      return c.body(null, 204);
    });
    app.delete("/feeds", (c) => {
      feeds.reset();
      return c.body(null, 204);
    });
  }

  app.onError((error, c) => {
    return c.json(
      { message: error instanceof z.ZodError ? z.prettifyError(error) : error.message },
      400,
    );
  });
  return listen(app.fetch, { port, host: "127.0.0.1" });
}
