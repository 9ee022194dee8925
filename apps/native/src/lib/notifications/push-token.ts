import { z } from "zod";

import { ApiError, unwrap } from "@/lib/api-error";
import { oncePerApp } from "@/lib/once-per-app";
import { sessionStore } from "@/lib/session";
import { createStoredState } from "@/lib/stored-state";
import type { PushToken } from "@/services/notifications";
import type { Services } from "@/services/services";

/** The token that the server may hold, kept so that a sign-out made offline can be finished later. */
const offeredStore = oncePerApp((services) =>
  createStoredState(services, {
    key: "push-token",
    version: 1,
    schema: z.object({ token: z.string().nullable() }),
    initial: { token: null },
  }),
);

const turnsOf = oncePerApp(() => ({ last: Promise.resolve() }));

async function upload(services: Services, known: PushToken | undefined): Promise<void> {
  const { api, notifications } = services;
  if ((await notifications.permission.check()) !== "granted") return;
  const body = known ?? (await notifications.getPushToken());
  if (!body) return;
  offeredStore(services).setState({ token: body.token });
  await unwrap(api.PUT("/push-token", { body }));
}

async function withdraw(services: Services): Promise<void> {
  const offered = offeredStore(services);
  const { token } = offered.getState();
  if (!token) return;
  await unwrap(services.api.POST("/push-token/forget", { body: { token } }));
  offered.setState({ token: null });
}

/**
 * Has the server push to this phone while a player is signed in, and not otherwise. Calls take
 * turns, so that one player's sign-out cannot undo the next one's sign-in.
 */
export function syncPushToken(services: Services, known?: PushToken): void {
  const turns = turnsOf(services);
  turns.last = turns.last
    .then(() => {
      const signedIn = sessionStore(services).getState().status === "signed-in";
      return signedIn ? upload(services, known) : withdraw(services);
    })
    .catch((error) => {
      if (!(error instanceof ApiError)) services.crashReporter.report(error);
    });
}
