import { addMinutes, HOUR } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { hashSecret, newSecret } from './sessions.js';

/**
 * For an address that the provider does not vouch for. Resolves to null if this account of the
 * provider's has proved it before, or else to a ticket to send along with a mailed code.
 *
 * Only the caller gets the ticket, so the owner's own sign-in never proves a stranger's claim.
 */
export async function claimAddress({ db, clock }, email, { iss, sub }) {
  const ticket = newSecret();
  const unproved = await db.one(sql`
    insert into provider_addresses as a (email, issuer, subject, ticket_hash, claimed_at)
    values (${email}, ${iss}, ${sub}, ${hashSecret(ticket)}, ${clock.now()})
    on conflict (email, issuer, subject) do update
    set ticket_hash = excluded.ticket_hash, claimed_at = excluded.claimed_at
    where a.ticket_hash is not null
    returning email`);
  return unproved ? ticket : null;
}

export const proveAddress = ({ db }, email, ticket) =>
  db.run(sql`
    update provider_addresses set ticket_hash = null
    where email = ${email} and ticket_hash = ${hashSecret(ticket)}`);

export const clearUnprovedAddresses = ({ db, clock }) =>
  db.run(sql`
    delete from provider_addresses
    where ticket_hash is not null and claimed_at <= ${addMinutes(clock.now(), -HOUR)}`);
