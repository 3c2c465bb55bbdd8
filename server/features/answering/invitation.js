import { can } from '#core/access.js';
import { sql } from '#platform/sql.js';
import { shownName } from '../accounts/shownName.js';
import { STANDING_COLUMNS, standingJoin, standingOf } from '../events/access.js';
import { asPerson, hasPaidTime } from '../events/queue/people.js';
import { POSITION } from '../events/queue/position.js';
import { readAnswerToken } from '../notices/answerLinks.js';

const NO_SPOT = { status: 'cancelled' };

// It reads nothing about anybody else, since a link may have been forwarded.
const read = ({ db, clock }, { eventId, userId }) =>
  db.one(sql`
    select e.id, e.group_id, e.title, e.starts_at, e.time_zone, e.venue_label, e.status, e.capacity,
      e.rsvp_count, e.price_cents, e.venue_fee_cents, e.audience, e.admission, e.rsvp_opens_at,
      e.rsvp_closes_at, g.name as group_name, g.currency, ${STANDING_COLUMNS},
      ${shownName('u')} as person_name, ${hasPaidTime(clock.now())} as has_paid_time, (
        select regular from series_players where series_id = e.series_id and user_id = u.id
      ) as is_regular, (
        select json_build_object('status', r.status, 'confirmed', r.confirmed, 'answered', r.answered,
          'plusOnes', r.plus_ones, 'position', ${POSITION}, 'holdExpiresAt', iso(r.hold_expires_at),
          'isDeclined', r.declined_at is not null, 'isPaidByCard', r.payment_id is not null)
        from rsvps r where r.event_id = e.id and r.person_id = u.id) as spot
    from events e join groups g on g.id = e.group_id and g.deleted_at is null
    join users u on u.id = ${userId} and u.deleted_at is null
    ${standingJoin(userId)}
    where e.id = ${eventId} and e.deleted_at is null`);

/**
 * What a link's token asks of whom: `{ userId, event, person, spot, now }`. If it is of no use,
 * `{ fault }`, which is 'altered', 'withdrawn' or 'old'.
 */
export async function readInvitation(ctx, token) {
  const ids = await readAnswerToken(ctx, token);
  if (!ids) return { fault: 'altered' };
  const row = await read(ctx, ids);
  if (!row || !can('takePart', standingOf(row))) return { fault: 'withdrawn' };
  const now = ctx.clock.now();
  if (row.startsAt <= now) return { fault: 'old' };
  const { personName, hasPaidTime, isRegular, spot, ...event } = row;
  const person = { ...asPerson({ ...standingOf(row), hasPaidTime, isRegular }), name: personName };
  return { userId: ids.userId, event, person, spot: spot ?? NO_SPOT, now };
}
