import type { Logger } from "pino";

import type { PushGateway } from "@skyglint/core/push-gateway";
import type { Database } from "@skyglint/db/client";

export interface RelaySettings {
  url: string | undefined;
  iosBundleId: string;
}

export function createRelayGateway(
  _db: Database,
  _log: Logger,
  _settings: RelaySettings,
): PushGateway {
  return { async register() {}, async send() {} };
}
