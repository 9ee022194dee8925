import { once } from "node:events";
import type { AddressInfo } from "node:net";
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import type { Mail } from "@skyglint/core/context";

export interface MailCatcher {
  url: string;
  mail: Mail[];
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent and delivers none of it. */
export async function startMailCatcher(onMail: (mail: Mail) => void): Promise<MailCatcher> {
  const mail: Mail[] = [];

  async function keep(stream: Readable): Promise<void> {
    const { to, subject = "", text = "" } = await PostalMime.parse(await buffer(stream));
    const message = { to: to?.[0]?.address ?? "", subject, text };
    mail.push(message);
    onMail(message);
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, _session, done) => void keep(stream).then(() => done(), done),
  });
  const socket = smtp.listen(0, "127.0.0.1");
  await once(socket, "listening");
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mail,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
