// RFC 3463 and 7505: no such mailbox, no such domain, bad syntax, moved, takes no mail, disabled.
// A bare 550 is not among them, since servers also refuse a sender or a relay with it.
const NO_SUCH_ADDRESS = /^5\d\d[ -]5\.(1\.(1|2|3|6|10)|2\.1)\b/;

const BAD_CERTIFICATE = /CERT|SELF_SIGNED|UNABLE_TO_VERIFY|certificate/i;

const detailOf = ({ originalCode = '', message }) => `${originalCode} ${message}`;

/** Nodemailer's errors, as `[test, cause, remedy]`. The first that fits counts. */
const FAULTS = [
  [
    ({ command, response }) => command === 'RCPT TO' && NO_SUCH_ADDRESS.test(response),
    'The mail server says that the address does not exist.',
    'Check the address for a typing mistake.',
    { isFinal: true },
  ],
  [
    ({ code }) => code === 'EAUTH' || code === 'ENOAUTH',
    'The mail server refused the user name or password.',
    'Correct them in SMTP_URL. If the password holds a %, write that as %25.',
  ],
  [
    ({ responseCode }) => responseCode === 530,
    'The mail server takes mail only after a login, or only over TLS.',
    'Put the user name and password in SMTP_URL, and use its port 465 or 587.',
  ],
  [
    ({ responseCode }) => responseCode >= 400 && responseCode < 500,
    'The mail server is busy, or limits how much it takes.',
    'The mail is tried again. If this goes on, raise the limit at the mail server.',
  ],
  [
    ({ command }) => command === 'MAIL FROM',
    'The mail server refused the sender.',
    'Set MAIL_FROM to an address that this server may send from.',
  ],
  [
    ({ command }) => command === 'RCPT TO',
    'The mail server refused to pass the mail on.',
    'Let it relay for this machine or login, and check that it allows MAIL_FROM as a sender.',
  ],
  [
    ({ responseCode }) => responseCode >= 500,
    'The mail server refused the connection or the mail.',
    'Its reply says why. Check its rules for this machine and for MAIL_FROM.',
  ],
  [
    ({ code }) => code === 'EDNS',
    'The mail server’s name was not found.',
    'Correct the host in SMTP_URL.',
  ],
  [
    (error) => /ECONNREFUSED/.test(detailOf(error)),
    'Nothing listens at the mail server’s port.',
    'Start the mail server, or correct the host and port in SMTP_URL.',
  ],
  [
    (error) => /wrong version number|packet length too long/i.test(detailOf(error)),
    'The mail server’s port does not start with TLS.',
    'Begin SMTP_URL with smtp:// for port 25 or 587. smtps:// is for port 465.',
  ],
  [
    (error) => BAD_CERTIFICATE.test(detailOf(error)),
    'The mail server’s certificate is not trusted, has expired, or is for another name.',
    'Use the certificate’s name in SMTP_URL, renew it, or name its issuer in NODE_EXTRA_CA_CERTS.',
  ],
  [
    ({ message }) => /Greeting never received/.test(message),
    'The mail server accepted the connection, and then said nothing.',
    'If its port starts with TLS, as 465 does, begin SMTP_URL with smtps://.',
  ],
  [
    ({ code }) => code === 'ETIMEDOUT',
    'The mail server did not answer in time.',
    'Check the host and port in SMTP_URL, and that no firewall blocks that port.',
  ],
  [
    ({ code }) => code === 'EBUSY',
    'The mail server is slow to take mail for this address.',
    'The mail is tried again.',
  ],
  [
    () => true,
    'The connection to the mail server failed.',
    'Check SMTP_URL, and that server’s log.',
  ],
];

/** Why a mail was not sent: `{ cause, remedy, isFinal }`, final if no later try can succeed. */
export function explainMailFault(error) {
  const [, cause, remedy, more] = FAULTS.find(([fits]) => fits(error));
  return { cause, remedy, isFinal: false, ...more };
}
