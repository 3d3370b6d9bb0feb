import nodemailer from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from './mailer.js';
import { MailError } from './MailError.js';
import { renderMailHtml } from './renderMailHtml.js';
import { renderMailText } from './renderMailText.js';

export const MAX_SMTP_CONNECTIONS = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 12_000;

const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: MAX_SMTP_CONNECTIONS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      const { subject, replyTo, attachments } = mail;
      const body = { html: renderMailHtml(mail), text: renderMailText(mail) };
      try {
        // An address object is never parsed as a list, so each mail has exactly one recipient.
        const to = { name: '', address: mail.to };
        await transport.sendMail({ from, to, replyTo, subject, attachments, ...body });
      } catch (error) {
        const isRecipientRejected = recipientRejectionSchema.safeParse(error).success;
        throw new MailError(
          isRecipientRejected ? 'recipient_rejected' : 'server_unavailable',
          error,
        );
      }
    },
    close() {
      transport.close();
    },
  };
}
