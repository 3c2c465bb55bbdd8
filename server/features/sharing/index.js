import * as z from 'zod';
import { secureWebApp, sendWebApp } from '#platform/http/webApp.js';
import { appLinkRoutes } from './appLinks.js';
import { linkPage } from './page.js';
import { PAGE_SCRIPT_HASH } from './pageScript.js';
import { drawPicture, PICTURE_PATH } from './picture.js';
import { SHARED_KINDS } from './previews.js';

const config = { auth: 'none' };

export async function sharing(app, ctx) {
  await secureWebApp(app, ctx.config, { scriptSrc: ["'self'", PAGE_SCRIPT_HASH] });
  appLinkRoutes(app, ctx);

  for (const kind of SHARED_KINDS) {
    app.get(`/${kind}/:key`, {
      config,
      schema: {
        summary: `Share link: the web app, with a preview and a summary of the ${kind} if it is public`,
        params: z.object({ key: z.string() }),
      },
      handler: async ({ params }, reply) =>
        sendWebApp(reply, await linkPage(ctx, kind, params.key)),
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
