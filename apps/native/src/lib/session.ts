import type { Middleware } from "openapi-fetch";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Secrets } from "@/services/secrets";
import type { Services } from "@/services/services";

import { oncePerApp } from "./once-per-app";
import { createStoredState } from "./stored-state";

const TOKEN_KEY = "session-token";

const SessionUser = z.object({ id: z.string(), handle: z.string() });
export type SessionUser = z.infer<typeof SessionUser>;

/** An expired session keeps its user, whose data stays on the phone until they sign in again. */
const Session = z.union([
  z.object({ status: z.literal("guest"), user: z.null() }),
  z.object({ status: z.enum(["signed-in", "expired"]), user: SessionUser }),
]);
export type Session = z.infer<typeof Session>;

const GUEST: Session = { status: "guest", user: null };

/** Sends the token with every request, and expires the session when the server refuses it. */
function createBearerMiddleware(store: StoreApi<Session>, secrets: Secrets): Middleware {
  const isSignedIn = (): boolean => store.getState().status === "signed-in";

  /** Null when there is no token; undefined when the phone is locked, which is no sign-out. */
  function readHeader(): Promise<string | null | undefined> {
    return secrets.get(TOKEN_KEY).then(
      (token) => token && `Bearer ${token}`,
      () => undefined,
    );
  }

  return {
    async onRequest({ request }) {
      const header = isSignedIn() && (await readHeader());
      if (header) request.headers.set("Authorization", header);
    },
    async onResponse({ request, response }) {
      if (response.status !== 401) return;
      // A late refusal of an earlier token says nothing about the present one.
      const wasCurrent = request.headers.get("Authorization") === (await readHeader());
      if (wasCurrent && isSignedIn()) store.setState({ status: "expired" });
    },
  };
}

function forgetToken({ secrets, crashReporter }: Services): Promise<void> {
  return secrets.remove(TOKEN_KEY).catch(crashReporter.report);
}

export const sessionStore = oncePerApp((services) => {
  const store = createStoredState(services, {
    key: "session",
    version: 1,
    schema: Session,
    initial: GUEST,
  });
  // The iOS keychain outlives the app, so a fresh install can find an old token there.
  if (store.getState().status === "guest") void forgetToken(services);
  services.api.use(createBearerMiddleware(store, services.secrets));
  return store;
});

export async function signIn(
  services: Services,
  { token, user }: { token: string; user: SessionUser },
): Promise<void> {
  const store = sessionStore(services);
  await services.secrets.set(TOKEN_KEY, token);
  store.setState({ status: "signed-in", user: { id: user.id, handle: user.handle } });
}

export async function signOut(services: Services): Promise<void> {
  sessionStore(services).setState(GUEST);
  await forgetToken(services);
}

export function rememberHandle(services: Services, handle: string): void {
  const store = sessionStore(services);
  const { user } = store.getState();
  if (user) store.setState({ user: { ...user, handle } });
}

/** Calls `clear` when an account's data must leave the phone: it signed out, or another signed in. */
export function onAccountLeft(services: Services, clear: () => void): () => void {
  return sessionStore(services).subscribe(({ user }, previous) => {
    if (previous.user && previous.user.id !== user?.id) clear();
  });
}
