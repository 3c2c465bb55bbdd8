import { explainMailFault } from '#platform/mail/faults.js';
import { composeMail } from '#platform/mail/layout.js';
import { createSmtpMailer } from '#platform/mail/smtp.js';
import { Fault, PATIENCE_MS } from './fault.js';

const TIMEOUTS = {
  // Longer than the greeting’s, so that a server that does not greet is told from one that is away.
  connectionTimeout: PATIENCE_MS,
  greetingTimeout: PATIENCE_MS - 5000,
  socketTimeout: 2 * PATIENCE_MS,
};

export async function checkMail({ smtp, operatorEmail, publicUrl }) {
  const mailer = createSmtpMailer(smtp, TIMEOUTS);
  const mail = composeMail({
    to: operatorEmail,
    subject: 'Your server can send mail',
    sections: [{ text: `"activity-group-events check" sent this for ${publicUrl}.` }],
  });
  await mailer
    .send(mail)
    .catch((error) => {
      throw new Fault(explainMailFault(error), error);
    })
    .finally(mailer.close);
  return `The mail server took a mail for ${operatorEmail}. See that it arrives, and not as spam.`;
}
