import * as z from 'zod';
import { id, text } from '#core/schemas/fields.js';
import { newGroup } from '#core/schemas/groups.js';
import { createOnce } from '#platform/http/createOnce.js';
import { pageOf, pageQuery } from '#platform/http/paging.js';
import { ids } from '#platform/http/schemas.js';
import { authorize } from './access.js';
import { createGroup } from './create.js';
import { getGroup, groupDetail, listMyGroups, myGroupCard } from './read.js';

const params = ids('id');

export function groupRoutes(app, ctx) {
  app.post('/groups', {
    schema: { summary: 'Start a group', body: newGroup, response: { 201: groupDetail } },
    handler: (request, reply) =>
      createOnce(request, reply, {
        create: (groupId) =>
          createGroup(ctx, { ...request.body, id: groupId, ownerId: request.userId }),
        read: (groupId) => getGroup(ctx, groupId, request.userId),
        authorize: (group) => authorize(ctx, 'organizer', group.id, request.userId),
      }),
  });

  app.get('/groups/:id', {
    config: { auth: 'optional' },
    schema: { summary: 'A group, with my membership', params, response: { 200: groupDetail } },
    handler: ({ params, userId }) => getGroup(ctx, params.id, userId),
  });

  app.get('/me/groups', {
    schema: {
      summary: 'The groups that I am a member of, or organize',
      querystring: pageQuery(text('a name', { max: 1000 }), id).extend({
        role: z.literal('organizer', 'Choose organizer, or leave this out.').optional(),
      }),
      response: { 200: pageOf(myGroupCard) },
    },
    handler: ({ userId, query }) => listMyGroups(ctx, userId, query),
  });
}
