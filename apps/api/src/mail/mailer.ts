export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; contentType: string; content: string }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export class MailError extends Error {}
