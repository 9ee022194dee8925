import type { Logger } from "pino";

import type { Database } from "@skyglint/db/client";
import type { FeedSettings } from "@skyglint/feeds/settings";

import type { PushGateway } from "./notifications/push-gateway";

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** The server's dependencies. Its entry point builds them. */
export interface Context {
  db: Database;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  push: PushGateway;
  feeds: FeedSettings;
  /** Aborts when the server stops, which ends downloads and long jobs. */
  stopSignal: AbortSignal;
  /** Signs sessions, and keys the hashes of sign-in codes and rate limits. */
  secret: string;
  /** Where reports about players go. */
  operatorEmail: string;
}
