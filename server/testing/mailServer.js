import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback, for one test. Pass its `settings` to the store. While `refuse`
 * is set, each mail is turned away with the text that it returns.
 */
export async function startMailServer(t) {
  const mailbox = { received: [], refuse: null };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Bad password')),
    async onData(stream, { envelope }, done) {
      const mail = await simpleParser(stream);
      if (mailbox.refuse) return done(new Error(mailbox.refuse(mail)));
      mailbox.received.push({ ...mail, recipients: envelope.rcptTo.map((to) => to.address) });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => new Promise((resolve) => server.close(resolve)));
  const SMTP_URL = `smtp://shop:p%40ss@127.0.0.1:${server.server.address().port}`;
  return Object.assign(mailbox, { settings: { SMTP_URL, MAIL_FROM: 'Shop <shop@example.com>' } });
}

export const codeIn = (mail) => /Your code is (\d+)/.exec(mail?.text)?.[1];
