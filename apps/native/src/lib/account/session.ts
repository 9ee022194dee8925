import type { Middleware } from "openapi-fetch";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Api } from "@/lib/api";
import { reportUnexpected } from "@/lib/api-error";
import type { Secrets } from "@/services/secrets";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";

const TOKEN_KEY = "session-token";
/** The token of a session that has ended on this phone, but not yet on the server. */
const SIGNED_OUT_TOKEN_KEY = "left-session-token";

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
      if (request.headers.has("Authorization")) return;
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

export interface SessionStore extends StoreApi<Session> {
  /** For the API client. */
  middleware: Middleware;
  isSignedIn(): boolean;
  signIn(session: { token: string; user: SessionUser }): Promise<void>;
  /** Takes effect at once, offline too. */
  signOut(): Promise<void>;
  /** Ends a signed-out session on the server, which until then goes on pushing to this phone. */
  finishSignOut(): Promise<void>;
  setHandle(handle: string): void;
}

export function createSessionStore(services: Services, api: Api): SessionStore {
  const { secrets, crashReporter } = services;
  const store = createStoredState(services, { key: "session", schema: Session, initial: GUEST });
  // The iOS keychain outlives the app, so a fresh install can find an old token there.
  if (store.getState().status === "guest") secrets.remove(TOKEN_KEY).catch(crashReporter.report);

  async function finishSignOut(): Promise<void> {
    try {
      const token = await secrets.get(SIGNED_OUT_TOKEN_KEY);
      if (!token) return;
      const headers = { Authorization: `Bearer ${token}` };
      const { response } = await api.POST("/auth/sign-out", { headers });
      if (response.ok || response.status === 401) await secrets.remove(SIGNED_OUT_TOKEN_KEY);
    } catch (error) {
      reportUnexpected(crashReporter, error);
    }
  }

  return {
    ...store,
    middleware: createBearerMiddleware(store, secrets),
    isSignedIn: () => store.getState().status === "signed-in",
    async signIn({ token, user }) {
      await secrets.set(TOKEN_KEY, token);
      store.setState({ status: "signed-in", user: { id: user.id, handle: user.handle } });
    },
    async signOut() {
      store.setState(GUEST);
      const token = await secrets.get(TOKEN_KEY);
      if (token) await secrets.set(SIGNED_OUT_TOKEN_KEY, token);
      await secrets.remove(TOKEN_KEY);
      void finishSignOut();
    },
    finishSignOut,
    setHandle(handle) {
      const { user } = store.getState();
      if (user) store.setState({ user: { ...user, handle } });
    },
  };
}
