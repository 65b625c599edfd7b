import { createTransport } from 'nodemailer';

import { SECOND_MS } from '@/domain/durations';

import type { Mailer } from '../ports/mailer';

// Shorter than the app's 10 s of patience, so that it hears of a dead mail server.
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
