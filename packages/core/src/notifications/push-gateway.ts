import type { DeviceToken } from "@skyglint/api/notifications/notifications";

export interface PushToken extends DeviceToken {
  /** The session on the phone, through which the token belongs to a user. */
  sessionId: string;
}

export interface PushPayload {
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
}

export interface PushOptions {
  /** A phone that is unreachable until then never gets the push. */
  expiresAt: Date;
  now: Date;
  signal: AbortSignal;
}

export interface PushGateway {
  register(token: PushToken): Promise<void>;
  /**
   * Gives false if there is no phone to push to. Rejects if the push may go through on another try.
   * Calls made in one tick may be batched, and then abort together.
   */
  send(userId: string, payload: PushPayload, options: PushOptions): Promise<boolean>;
}
