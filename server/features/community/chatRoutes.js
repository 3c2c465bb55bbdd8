import { wholeNumber } from '#core/schemas/fields.js';
import { MAX_SEQ } from '#core/schemas/groups.js';
import { pageOf, pageQuery } from '#platform/http/paging.js';
import { fromQuery, ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { deleteMessage, listMessages, messageReply } from './messages.js';

const seq = wholeNumber(0, MAX_SEQ);

export function chatRoutes(app, ctx) {
  app.get('/groups/:id/messages', {
    schema: {
      summary: 'The chat, newest first; with `after`, only what followed that `seq`',
      params: ids('id'),
      querystring: pageQuery(seq).extend({ after: fromQuery(seq).default(0) }),
      response: { 200: pageOf(messageReply) },
    },
    handler: ({ params, userId, query }) => listMessages(ctx, params.id, userId, query),
  });

  app.delete('/messages/:id', {
    schema: { summary: 'Delete a chat message', params: ids('id'), response: { 204: noContent } },
    handler: withNoContent(({ params, userId }) => deleteMessage(ctx, params.id, userId)),
  });
}
