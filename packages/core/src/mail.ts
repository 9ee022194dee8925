import type { Context, Mail } from "./context";
import { Refusal } from "./refusal";

/** The mail server got the whole message and gave no answer. It has most likely delivered it. */
export class UnacknowledgedMailError extends Error {}

/** For mail that a user is waiting on. If it cannot go, they are told `refusalMessage`. */
export async function sendOrRefuse(
  { mailer, log }: Context,
  mail: Mail,
  refusalMessage: string,
): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (err) {
    if (err instanceof UnacknowledgedMailError) {
      log.warn({ err }, "The mail server did not acknowledge a message");
      return;
    }
    log.error({ err }, "Mail was not sent");
    throw new Refusal("unavailable", refusalMessage);
  }
}
