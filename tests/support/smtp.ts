import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createMailbox } from '@/dev/stand-ins/mailbox';

/** A real SMTP server on a free port, whose mail can be read back. */
export async function startSmtpServer() {
  const received = createMailbox();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      await received.send({ to: envelope.rcptTo[0].address, subject, text: text.trimEnd() });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailTo: received.mailTo,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
