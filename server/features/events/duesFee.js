import { sql } from '#platform/sql.js';

// `dues_cents` is what one spot on a date owes. It follows the fee at the venue, and whether the
// group says how to pay, until the date starts. Then it stays, whatever changes.

const setDues = ({ db }, which) =>
  db.run(sql`
    with changed as (
      update events e set dues_cents = due.cents
      from (
        select e.id, case when g.payment_instructions is null then 0
          else coalesce(e.venue_fee_cents, 0) end as cents
        from events e join groups g on g.id = e.group_id where ${which}) due
      where e.id = due.id and e.dues_cents <> due.cents returning e.id, e.dues_cents)
    update rsvps set dues_cents = (select dues_cents from changed where id = event_id)
    where event_id = any (array(select id from changed))`);

const among = (dates) => sql`e.id = any (${dates.map(({ id }) => id)}::uuid[])`;

const follow = (tx, which) => setDues(tx, sql`${which} and e.starts_at > ${tx.clock.now()}`);

/** Also for one that is entered after its start. */
export const setDuesOfNew = (tx, dates) => setDues(tx, among(dates));

/** After locked dates were edited or put back on. */
export const followFees = (tx, dates) => follow(tx, among(dates));

/** After a group's payment instructions were written or removed. Under `lockGroup`. */
export const followPaymentInstructions = (tx, groupId) => follow(tx, sql`e.group_id = ${groupId}`);
