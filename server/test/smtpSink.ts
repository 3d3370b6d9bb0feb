import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/** Starts a real SMTP server on loopback that keeps the mail it accepts. */
export async function startSmtpSink() {
  const sink = {
    url: '',
    messages: [],
    rejectedAddresses: [],
    isAvailable: true,
    responseDelayMs: 0,
    getMessagesTo: address => sink.messages.filter(message => message.recipients.includes(address)),
    reset: () =>
      Object.assign(sink, {
        messages: [],
        rejectedAddresses: [],
        isAvailable: true,
        responseDelayMs: 0,
      }),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom(_sender, _session, callback) {
      callback(sink.isAvailable ? null : createSmtpError(451, 'Service unavailable'));
    },
    onRcptTo({ address }, _session, callback) {
      callback(
        sink.rejectedAddresses.includes(address)
          ? createSmtpError(550, `<${address}> unknown`)
          : null,
      );
    },
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      const message = await simpleParser(stream);
      await delay(sink.responseDelayMs);
      sink.messages.push({ ...message, recipients });
      callback();
    },
  });
  smtpServer.on('error', error => {
    // A client process that a test kills resets its connections.
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) {
      throw error;
    }
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  sink.url = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  return sink;
}
