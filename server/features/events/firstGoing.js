import { raw, sql } from '#platform/sql.js';
import { shownName } from '../accounts/shownName.js';

// An event stores the names and photos of the first people going, since a list would otherwise
// spend much of its time looking them up. The queue and `refreshFirstGoing` keep them right.

export const FIRST_GOING_COUNT = 4;

/** For `update events set`, in a later statement than the one that locked the event. */
export const STORE_FIRST_GOING = sql`going = (
  select coalesce(json_agg(person), '[]') from (
    select coalesce(r.guest_name, ${shownName('u')}) as "displayName", u.photo_url as "photoUrl"
    from rsvps r left join users u on u.id = r.user_id
    where r.event_id = events.id and r.status = 'going'
    order by r.place limit ${raw(String(FIRST_GOING_COUNT))}) person)`;

/** After a person's name or photo has changed. The caller holds `lockPerson`, so no RSVP is added. */
export async function refreshFirstGoing({ db }, userId) {
  // Also where they are waiting, since they could be promoted before this commits.
  const events = await db.all(sql`
    select id from events
    where id in (select event_id from rsvps where user_id = ${userId} and status <> 'cancelled')
    order by id for no key update`);
  if (events.length === 0) return;
  const eventIds = events.map(({ id }) => id);
  await db.run(sql`update events set ${STORE_FIRST_GOING} where id = any (${eventIds}::uuid[])`);
}
