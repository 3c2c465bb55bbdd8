import * as z from 'zod';
import { id } from '#core/schemas/fields.js';
import { afterCursor, cursorInstant, toPage } from '#platform/http/paging.js';
import { empty, sql } from '#platform/sql.js';
import { shownName } from '../../accounts/shownName.js';
import { MEMBERS, ORGANIZERS } from '../../groups/sections.js';
import { LISTED_STATUS } from './callOff.js';
import { hasPaidTime } from './people.js';

/** SQL over `rsvps r`: the person is on the date, or has said "Can't go". */
export const HAS_ANSWERED = sql`(r.status <> 'cancelled' or r.declined_at is not null)`;

/** SQL over `rsvps r`. A no-show whose spot was given away is on no list, but was not silent. */
const WAS_HEARD_FROM = sql`(${HAS_ANSWERED} or r.end_reason = 'no_show')`;

/** SQL over `memberships m`: the members whom the date's audience takes in. */
export const mayAnswer = ({ groupId, audience }, now) => sql`m.group_id = ${groupId} and ${MEMBERS}
  ${audience === 'paid_members' ? sql`and (${ORGANIZERS} or ${hasPaidTime(now)})` : empty}`;

/** SQL over `memberships m`. A scalar look-up, so that a page never reads the whole list first. */
const hasNoAnswer = (eventId) => sql`(
  select ${WAS_HEARD_FROM} from rsvps r where r.event_id = ${eventId} and r.person_id = m.user_id
) is not true`;

const declinersOf = (eventId) => sql`
  rsvps r join users u on u.id = r.user_id and u.deleted_at is null
  where r.event_id = ${eventId} and r.status = 'cancelled' and r.declined_at is not null`;

/** Those who said "Can't go", latest first. A drop-out has the status that they left in `endedFrom`. */
async function listDeclined({ db }, event, { limit, cursor }) {
  const rows = await db.all(sql`
    select r.id, r.person_id, r.user_id, r.declined_at, r.ended_from, r.paid,
      ${shownName('u')} as display_name, u.photo_url
    from ${declinersOf(event.id)} ${afterCursor(cursor, sql`r.declined_at, r.person_id`, 'desc')}
    order by r.declined_at desc, r.person_id desc limit ${limit + 1}`);
  return toPage(rows, limit, ({ declinedAt, personId }) => [declinedAt, personId]);
}

/** Members with no answer, in the order of the member list. */
async function listUnanswered({ db, clock }, event, { limit, cursor }) {
  const rows = await db.all(sql`
    select page.*, page.user_id as person_id, ${shownName('u')} as display_name, u.photo_url
    from (
      select m.section, m.joined_at, m.user_id from memberships m
      where ${mayAnswer(event, clock.now())} and ${hasNoAnswer(event.id)}
        ${afterCursor(cursor, sql`m.section, m.joined_at, m.user_id`)}
      order by m.section, m.joined_at, m.user_id limit ${limit + 1}) page
    join users u on u.id = page.user_id
    order by page.section, page.joined_at, page.user_id`);
  return toPage(rows, limit, ({ section, joinedAt, userId }) => [section, joinedAt, userId]);
}

/** By answer: its list, and the schemas of that list's cursor. */
export const ANSWER_LISTS = {
  no: { list: listDeclined, key: [cursorInstant, id] },
  none: { list: listUnanswered, key: [z.int().min(0).max(2), cursorInstant, id] },
};

/** The size of each of an organizer's lists. On a called-off date, as they were when it was. */
export function countRoster({ db, clock }, event) {
  const mayAnswerNow = mayAnswer(event, clock.now());
  const invited =
    event.audience === 'paid_members'
      ? sql`select count(*) from memberships m where ${mayAnswerNow}`
      : sql`select member_count from groups where id = ${event.groupId}`;
  const spots = (condition) => sql`coalesce(sum(1 + plus_ones) filter (where ${condition}), 0)`;
  return db.one(sql`
    select ${spots(sql`listed = 'going'`)} as going, ${spots(sql`listed = 'pending_payment'`)} as held,
      ${spots(sql`listed = 'going' and here`)} as here, ${spots(sql`listed = 'going' and paid`)} as paid,
      count(*) filter (where listed = 'going' and not confirmed) as unconfirmed,
      count(*) filter (where listed = 'waitlist') as waiting,
      count(*) filter (where listed = 'asked') as asked,
      (select count(*) from ${declinersOf(event.id)}) as declined,
      (${invited}) - count(*) filter (where ${WAS_HEARD_FROM} and (
        select true from memberships m where m.user_id = r.user_id and ${mayAnswerNow})) as no_answer
    from (select *, ${LISTED_STATUS} as listed from rsvps r where event_id = ${event.id}) r`);
}
