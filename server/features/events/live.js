import { setTimeout as sleep } from 'node:timers/promises';
import { can } from '#core/access.js';
import { oneAtATime } from '#core/oneAtATime.js';
import { spotsLeft } from '#core/queue/spots.js';
import { sql } from '#platform/sql.js';
import { membershipsOf } from '../groups/access.js';
import { HAS_ANSWERED } from './queue/answers.js';
import { authorizeEvent, standingOf } from './access.js';
import { answerOf, rsvpJson } from './card.js';

const THROTTLE_MS = 150;

/** The event with each watcher's standing and RSVP. The queue is numbered once for all of them. */
const readForWatchers = ({ db }, eventId, userIds) =>
  db.one(sql`
    select e.id, e.group_id, g.visibility, e.version, e.revision, e.status, e.capacity,
      e.rsvp_count, e.waitlist_count, e.asked_count, e.going, (
        select json_object_agg(m.user_id, json_build_object('myRole', m.role, 'myStatus', m.status))
        from ${membershipsOf(sql`g.id`, userIds)} m where g.visibility = 'private') as memberships, (
        select json_object_agg(r.user_id, ${rsvpJson(sql`case when r.status = 'waitlist' then r.n end`)})
        from (
          select *, row_number() over (partition by status order by place) as n
          from rsvps r where event_id = e.id and ${HAS_ANSWERED}) r
        join unnest(${userIds}::uuid[]) watcher (id) on watcher.id = r.user_id) as rsvps
    from events e join groups g on g.id = e.group_id where e.id = ${eventId}`);

/** Keeps open event screens current with throttled frames, so that nobody has to refetch. */
export function streamEvents(ctx) {
  const watchers = ctx.sockets.addTopic('event', {
    authorize: (userId, eventId) => authorizeEvent(ctx, 'view', eventId, userId),
    onWatch(connection, eventId) {
      connection.watched.get(`event:${eventId}`).version = -1;
      refresh(eventId);
    },
  });

  async function send(eventId) {
    const connections = watchers.get(eventId);
    if (connections.length === 0) return;
    const userIds = [...new Set(connections.map(({ userId }) => userId))];
    const { memberships, rsvps, groupId, visibility, ...event } = await readForWatchers(
      ctx,
      eventId,
      userIds,
    );
    const frame = { type: 'event', ...event, spotsLeft: spotsLeft(event) };
    for (const connection of connections) {
      const seen = connection.watched.get(`event:${eventId}`);
      const standing = standingOf({ groupId, visibility, ...memberships?.[connection.userId] });
      if (!can('view', standing)) {
        watchers.remove(eventId, connection);
      } else if (seen?.version < event.version) {
        seen.version = event.version;
        connection.send({ ...frame, ...answerOf(rsvps?.[connection.userId]) });
      }
    }
  }

  const { ask: refresh } = oneAtATime(async (eventId) => {
    await send(eventId).catch((error) => ctx.log.error({ err: error }, 'An event frame failed'));
    await sleep(THROTTLE_MS);
  });

  /** Which of the events has a watcher who lacks its latest version. */
  async function behind(eventIds) {
    const events = await ctx.db.all(
      sql`select id, version from events where id = any (${eventIds}::uuid[])`,
    );
    const lacks = ({ id, version }) =>
      watchers.get(id).some(({ watched }) => watched.get(`event:${id}`).version < version);
    return events.filter(lacks).map(({ id }) => id);
  }

  ctx.subscribe('events', async (eventIds) => {
    const watched = watchers.present(eventIds);
    if (watched.length === 0) return;
    const changed = eventIds ? watched : await behind(watched);
    for (const eventId of changed) refresh(eventId);
  });
}
