import { everyWeekRefusal } from '#core/queue/admission.js';
import { sql } from '#platform/sql.js';
import { aboutEvent } from '../../notices/about.js';
import { notify } from '../../notices/notify.js';
import { applyToQueue } from '../queue/entry.js';
import { asPerson, readStandings } from '../queue/people.js';
import {
  enterEveryWeek,
  everyWeekNotices,
  lockUpcoming,
  readDatesOf,
  withSeriesLocked,
} from './players.js';

/** Whether I am in every week or a regular, and how many upcoming RSVPs every week has made. */
export const getEveryWeek = ({ db, clock }, seriesId, userId) =>
  db.one(sql`
    select coalesce(p.every_week, false) as every_week, coalesce(p.regular, false) as is_regular, (
      select count(*) from events e join rsvps r on r.event_id = e.id and r.person_id = ${userId}
      where e.series_id = ${seriesId} and e.starts_at > ${clock.now()}
        and r.every_week and r.status not in ('asked', 'cancelled')) as rsvp_count
    from (select) one left join series_players p on p.series_id = ${seriesId} and p.user_id = ${userId}`);

export const turnOn = (ctx, seriesId, userId) =>
  withSeriesLocked(ctx, 'member', { seriesId, actorId: userId }, async (tx, { groupId, dates }) => {
    const now = tx.clock.now();
    const found = dates.length > 0 && (await readStandings(tx, dates[0].id, [userId]));
    const refusal = everyWeekRefusal(dates, found && asPerson(found.standings.get(userId)), now);
    if (refusal) throw refusal;
    await tx.db.run(sql`
      insert into series_players (series_id, user_id, group_id, every_week, created_at)
      values (${seriesId}, ${userId}, ${groupId}, true, ${now})
      on conflict (series_id, user_id) do update set every_week = true, lapsed_offers = 0, due_at = null`);
    await notify(tx, everyWeekNotices(await enterEveryWeek(tx, dates, userId)));
  });

async function stop(tx, seriesId, userId, cancelRsvps) {
  await tx.db.run(sql`
    update series_players set every_week = false, lapsed_offers = 0, due_at = null
    where series_id = ${seriesId} and user_id = ${userId}`);
  for (const { id } of await readDatesOf(tx, seriesId, userId)) {
    await applyToQueue(tx, id, [{ type: 'stopEveryWeek', userId, cancelRsvps }]);
  }
}

export const turnOff = (ctx, seriesId, userId, { cancelRsvps }) =>
  withSeriesLocked(ctx, 'member', { seriesId, actorId: userId }, (tx) =>
    stop(tx, seriesId, userId, cancelRsvps),
  );

/** Ends every week for those who let too many offers lapse (see queue/lapsedOffers.js). */
export const lapsedPlayersJob = {
  name: 'lapsed every-week players',
  rows: sql`select series_id as id, due_at from series_players`,
  run: (ctx, [seriesId]) =>
    ctx.transaction(async (tx) => {
      const lapsed = sql`series_players where series_id = ${seriesId} and due_at is not null`;
      const series = await tx.db.one(sql`select series_id, group_id from ${lapsed} limit 1`);
      if (!series) return 0;
      const dates = await lockUpcoming(tx, series, []);
      const players = await tx.db.all(sql`select user_id from ${lapsed} for update`);
      for (const { userId } of players) await stop(tx, seriesId, userId);
      if (dates.length > 0) {
        const notice = { ...aboutEvent(dates[0]), kind: 'every_week_ended' };
        await notify(
          tx,
          players.map(({ userId }) => ({ ...notice, userId })),
        );
      }
      return players.length;
    }),
};
