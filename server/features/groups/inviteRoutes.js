import * as z from 'zod';
import { id } from '#core/schemas/fields.js';
import { inviteCode } from '#core/schemas/groups.js';
import { createOnce } from '#platform/http/createOnce.js';
import { cursorInstant, pageOf, pageQuery } from '#platform/http/paging.js';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { needsLevel } from './access.js';
import { groupOutline } from './card.js';
import {
  createInvite,
  getInvite,
  inviteReply,
  listInvites,
  previewInvite,
  revokeInvite,
} from './invites.js';

const params = ids('id');

export function inviteRoutes(app, ctx) {
  app.post('/groups/:id/invites', {
    schema: { summary: 'Make an invite link', params, response: { 201: inviteReply } },
    handler: (request, reply) =>
      createOnce(request, reply, {
        create: (inviteId) =>
          createInvite(ctx, { id: inviteId, groupId: request.params.id, userId: request.userId }),
        read: (inviteId) => getInvite(ctx, inviteId),
        authorize: needsLevel(ctx, 'organizer', request),
      }),
  });

  app.get('/groups/:id/invites', {
    schema: {
      summary: 'A group’s working invite links',
      params,
      querystring: pageQuery(cursorInstant, id),
      response: { 200: pageOf(inviteReply) },
    },
    handler: ({ params, userId, query }) => listInvites(ctx, { groupId: params.id, userId }, query),
  });

  app.delete('/groups/:id/invites/:code', {
    schema: {
      summary: 'Revoke an invite link',
      params: params.extend({ code: inviteCode }),
      response: { 204: noContent },
    },
    handler: withNoContent(({ params, userId }) =>
      revokeInvite(ctx, { groupId: params.id, userId }, params.code),
    ),
  });

  app.get('/invites/:code', {
    config: { auth: 'optional' },
    schema: {
      summary: 'The group that an invite link leads to',
      params: z.object({ code: inviteCode }),
      response: { 200: z.object({ code: z.string(), group: groupOutline }) },
    },
    handler: ({ params, userId }) => previewInvite(ctx, params.code, userId),
  });
}
