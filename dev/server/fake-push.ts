import type { PushGateway, PushPayload } from "@skyglint/core/push-gateway";
import type { Database } from "@skyglint/db/client";
import { savePushToken } from "@skyglint/db/queries/push-tokens";

export interface FakePushGateway extends PushGateway {
  sent: { userId: string; payload: PushPayload }[];
}

/** Records every push, also for a user with no phone, so that the rules can be tried with curl. */
export function createFakePushGateway(db: Database): FakePushGateway {
  const sent: FakePushGateway["sent"] = [];
  return {
    sent,
    register: (token) => savePushToken(db, token),
    async send(userId, payload) {
      sent.push({ userId, payload });
      return true;
    },
  };
}
