import { HttpError } from '../http/errors.js';

/** A failed send. The message never quotes the SMTP reply, which can hold the address. */
export class MailError extends HttpError {
  constructor(
    readonly reason: 'recipient_rejected' | 'server_unavailable',
    override readonly cause: unknown,
  ) {
    super(
      reason === 'recipient_rejected' ? 422 : 503,
      `mail_${reason}`,
      reason === 'recipient_rejected'
        ? "This email address doesn't accept mail. Check it for typos."
        : "The email couldn't be sent. Try again in a moment.",
    );
  }
}
