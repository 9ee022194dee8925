import { deletePushToken } from "@skyglint/db/queries/push-tokens";

import type { Context } from "../context";

/** Only the phone knows its token, so naming it is proof enough. */
export function forgetPushToken({ db }: Context, token: string): Promise<void> {
  return deletePushToken(db, token);
}
