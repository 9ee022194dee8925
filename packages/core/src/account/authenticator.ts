import type { Context } from "../context";

export interface Session {
  userId: string;
  sessionId: string;
}

/** Generates sign-in codes and stores sessions. Both expire in real time, not by `Clock`. */
export interface Authenticator {
  generateCode(email: string): string;
  /** Gives the new session's bearer token. */
  startSession(userId: string): Promise<string>;
  /** Takes "Bearer" and a token. */
  findSession(authorization: string): Promise<Session | null>;
}

/** A request for a code, or to redeem one, from a client that has no session. */
export interface AuthRequest {
  context: Context;
  auth: Authenticator;
  clientAddress: string;
}
