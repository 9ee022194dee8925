import type { Context, Mail } from "./context";
import { Refusal } from "./refusal";

/** For mail that a user is waiting on. If it cannot go, they are told `refusalMessage`. */
export async function sendOrRefuse(
  { mailer, log }: Context,
  mail: Mail,
  refusalMessage: string,
): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (err) {
    log.error({ err }, "Mail was not sent");
    throw new Refusal("unavailable", refusalMessage);
  }
}
