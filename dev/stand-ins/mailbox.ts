import type { Mail, Mailer } from '@/backend/ports/mailer';

export interface Mailbox extends Mailer {
  /** Newest first. */
  mailTo(address: string): Omit<Mail, 'to'>[];
}

/** Keeps mail in memory instead of sending it. */
export function createMailbox(onMail?: (mail: Mail) => void): Mailbox {
  const byAddress = new Map<string, Omit<Mail, 'to'>[]>();
  const mailTo = (address: string) => byAddress.get(address) ?? [];

  return {
    mailTo,
    async send(mail) {
      byAddress.set(mail.to, [{ subject: mail.subject, text: mail.text }, ...mailTo(mail.to)]);
      onMail?.(mail);
    },
  };
}
