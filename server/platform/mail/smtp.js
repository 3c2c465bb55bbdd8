import { setTimeout as sleep } from 'node:timers/promises';
import nodemailer from 'nodemailer';
import { MINUTE_MS } from '#core/time.js';

// RFC 5321, 4.5.3.2. Giving up sooner on a server that has taken a mail sends it twice.
const TIMEOUTS = {
  // Nodemailer counts the wait for the greeting into this one.
  connectionTimeout: 5 * MINUTE_MS,
  greetingTimeout: 5 * MINUTE_MS,
  socketTimeout: 10 * MINUTE_MS,
};

const POOL = {
  pool: true,
  // Each job limits its own mails, and none should wait here behind another job's.
  maxConnections: Infinity,
  // Exim leaves any further mail of a connection for its next queue run.
  maxMessages: 10,
  // A router may drop a quiet connection silently, and its next mail would wait out the timeout.
  idleTimeout: 30_000,
};

const PATIENCE_MS = 5000;

const afterPatience = () => sleep(PATIENCE_MS, false, { ref: false });

/**
 * The mailer for an SMTP server at `url`, such as smtps://user:password@host. `options` are
 * Nodemailer's, such as shorter timeouts for someone who waits for the result.
 */
export function createSmtpMailer({ url, from }, options) {
  const transport = nodemailer.createTransport({ url, ...POOL, ...TIMEOUTS, ...options }, { from });
  /** By address: resolves to whether the mail under way ended soon. */
  const underWay = new Map();

  return {
    /** One mail at a time for an address, so that one which hangs takes up one connection. */
    async send(message) {
      while (underWay.has(message.to)) {
        if (await underWay.get(message.to)) continue;
        const error = new Error('An earlier mail to this address has had no answer yet.');
        throw Object.assign(error, { code: 'EBUSY' });
      }
      const sending = transport.sendMail(message).finally(() => underWay.delete(message.to));
      underWay.set(message.to, Promise.race([Promise.allSettled([sending]), afterPatience()]));
      return sending;
    },
    /** Mail under way gets a few seconds. After those it fails, and its job tries it again. */
    close() {
      transport.close();
      afterPatience().then(() => transport.close({ force: true }));
    },
  };
}
