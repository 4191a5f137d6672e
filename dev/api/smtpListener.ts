import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  code: string | undefined;
}

interface SmtpListener {
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It relays nothing, and passes mail to onMail. */
export async function startSmtpListener(
  onMail: (mail: ReceivedMail) => unknown,
  options: SMTPServerOptions = {},
): Promise<SmtpListener> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then((message) => onMail({ recipients, code: message.match(/code is (\d+)/)?.[1] }))
        .then(() => callback(), callback);
    },
    ...options,
  });
  // Without a listener, a client that resets its connection ends the process.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
