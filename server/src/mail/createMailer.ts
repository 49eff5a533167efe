import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `message`, and rejects if it does not. */
  sendMail(message: MailMessage): Promise<void>;
}

// Shorter than the app's request timeout, so that the app receives the mail error.
const SMTP_TIMEOUT_MS = 8_000;

export function createMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: mailFrom, textEncoding: 'quoted-printable' });
    },
  };
}
