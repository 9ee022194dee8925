export interface Session {
  userId: string;
  sessionId: string;
}

/** Makes codes, and keeps sessions. Both expire in real time, whatever the context's clock says. */
export interface Authenticator {
  drawCode(email: string): string;
  /** Gives the new session's bearer token. */
  startSession(userId: string): Promise<string>;
  /** Takes "Bearer" and a token. */
  findSession(authorization: string): Promise<Session | null>;
}
