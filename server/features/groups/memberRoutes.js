import * as z from 'zod';
import { id, line, wholeNumber } from '#core/schemas/fields.js';
import { joinRequest, membershipChanges, readMarks } from '#core/schemas/groups.js';
import { cursorInstant, pageOf, pageQuery } from '#platform/http/paging.js';
import { ids } from '#platform/http/schemas.js';
import { membershipReply } from './card.js';
import { createJoiner } from './join.js';
import { LISTED_STATUSES, listMembers, memberReply, setMuted } from './members.js';
import { markRead, unreadReply } from './unread.js';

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

  app.put('/groups/:id/read', {
    schema: {
      summary: 'Say how far I have read a group’s chat or board',
      params,
      body: readMarks,
      response: { 200: unreadReply },
    },
    handler: ({ params, userId, body }) => markRead(ctx, { groupId: params.id, userId }, body),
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
}
