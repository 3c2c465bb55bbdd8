import { addMinutes, DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { hashSecret } from './sessions.js';

/**
 * How many wrong guesses count within `days`. A guess is compared with every open code, and counts
 * once for each, so `forAddress` bounds the odds of guessing. The other two are for one network,
 * which therefore can spoil neither a code nor the address for anyone else.
 */
export const MISSES = { days: 30, forAddress: 70, forNetwork: 25, forCode: 5 };

const countedSince = (clock) => addMinutes(clock.now(), -MISSES.days * DAY);

/** Of the open `codes`, those that this network may still try, and whether a guess is allowed. */
export async function triesLeft({ db, clock }, { email, network }, codes) {
  const misses = await db.all(sql`
    select code_id, network_hash = ${hashSecret(network)} as here from sign_in_misses
    where email_hash = ${hashSecret(email)} and missed_at > ${countedSince(clock)}`);
  const missedHere = misses.filter(({ here }) => here);
  const triable = codes.filter(
    ({ id }) => missedHere.filter(({ codeId }) => codeId === id).length < MISSES.forCode,
  );
  const mayGuess =
    misses.length + triable.length <= MISSES.forAddress &&
    missedHere.length + triable.length <= MISSES.forNetwork;
  return { triable, mayGuess };
}

export const countMiss = ({ db, clock }, { email, network }, codes) =>
  db.run(sql`
    insert into sign_in_misses (email_hash, network_hash, missed_at, code_id)
    select ${hashSecret(email)}, ${hashSecret(network)}, ${clock.now()},
      unnest(${codes.map(({ id }) => id)}::uuid[])`);

export const clearOldMisses = ({ db, clock }) =>
  db.run(sql`delete from sign_in_misses where missed_at <= ${countedSince(clock)}`);
