import nodemailer from 'nodemailer';

// Well inside the minute after which a leased mail is tried again.
const TIMEOUT_MS = 15_000;

/** The mailer for an SMTP server at `url`, such as smtps://user:password@host. */
export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport(
    {
      url,
      pool: true,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  return { send: (message) => transport.sendMail(message), close: () => transport.close() };
}
