import type { MailMessage } from '@hongpan/server/mail/createMailer';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface LocalMailServer {
  smtpUrl: string;
  /** Every message received, oldest first. */
  messages: MailMessage[];
  /** Returns the code in the latest sign-in email to `email`; null if there is none. */
  findSignInCode(email: string): string | null;
  close(): Promise<void>;
}

async function parseMessage(stream: Readable): Promise<MailMessage> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to?.[0]?.address ?? '', subject, text };
}

/** Starts an SMTP server on a free loopback port. It keeps messages in memory and delivers none. */
export async function startLocalMailServer(
  onMessage?: (message: MailMessage) => void,
): Promise<LocalMailServer> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseMessage(stream).then((message) => {
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`An SMTP connection failed: ${error.message}`));
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    messages,
    findSignInCode(email) {
      const codes = messages
        .filter((message) => message.to === email)
        .flatMap((message) => /^\d{6}$/m.exec(message.text) ?? []);
      return codes.at(-1) ?? null;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
