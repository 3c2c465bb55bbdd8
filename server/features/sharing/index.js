import * as z from 'zod';
import { secureWebApp, sendWebApp } from '#platform/http/webApp.js';
import { appLinkRoutes } from './appLinks.js';
import { shareHead } from './pageHead.js';
import { drawPicture, PICTURE_PATH } from './picture.js';
import { SHARED_KINDS } from './previews.js';

const config = { auth: 'none' };

export async function sharing(app, ctx) {
  await secureWebApp(app, ctx.config);
  appLinkRoutes(app, ctx);

  for (const kind of SHARED_KINDS) {
    app.get(`/${kind}/:key`, {
      config,
      schema: {
        summary: `Share link: the web app, with a preview of the ${kind} if it is public`,
        params: z.object({ key: z.string() }),
      },
      async handler({ params }, reply) {
        const head = await shareHead(ctx, kind, params.key);
        // A function, since a replacement string would give "$&" in a title a meaning.
        return sendWebApp(reply, (html) => html.replace(/<title>.*?<\/title>/s, () => head));
      },
    });
  }

  app.get(PICTURE_PATH, {
    config,
    schema: { summary: 'The picture of a preview that has no cover' },
    handler: async (request, reply) =>
      reply
        .type('image/png')
        .header('cache-control', 'public, max-age=86400')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(await drawPicture()),
  });
}
