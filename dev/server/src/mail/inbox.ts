import { EventEmitter, once } from "node:events";

const WAIT_MS = 10_000;

export interface ReceivedMail {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; content: string }[];
  receivedAt: Date;
}

export function codeIn(mail: ReceivedMail): string | undefined {
  return /\b\d{6}\b/.exec(`${mail.subject}\n${mail.text}`)?.[0];
}

export class Inbox extends EventEmitter<{ mail: [ReceivedMail] }> {
  readonly mails: ReceivedMail[] = [];
  readonly #unread = new Map<string, ReceivedMail[]>();

  constructor() {
    super();
    // Any number of sign-ins may wait at once.
    this.setMaxListeners(0);
  }

  deliver(mail: ReceivedMail): void {
    const address = mail.to.toLowerCase();
    this.mails.push(mail);
    this.#unread.set(address, [...(this.#unread.get(address) ?? []), mail]);
    this.emit("mail", mail);
  }

  /** The oldest mail to this address that no earlier call returned, waiting for it if need be. */
  async nextMail(to: string): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const mail = this.#unread.get(to.toLowerCase())?.shift();
      if (mail) return mail;
      await once(this, "mail", { signal }).catch(() => {
        throw new Error(`No mail arrived for ${to}.`);
      });
    }
  }

  async nextCode(to: string): Promise<string> {
    return codeIn(await this.nextMail(to)) ?? this.nextCode(to);
  }
}
