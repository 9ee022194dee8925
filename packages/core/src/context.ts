import type { Logger } from "pino";

import type { Database } from "@skyglint/db/client";
import type { Feeds } from "@skyglint/feeds/settings";

import type { PushGateway } from "./push-gateway";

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

/** All that the rules know of the world outside. An entry point hands it in. */
export interface Context {
  db: Database;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  push: PushGateway;
  feeds: Feeds;
  /** Signs sessions, and keys the hashes of sign-in codes and rate limits. */
  secret: string;
  /** Where reports about players go. */
  operatorEmail: string;
}
