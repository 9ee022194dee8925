import type { PushGateway, PushPayload } from "@skyglint/core/push-gateway";
import type { Database } from "@skyglint/db/client";

export interface FakePushGateway extends PushGateway {
  sent: { userId: string; payload: PushPayload }[];
}

export function createFakePushGateway(_db: Database): FakePushGateway {
  const sent: FakePushGateway["sent"] = [];
  return {
    sent,
    async register() {},
    async send(userId, payload) {
      sent.push({ userId, payload });
    },
  };
}
