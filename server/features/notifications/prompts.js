import { addMinutes, HOUR } from '#core/time.js';
import { literals, sql } from '#platform/sql.js';
import { isPrompted, NEEDS_NO_PROMPT } from '../events/prompts.js';
import { kindsWhere } from '../notices/kinds/index.js';

const kindHas = (flag) => sql`n.kind in ${literals(kindsWhere((kind) => kind[flag]))}`;

const IS_PROMPT = kindHas('isPrompt');
const IS_ANSWERABLE = kindHas('isAnswerable');

/** Prompts that lie no further apart than this come at once. */
const AT_ONCE = HOUR;

/**
 * SQL over the notification `n`. A prompt stops counting once it is answered or past, and whatever
 * else could be answered once its date has ended. That is looked up rather than stored, so that no
 * answer, start or call-off has to find its prompts.
 */
export const isUnread = (now) => sql`n.read_at is null and case when ${IS_PROMPT} then (
  select e.status = 'scheduled' and e.rsvp_closes_at > ${now} and (
    select ${NEEDS_NO_PROMPT} from rsvps r where r.event_id = e.id and r.person_id = n.user_id
  ) is not true
  from events e where e.id = n.event_id)
  when ${IS_ANSWERABLE} then (select ends_at > ${now} from events where id = n.event_id) is not false
  else true end`;

/**
 * For announcing a prompt, so that a person has one for a series at a time: `isMeant`, over
 * `memberships m`, and `readEarlier`, which reads the earlier ones of those who are in `stored`.
 */
export async function promptRules({ db, clock }, { eventId, groupId, actorId, createdAt }) {
  const now = clock.now();
  const event = await db.one(sql`
    select id, group_id, audience, starts_at, series_id from events where id = ${eventId}`);
  const ofSeries = (condition) => sql`${IS_PROMPT} and n.group_id = ${groupId} and n.read_at is null
    and (select (id = ${eventId} or series_id = ${event.seriesId}) and ${condition}
      from events where id = n.event_id)`;
  return {
    isMeant: sql`${isPrompted(event, actorId, now)} and not exists (
      select from notifications n
      where n.user_id = m.user_id and n.created_at > ${addMinutes(createdAt, -AT_ONCE)}
        and ${ofSeries(sql`starts_at < ${event.startsAt}`)} and ${isUnread(now)} offset 0)`,
    readEarlier: sql`earlier as (
      update notifications set read_at = ${now}, digest_at = null
      where ctid = any (array(
        select n.ctid from stored, lateral (
          select ctid from notifications n
          where n.user_id = stored.user_id and ${ofSeries(sql`true`)} offset 0) n))),`,
  };
}
