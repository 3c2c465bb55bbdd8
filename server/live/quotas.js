import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { tooMany } from '#core/refusal.js';
import { addMinutes, DAY, HOUR, minutesBetween } from '#core/time.js';
import { networkOf } from '#platform/http/network.js';
import { sql } from '#platform/sql.js';
import { hashSecret } from '../features/accounts/sessions.js';

const person = ({ userId }) => userId;
// sam+1@ and sam+2@ are two accounts, but one mailbox. A count over all networks would let a
// stranger keep its owner out.
const mailboxAndNetwork = (request) =>
  `${request.body.email.replace(/\+[^@]*|\./g, '')} ${networkOf(request)}`;

const CODE = ['/auth/email-code'];
const ITEMS = ['events', 'listings', 'experiences', 'plans', 'discounts'].map(
  (items) => `/groups/:id/${items}`,
);

/**
 * How often the POST routes that send mail or store things may be called: `max` times in `minutes`
 * for each `by(request)`, over all processes.
 */
export const QUOTAS = [
  { what: 'sign-in codes', routes: CODE, by: networkOf, max: 300, minutes: HOUR },
  { what: 'sign-in codes', routes: CODE, by: mailboxAndNetwork, max: 20, minutes: DAY },
  { what: 'new groups', routes: ['/groups'], by: person, max: 20, minutes: DAY },
  { what: 'new events and offers', routes: ITEMS, by: person, max: 300, minutes: DAY },
  { what: 'new slots', routes: ['/experiences/:id/slots'], by: person, max: 1000, minutes: DAY },
  { what: 'invite links', routes: ['/groups/:id/invites'], by: person, max: 100, minutes: DAY },
  { what: 'pictures', routes: ['/uploads'], by: person, max: 200, minutes: DAY },
  {
    what: 'posts and comments',
    routes: ['/groups/:id/posts', '/posts/:id/comments'],
    by: person,
    max: 120,
    minutes: HOUR,
  },
  { what: 'reports', routes: ['/reports'], by: person, max: 30, minutes: DAY },
];

async function count({ db, clock }, { what, by, max, minutes }, request, reply) {
  const now = clock.now();
  const key = hashSecret(`${what} ${minutes} ${by(request)}`);
  const { used, resetsAt } = await db.one(sql`
    insert into quota_counters as c (key, used, resets_at)
    values (${key}, 1, ${addMinutes(now, minutes)})
    on conflict (key) do update
    set used = case when c.resets_at > ${now} then c.used + 1 else 1 end,
      resets_at = case when c.resets_at > ${now} then c.resets_at else excluded.resets_at end
    returning used, resets_at`);
  if (used <= max) return;
  reply.header('retry-after', Math.ceil(minutesBetween(now, resetsAt) * 60));
  const wait = formatDistanceStrict(resetsAt, now, { roundingMethod: 'ceil' });
  throw tooMany(`That is too many ${what}. Try again in ${wait}.`);
}

/** Counts after validation, so that a mistyped form uses nothing up. */
export function enforceQuotas(app, ctx) {
  ctx.dueWork.addChore({
    name: 'old quota counters',
    run: ({ db, clock }) =>
      db.run(sql`delete from quota_counters where resets_at < ${clock.now()}`),
  });
  app.addHook('onRoute', (route) => {
    if (route.method !== 'POST') return;
    const quotas = QUOTAS.filter(({ routes }) => routes.includes(route.url));
    if (quotas.length === 0) return;
    const { handler } = route;
    route.handler = async (request, reply) => {
      for (const quota of quotas) await count(ctx, quota, request, reply);
      return handler(request, reply);
    };
  });
}
