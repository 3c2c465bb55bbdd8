import { explainMailFault } from './faults.js';

/**
 * How many mails each job has under way at once. No job waits for another's, and together they
 * stay under the 20 connections that Exim takes by default.
 */
export const MAILS_AT_ONCE = { outbox: 4, urgent: 4, notifications: 4, digests: 2, members: 3 };

/** Resolves to 'sent', to 'refused' when there is no such address, or else to 'retry'. */
export async function trySending({ mailer, log }, message) {
  try {
    await mailer.send(message);
    return 'sent';
  } catch (error) {
    const { cause, remedy, isFinal } = explainMailFault(error);
    const outcome = isFinal ? 'refused' : 'retry';
    // A server's reply often quotes the address, which does not belong in a log.
    const detail = error.message.replace(/[^\s<>]+@[^\s<>]+/g, '…');
    log.warn({ cause, remedy, detail, code: error.code, outcome }, 'A mail was not sent');
    return outcome;
  }
}
