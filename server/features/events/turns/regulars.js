import { isMember } from '#core/access.js';
import { takesAsk, wouldJumpLine } from '#core/queue/admission.js';
import { spotsLeft } from '#core/queue/spots.js';
import { conflict } from '#core/refusal.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { sql } from '#platform/sql.js';
import { shownName } from '../../accounts/shownName.js';
import { getStanding } from '../../groups/access.js';
import { aboutEvent } from '../../notices/about.js';
import { notify } from '../../notices/notify.js';
import { applyToQueue } from '../queue/entry.js';
import {
  enterEveryWeek,
  NO_REGULAR,
  readDatesOf,
  tally,
  upcomingIn,
  withSeriesLocked,
} from './players.js';

const regularsOf = (seriesId) => sql`
  select p.user_id, p.every_week, p.created_at, ${shownName('u')} as display_name, u.photo_url
  from series_players p join users u on u.id = p.user_id
  where p.series_id = ${seriesId} and p.regular`;

/** How many regulars there are, and how many of the next date's spots that leaves for the others. */
async function countSpots(ctx, seriesId) {
  const [{ count }, next] = await Promise.all([
    ctx.db.one(sql`select count(*) from series_players where series_id = ${seriesId} and regular`),
    ctx.db.one(
      sql`select capacity from ${upcomingIn(seriesId, ctx.clock.now())} order by starts_at limit 1`,
    ),
  ]);
  const capacity = next?.capacity ?? null;
  return { count, capacity, spotsForOthers: spotsLeft({ capacity }, count) };
}

export async function listRegulars(ctx, seriesId, { limit, cursor }) {
  const rows = await ctx.db.all(sql`
    ${regularsOf(seriesId)} ${afterCursor(cursor, sql`p.created_at, p.user_id`)}
    order by p.created_at, p.user_id limit ${limit + 1}`);
  const page = toPage(rows, limit, ({ createdAt, userId }) => [createdAt, userId]);
  return { ...page, ...(await countSpots(ctx, seriesId)) };
}

async function tell(tx, [next], { userId, actorId }, kind, facts) {
  if (next && userId !== actorId) {
    await notify(tx, [{ ...aboutEvent(next), userId, actorId, kind, facts }]);
  }
}

/** Takes `{ seriesId, userId, actorId }`. Every week comes on, unless the player had turned it off. */
export const markRegular = (ctx, change) =>
  withSeriesLocked(ctx, 'organizer', change, async (tx, { seriesId, groupId, dates }) => {
    const { userId } = change;
    if (!isMember(await getStanding(tx, groupId, userId))) {
      throw conflict('not_a_member', 'Only members can be regulars.');
    }
    const marked = await tx.db.one(sql`
      insert into series_players as p (series_id, user_id, group_id, regular, every_week, created_at)
      values (${seriesId}, ${userId}, ${groupId}, true, true, ${tx.clock.now()})
      on conflict (series_id, user_id) do update set regular = true where not p.regular
      returning every_week`);
    if (marked) {
      const made = marked.everyWeek ? await enterEveryWeek(tx, dates, userId) : [];
      await tell(tx, dates, change, 'regular_added', { ...marked, ...tally(made) });
    }
    return tx.db.one(sql`${regularsOf(seriesId)} and p.user_id = ${userId}`);
  });

/** They stay in every week where anyone may be, and lose the asks that only a regular can make. */
export const unmarkRegular = (ctx, change) =>
  withSeriesLocked(ctx, 'organizer', change, async (tx, { seriesId, dates }) => {
    const { userId, actorId } = change;
    const theirs = sql`series_id = ${seriesId} and user_id = ${userId}`;
    const was = await tx.db.one(sql`
      update series_players set regular = false where ${theirs} and regular returning every_week`);
    if (!was) return;
    const losesEveryWeek = was.everyWeek && wouldJumpLine(dates, NO_REGULAR, tx.clock.now());
    // Deleted, not turned off, which would stand as the player's own choice.
    if (losesEveryWeek) await tx.db.run(sql`delete from series_players where ${theirs}`);
    const endAsks = { type: 'endAsks', personIds: [userId], reason: 'not_regular', actorId };
    for (const date of await readDatesOf(tx, seriesId, userId)) {
      if (!takesAsk(date, NO_REGULAR)) await applyToQueue(tx, date.id, [endAsks]);
    }
    await tell(tx, dates, change, 'regular_removed', {
      everyWeek: was.everyWeek && !losesEveryWeek,
    });
  });
