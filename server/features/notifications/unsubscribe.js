import { timingSafeEqual } from 'node:crypto';
import formbody from '@fastify/formbody';
import * as z from 'zod';
import { notFound } from '#core/refusal.js';
import { id } from '#core/schemas/fields.js';
import { securePages, sendPage } from '#platform/http/pages.js';
import { sql } from '#platform/sql.js';
import { loadListSigner, NEWS_LIST } from '../notices/mailingLists.js';
import { setToggles } from './prefs.js';

const PAGE = `<p>{{text}}</p>
<form method="post">
{{#stopped}}<input type="hidden" name="again" value="yes"><button>Subscribe again</button>{{/stopped}}
{{^stopped}}<button>Unsubscribe</button>{{/stopped}}
</form>
<p><small>Mail about your own spots, payments and memberships is always sent.</small></p>`;

const params = z.object({
  userId: id,
  list: z.literal(NEWS_LIST).or(id),
  signature: z.string().regex(/^[\w-]{43}$/),
});

/** What the link's list is called. Throws unless this server signed the link. */
async function checkLink(ctx, { userId, list, signature }) {
  const expected = (await loadListSigner(ctx))(userId, list);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expected))) throw notFound('link');
  if (list === NEWS_LIST) return 'mail about new events and RSVPs opening in your groups';
  const { name } = await ctx.db.one(sql`select name from groups where id = ${list}`);
  return `mail from the organizers of ${name}`;
}

function setSubscribed(ctx, { userId, list }, subscribed) {
  if (list === NEWS_LIST) return setToggles(ctx, userId, { digest: subscribed });
  return ctx.db.run(
    subscribed
      ? sql`delete from group_mail_opt_outs where user_id = ${userId} and group_id = ${list}`
      : sql`insert into group_mail_opt_outs values (${userId}, ${list}) on conflict do nothing`,
  );
}

export async function unsubscribeRoutes(app, ctx) {
  await securePages(app);
  await app.register(formbody);
  // Mail programs may send their one click as multipart, which holds nothing that is needed.
  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, async () => ({}));
  const path = '/unsubscribe/:userId/:list/:signature';
  const config = { auth: 'none' };

  // Mail scanners open every link, so opening this one changes nothing.
  app.get(path, {
    config,
    schema: { summary: 'The page that offers to unsubscribe', params },
    async handler(request, reply) {
      const name = await checkLink(ctx, request.params);
      return sendPage(reply, PAGE, { title: 'Unsubscribe', text: `Stop getting ${name}?` });
    },
  });

  app.post(path, {
    config,
    schema: { summary: 'Unsubscribe in one click, or subscribe again', params },
    async handler(request, reply) {
      const name = await checkLink(ctx, request.params);
      const stopped = !request.body?.again;
      await setSubscribed(ctx, request.params, !stopped);
      return sendPage(reply, PAGE, {
        title: stopped ? 'Unsubscribed' : 'Subscribed',
        text: stopped ? `You will no longer get ${name}.` : `You will get ${name} again.`,
        stopped,
      });
    },
  });
}
