import { createOnce } from '#platform/http/createOnce.js';
import { pageOf } from '#platform/http/paging.js';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { needsLevel } from '../groups/access.js';

const params = ids('id');

/** The routes that everything a group sells has in common. */
export function itemRoutes(app, ctx, { reply: record, read }) {
  return {
    /** `create(ctx, { id, userId, [parent] }, body)`. */
    create: (url, { summary, body, parent = 'groupId' }, create) =>
      app.post(url, {
        schema: { summary, params, body, response: { 201: record } },
        handler(request, reply) {
          const target = { [parent]: request.params.id, userId: request.userId };
          return createOnce(request, reply, {
            create: (id) => create(ctx, { id, ...target }, request.body),
            read: (id) => read(ctx, id, request.userId),
            authorize: needsLevel(ctx, 'organizer', request),
          });
        },
      }),

    /** `list(ctx, { [parent], userId }, query)`. */
    list: (url, { summary, auth, querystring, item = record, parent = 'groupId' }, list) =>
      app.get(url, {
        config: { auth },
        schema: { summary, params, querystring, response: { 200: pageOf(item) } },
        handler: ({ params: { id }, userId, query }) => list(ctx, { [parent]: id, userId }, query),
      }),

    show: (url, { summary }) =>
      app.get(url, {
        config: { auth: 'optional' },
        schema: { summary, params, response: { 200: record } },
        handler: ({ params: { id }, userId }) => read(ctx, id, userId),
      }),

    /** `edit(ctx, { id, userId }, body)`. */
    edit: (url, { summary, body }, edit) =>
      app.patch(url, {
        schema: { summary, params, body, response: { 200: record } },
        async handler({ params: { id }, userId, body: changes }) {
          await edit(ctx, { id, userId }, changes);
          return read(ctx, id, userId);
        },
      }),

    /** `end(ctx, { id, userId })`. */
    end: (url, { summary }, end) =>
      app.delete(url, {
        schema: { summary, params, response: { 204: noContent } },
        handler: withNoContent(({ params: { id }, userId }) => end(ctx, { id, userId })),
      }),
  };
}
