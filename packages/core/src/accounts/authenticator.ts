import type { CodeAnswer } from "@skyglint/api/accounts";

/** A code works only for what it was asked for. */
export type CodePurpose = "sign-in" | "deletion";

export interface Session {
  userId: string;
  sessionId: string;
}

export interface NewSession {
  userId: string;
  token: string;
}

/** Keeps codes and sessions. Both expire in real time, whatever the context's clock says. */
export interface Authenticator {
  /** A code does not work until it is activated. */
  drawCode(email: string): string;
  /** The new code replaces the address's last one. */
  activateCode(answer: CodeAnswer, purpose: CodePurpose): Promise<void>;
  /** Starts a session, opening the account if there is none. Null for a wrong code. */
  redeemSignInCode(answer: CodeAnswer, handleIfNew: string): Promise<NewSession | null>;
  /** Whether the code is right, with or without an account behind it. */
  redeemDeletionCode(answer: CodeAnswer): Promise<boolean>;
  /** Takes "Bearer" and a token. */
  findSession(authorization: string): Promise<Session | null>;
}
