/** Plain text in every field. One layout renders it as both HTML and text. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  details?: { label: string; value: string }[];
  link?: { label: string; url: string };
  code?: { label: string; value: string };
  footer?: string;
}

export interface MailAttachment {
  filename: string;
  contentType: string;
  content: string;
}

export interface Mail extends MailContent {
  to: string;
  replyTo?: string;
  attachments?: MailAttachment[];
}

export interface Mailer {
  /** Resolves once SMTP has accepted the mail. Rejects with `MailError`. */
  sendMail(mail: Mail): Promise<void>;
  close(): void;
}
