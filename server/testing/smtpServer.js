import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';

function toRefusal(reply) {
  const [, code, text] = /^(\d+) (.*)/.exec(reply);
  return Object.assign(new Error(text), { responseCode: Number(code) });
}

/**
 * A real SMTP server on loopback that keeps its `mails`. It can `stop` and `start` again. `options`
 * are those of the smtp-server package.
 */
export async function startSmtpServer(options) {
  const mails = [];
  const refusals = new Map();
  const taken = new Set();
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, session, done) =>
        done(refusals.has(address) ? toRefusal(refusals.get(address)) : null),
      onData: (stream, { envelope }, done) =>
        simpleParser(stream).then(async (mail) => {
          mails.push({ ...mail, to: envelope.rcptTo.map(({ address }) => address).join() });
          await smtp.beforeAnswer(mails.at(-1));
          done();
        }, done),
      ...options,
    });
    // A sender that is killed drops its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }
  await start();

  const smtp = {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    /** Addresses to refuse, each with its reply, such as '550 5.1.1 No such user'. */
    refusals,
    /** Replace this to make the server slow to say that it has taken a mail. */
    beforeAnswer: () => {},
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
    /** The first mail to the address that no earlier call returned. */
    next: (to) =>
      eventually(() => {
        const mail = mails.find((candidate) => candidate.to === to && !taken.has(candidate));
        if (!mail) throw new Error(`No mail has come for ${to}.`);
        taken.add(mail);
        return mail;
      }),
  };
  return smtp;
}
