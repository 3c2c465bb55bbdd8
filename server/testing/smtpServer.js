import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';

/** A real SMTP server on loopback that keeps its `mails`. It can `stop` and `start` again. */
export async function startSmtpServer() {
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
      onRcptTo({ address }, session, done) {
        const responseCode = refusals.get(address);
        done(responseCode && Object.assign(new Error('Refused'), { responseCode }));
      },
      onData: (stream, { envelope }, done) =>
        simpleParser(stream).then((mail) => {
          mails.push({ ...mail, to: envelope.rcptTo.map(({ address }) => address).join() });
          done();
        }, done),
    });
    // A sender that is killed drops its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }
  await start();

  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    /** Addresses to refuse, each with its response code. */
    refusals,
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
}
