import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server: its `url`, and the `mails` that it took, each `{to, text}`. */
export async function openMailbox() {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    greetingDelay: 0,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo[0].address, text: (await stream.toArray()).join('') });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  return { url: `smtp://127.0.0.1:${smtp.server.address().port}`, mails, stop };
}

export async function mailboxFor(t) {
  const mailbox = await openMailbox();
  t.after(mailbox.stop);
  return mailbox;
}
