import * as z from 'zod';
import { isOrganizer } from '#core/access.js';
import { conflict, notFound } from '#core/refusal.js';
import { eventMessage, MAX_EVENT_MESSAGES } from '#core/schemas/events.js';
import { addMinutes, DAY } from '#core/time.js';
import { createOnce } from '#platform/http/createOnce.js';
import { pageOf } from '#platform/http/paging.js';
import { ids, instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { shownName } from '../accounts/shownName.js';
import { AS_MEMBER } from '../groups/access.js';
import { aboutEvent } from '../notices/about.js';
import { notifySelected } from '../notices/notify.js';
import { authorizeEvent, standingJoin } from './access.js';
import { LISTED_STATUS } from './queue/callOff.js';
import { lockInScope } from './scope.js';

export const messageReply = z.object({
  id: z.string(),
  eventId: z.string(),
  body: z.string(),
  to: eventMessage.shape.to,
  authorId: z.string(),
  authorName: z.string(),
  createdAt: instant,
});

/**
 * SQL: whether the message `message` is meant for the RSVP `r` as it stands, or stood at a call-off.
 * A date that has started or is called off still lists those who may no longer take part.
 */
const IS_MEANT = sql`
  case ${LISTED_STATUS}
    when 'going' then message.sent_to <> 'waiting'
    when 'pending_payment' then message.sent_to <> 'waiting'
    when 'cancelled' then false
    else message.sent_to <> 'going' end
  and (
    select case g.visibility when 'private' then m.status in ${AS_MEMBER}
      else m.status is distinct from 'removed' end
    from groups g ${standingJoin(sql`r.user_id`)} where g.id = r.group_id)
  and not exists (
    select from blocks where blocker_id = r.user_id and blocked_id = message.author_id)`;

/** The messages that the reader may see, newest first: all for an organizer. */
export const readMessages = ({ db }, eventId, readerId, standing) =>
  db.all(sql`
    select message.*, message.sent_to as "to", ${shownName('u')} as author_name
    from event_messages message join users u on u.id = message.author_id
    where message.event_id = ${eventId} and (${isOrganizer(standing)} or exists (
      select from rsvps r where r.event_id = ${eventId} and r.person_id = ${readerId} and ${IS_MEANT}))
    order by message.number desc`);

function sendMessage(ctx, { id, eventId, userId, body, to }) {
  return ctx.transaction(async (tx) => {
    const { chosen: event } = await lockInScope(tx, { eventId, userId });
    const now = tx.clock.now();
    if (addMinutes(event.endsAt, DAY) <= now) {
      throw conflict('event_over', 'This event ended more than a day ago.');
    }
    if (event.messageCount >= MAX_EVENT_MESSAGES) {
      throw conflict('too_many_messages', `A date takes at most ${MAX_EVENT_MESSAGES} messages.`);
    }
    // A new revision makes open screens fetch the event, and with it the message.
    await tx.db.run(sql`
      with message as (
        insert into event_messages (id, event_id, number, author_id, body, sent_to, created_at)
        values (${id}, ${eventId}, ${event.messageCount + 1}, ${userId}, ${body}, ${to}, ${now}))
      update events set message_count = message_count + 1, version = version + 1, revision = revision + 1
      where id = ${eventId}`);
    await notifySelected(
      tx,
      { ...aboutEvent(event), kind: 'event_message', actorId: userId, facts: { body } },
      sql`select r.user_id from event_messages message join rsvps r using (event_id)
        where message.id = ${id} and r.user_id <> ${userId} and ${IS_MEANT}`,
    );
    tx.publish('events', eventId);
  });
}

export function messageRoutes(app, ctx) {
  const params = ids('id');

  async function messagesFor(level, { params, userId }) {
    const { id, standing } = await authorizeEvent(ctx, level, params.id, userId);
    return readMessages(ctx, id, userId, standing);
  }

  app.post('/events/:id/messages', {
    schema: {
      summary: 'Write to those going, those waiting, or both',
      params,
      body: eventMessage,
      response: { 201: messageReply },
    },
    handler(request, reply) {
      const { params, userId, body } = request;
      return createOnce(request, reply, {
        create: (id) => sendMessage(ctx, { id, eventId: params.id, userId, ...body }),
        read: async (id) =>
          (await messagesFor('organizer', request)).find((message) => message.id === id) ??
          Promise.reject(notFound('message')),
        authorize: () => authorizeEvent(ctx, 'organizer', params.id, userId),
      });
    },
  });

  app.get('/events/:id/messages', {
    schema: {
      summary: 'The organizers’ messages that are meant for me, newest first; all for organizers',
      params,
      response: { 200: pageOf(messageReply) },
    },
    handler: async (request) => ({ items: await messagesFor('view', request), next: null }),
  });
}
