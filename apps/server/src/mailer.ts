import { createTransport } from "nodemailer";

import type { Mailer } from "@skyglint/core/context";
import { UnacknowledgedMailError } from "@skyglint/core/mail";

/** Someone is waiting for their code, and nodemailer's own timeouts run to minutes. */
const TIMEOUT_MS = 8000;

export function createSmtpMailer(url: string, from: string): Mailer {
  return {
    async send(mail) {
      const transport = createTransport({
        url,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      // Nodemailer's errors do not say whether the message had already gone out.
      let wasTransmitted = false;
      transport.use("stream", ({ message }, done) => {
        message.processFunc((stream) => stream.once("end", () => (wasTransmitted = true)));
        done();
      });

      await transport
        .sendMail({ from, ...mail })
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
          if (wasTransmitted && !responseCode) throw new UnacknowledgedMailError(code);
          // A mail server's own wording often quotes the recipient, who must stay out of the log.
          throw new Error(`The mail server did not take the message (${code})`);
        })
        .finally(() => transport.close());
    },
  };
}
