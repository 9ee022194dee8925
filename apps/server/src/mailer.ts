import { createTransport } from "nodemailer";

import type { Mailer } from "@skyglint/core/context";

/** Someone is waiting for their code, and nodemailer's own timeouts run to minutes. */
const TIMEOUT_MS = 8000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail }).catch((error: NodeJS.ErrnoException) => {
        // A mail server's own wording often quotes the recipient, who must stay out of the log.
        throw new Error(`The mail server did not take the message (${error.code})`);
      });
    },
  };
}
