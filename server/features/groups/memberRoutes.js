import * as z from 'zod';
import { id, line, wholeNumber } from '#core/schemas/fields.js';
import { joinRequest, memberChanges, membershipChanges } from '#core/schemas/groups.js';
import { cursorInstant, pageOf, pageQuery } from '#platform/http/paging.js';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { membershipReply } from './card.js';
import { leaveGroup } from './departure.js';
import { createJoiner } from './join.js';
import { changeMember } from './manage.js';
import { LISTED_STATUSES, listMembers, memberReply, setMuted } from './members.js';

const params = ids('id');

const memberQuery = pageQuery(wholeNumber(0, 5), cursorInstant, id).extend({
  status: z.enum(LISTED_STATUSES, `Choose one of: ${LISTED_STATUSES.join(', ')}.`).optional(),
  q: line('a name', { max: 60 }).optional(),
});

export function memberRoutes(app, ctx) {
  const join = createJoiner(ctx);

  app.put('/groups/:id/membership', {
    schema: {
      summary: 'Join a group, or ask to',
      params,
      body: joinRequest,
      response: { 200: membershipReply },
    },
    handler: ({ params, userId, body }) => join({ groupId: params.id, userId, ...body }),
  });

  app.patch('/groups/:id/membership', {
    schema: {
      summary: 'Mute or unmute a group',
      params,
      body: membershipChanges,
      response: { 200: membershipReply },
    },
    handler: ({ params, userId, body }) =>
      setMuted(ctx, { groupId: params.id, userId }, body.muted),
  });

  app.delete('/groups/:id/membership', {
    schema: {
      summary: 'Leave a group, or withdraw my request',
      params,
      response: { 204: noContent },
    },
    handler: withNoContent(({ params, userId }) => leaveGroup(ctx, { groupId: params.id, userId })),
  });

  app.get('/groups/:id/members', {
    schema: {
      summary: 'A group’s members, requests or removed people',
      params,
      querystring: memberQuery,
      response: { 200: pageOf(memberReply) },
    },
    handler: ({ params, userId, query }) => listMembers(ctx, { groupId: params.id, userId }, query),
  });

  app.patch('/groups/:id/members/:userId', {
    schema: {
      summary: 'Change someone’s role, or approve, decline, remove or let them back',
      params: ids('id', 'userId'),
      body: memberChanges,
      response: { 200: memberReply },
    },
    handler: ({ params, userId, body }) =>
      changeMember(ctx, { groupId: params.id, userId: params.userId, actorId: userId }, body),
  });
}
