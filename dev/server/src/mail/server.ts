import { once } from "node:events";
import type { AddressInfo } from "node:net";
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { Faults } from "../faults/faults";
import { LOOPBACK, type LoopbackServer } from "../loopback";
import { Inbox, type ReceivedMail } from "./inbox";

export interface MailServer extends LoopbackServer {
  inbox: Inbox;
}

async function readMail(stream: Readable): Promise<Omit<ReceivedMail, "to">> {
  const mail = await PostalMime.parse(await buffer(stream));
  return {
    from: mail.from?.address ?? "",
    subject: mail.subject ?? "",
    text: mail.text?.trimEnd() ?? "",
    html: mail.html ?? "",
    attachments: mail.attachments.map(({ filename, mimeType, content }) => ({
      filename: filename ?? "",
      contentType: mimeType,
      content: typeof content === "string" ? content : new TextDecoder().decode(content),
    })),
    receivedAt: new Date(),
  };
}

export async function startMailServer({ faults = new Faults() } = {}): Promise<MailServer> {
  const inbox = new Inbox();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, proceed) {
      const refusal = Object.assign(new Error("Service not available"), { responseCode: 421 });
      proceed(faults.next("mail") ? refusal : null);
    },
    onData(stream, { envelope }, proceed) {
      readMail(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) inbox.deliver({ ...mail, to: address });
        proceed();
      }, proceed);
    },
  });
  // A sender that is killed in mid-mail resets its connection, which is no fault of this server.
  smtp.on("error", () => undefined);
  await once(smtp.listen(0, LOOPBACK), "listening");
  return {
    inbox,
    url: `smtp://${LOOPBACK}:${(smtp.server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
