import { sql } from '#platform/sql.js';

const LAPSES_THAT_END_EVERY_WEEK = 2;

/**
 * Counts the offers that every-week players let lapse one after another. Paying for one, or turning
 * it down, starts the count again. Ending every week touches other dates, so that is due work.
 */
export async function countLapsedOffers({ db, clock }, { event, changed, history }) {
  const everyWeek = new Set(changed.filter((rsvp) => rsvp.everyWeek).map(({ userId }) => userId));
  const whoDid = (...actions) =>
    history
      .filter(({ action, personId }) => actions.includes(action) && everyWeek.has(personId))
      .map(({ personId }) => personId);
  const lapsed = whoDid('lapsed');
  const answered = whoDid('paid', 'cancelled');
  if (lapsed.length + answered.length === 0) return;
  const count = sql`case when user_id = any (${lapsed}::uuid[]) then lapsed_offers + 1 else 0 end`;
  await db.run(sql`
    update series_players set lapsed_offers = ${count},
      due_at = case when ${count} >= ${LAPSES_THAT_END_EVERY_WEEK} then ${clock.now()}::timestamptz end
    where series_id = ${event.seriesId} and every_week
      and user_id = any (${[...lapsed, ...answered]}::uuid[])`);
}
