import * as z from 'zod';
import { nextNudgeTime, promptRefusal } from '#core/queue/prompts.js';
import { tooMany } from '#core/refusal.js';
import { ids, instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { describeTime } from '#platform/timeZones.js';
import { isWanted } from '../notices/wanted.js';
import { authorizeEvent } from './access.js';
import { isPrompted, prompt } from './prompts.js';
import { lockInScope } from './scope.js';

export const nextNudgeAt = instant
  .nullable()
  .describe('For organizers: when they may prompt again. Null if that is already so');

function demandNudgeAllowed(event, now) {
  const refusal = promptRefusal(event, now);
  if (refusal) throw refusal;
  const next = nextNudgeTime(event, now);
  if (next) {
    const time = describeTime(next, event.timeZone);
    throw tooMany(`They were asked less than a day ago. You can ask again from ${time}.`);
  }
}

const countPrompted = ({ db, clock }, event, userId) =>
  db.one(sql`
    select count(*) from memberships m
    where ${isPrompted(event, userId, clock.now())} and m.user_id <> ${userId} and not m.muted
      and ${isWanted(sql`m.user_id`, sql`'nudge'`)}`);

/** Counts before it locks, so that a huge group's RSVPs do not wait for that. */
async function nudge(ctx, eventId, userId) {
  const found = await authorizeEvent(ctx, 'organizer', eventId, userId);
  demandNudgeAllowed(found, ctx.clock.now());
  const { count } = await countPrompted(ctx, found, userId);
  if (count === 0) return { count, nextNudgeAt: null };
  return ctx.transaction(async (tx) => {
    const { chosen: event } = await lockInScope(tx, { eventId, userId });
    const now = tx.clock.now();
    demandNudgeAllowed(event, now);
    await tx.db.run(sql`update events set nudged_at = ${now} where id = ${eventId}`);
    await prompt(tx, event, 'nudge', userId);
    return { count, nextNudgeAt: nextNudgeTime({ nudgedAt: now }, now) };
  });
}

export function nudgeRoute(app, ctx) {
  app.post('/events/:id/nudge', {
    schema: {
      summary: 'Prompt the members who have not answered, at most once a day',
      params: ids('id'),
      response: { 200: z.object({ count: z.int().describe('Those prompted'), nextNudgeAt }) },
    },
    handler: ({ params, userId }) => nudge(ctx, params.id, userId),
  });
}
