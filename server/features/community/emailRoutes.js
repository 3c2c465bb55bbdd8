import { newEmail } from '#core/schemas/community.js';
import { createOnce } from '#platform/http/createOnce.js';
import { pageOf } from '#platform/http/paging.js';
import { ids } from '#platform/http/schemas.js';
import { needsLevel } from '../groups/access.js';
import { createEmail, emailReply, getEmail, listEmails } from './emails.js';
import { timePageQuery } from './timePages.js';

export function emailRoutes(app, ctx) {
  app.post('/groups/:id/emails', {
    schema: {
      summary: 'Queue an email to every member',
      params: ids('id'),
      body: newEmail,
      response: { 201: emailReply },
    },
    handler: (request, reply) =>
      createOnce(request, reply, {
        create: (id) => createEmail(ctx, id, request.params.id, request.userId, request.body),
        read: (id) => getEmail(ctx, id),
        authorize: needsLevel(ctx, 'organizer', request),
      }),
  });

  app.get('/groups/:id/emails', {
    schema: {
      summary: 'The group’s emails, newest first, for organizers',
      params: ids('id'),
      querystring: timePageQuery,
      response: { 200: pageOf(emailReply) },
    },
    handler: ({ params, userId, query }) => listEmails(ctx, params.id, userId, query),
  });
}
