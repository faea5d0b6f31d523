import nodemailer from 'nodemailer';

import type { Config } from './config';

// Below the app's request timeout of 8 s, so that the app receives the server's response.
const SMTP_TIMEOUT_MS = 5000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** Creates a mailer that opens one connection per mail, so an SMTP outage leaves no stale state. */
export function createSmtpMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      // The object form keeps `to` from being parsed as an address list.
      await transport.sendMail({
        from: config.MAIL_FROM,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
