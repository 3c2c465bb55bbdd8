import { jsonb, sql } from '#platform/sql.js';
import { aboutEvent } from '../notices/about.js';
import { announce, notifySelected } from '../notices/notify.js';

// A date may hold 100,000 people, so they are picked in SQL and never pass through memory.

const IS_ON = sql`r.status <> 'cancelled' and r.user_id is not null`;

/** A notice for each date, soonest first, which also counts the other dates that it goes for. */
const noticesOf = (dates, factsOf) =>
  dates.map((date, index) => ({
    ...aboutEvent(date),
    facts: { ...factsOf(date), earlierDates: index, laterDates: dates.length - 1 - index },
  }));

/** Tells everyone on any of a group's dates once, in the words for the first date that they are on. */
export async function tellAttendees(tx, dates, kind, factsOf) {
  if (dates.length === 0) return;
  const notices = noticesOf(dates, factsOf);
  await notifySelected(
    tx,
    { ...notices[0], kind },
    sql`
      select distinct on (r.user_id) r.user_id, r.event_id, date.link,
        date.facts || jsonb_build_object(
          'hasPaid', bool_or(r.payment_id is not null) over (partition by r.user_id)) as facts
      from jsonb_to_recordset(${jsonb(notices)}) date ("eventId" uuid, link text, facts jsonb)
      join rsvps r on r.event_id = date."eventId" and ${IS_ON}
      order by r.user_id, date.facts -> 'earlierDates'`,
  );
}

/** Tells the members who are on none of the dates, as news, in the words for the first. */
export function tellOtherMembers(tx, dates, kind, factsOf, actorId) {
  const ids = dates.map(({ id }) => id);
  return announce(tx, {
    ...noticesOf(dates, factsOf)[0],
    kind,
    except: sql`(${actorId}::uuid || array(
      select distinct r.user_id from rsvps r where r.event_id = any (${ids}::uuid[]) and ${IS_ON}))`,
  });
}
