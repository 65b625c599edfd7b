import { createSmtpMailer } from '@/backend/adapters/smtpMailer';
import { createMailbox } from '@/dev/stand-ins/mailbox';
import { startSmtpServer } from '@/tests/support/smtp';

async function overSmtp() {
  const smtp = await startSmtpServer();
  return { ...smtp, ...createSmtpMailer({ url: smtp.url, from: 'Saywren <hello@example.com>' }) };
}

test.each([
  ['SMTP', overSmtp],
  ['the mailbox', createMailbox],
])('%s delivers mail whole, to its addressee alone', async (_name, open) => {
  const mailer = await open();
  const mail = { subject: '048213 がコードです', text: 'आपका कोड 048213 है।\n\n<b>Saywren</b>' };

  await mailer.send({ to: 'ana@example.com', ...mail });
  await mailer.close?.();

  expect(mailer.mailTo('ana@example.com')).toEqual([mail]);
  expect(mailer.mailTo('eva@example.com')).toEqual([]);
});
