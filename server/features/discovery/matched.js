import { toPage } from '#platform/http/paging.js';
import { sql } from '#platform/sql.js';
import { FIRST_ID } from './entries.js';
import { GROUP } from './kinds.js';

const ABOVE_ANY_SCORE = 1000;

/**
 * A page of the groups within the radius, by `matchScore` of core/geo.js and then member count.
 * A group is on one list for each of its types, so counting it on the lists of my interests
 * gives the number that we share. Groups that share none score 1 at most, and are read only when
 * the others do not fill the page.
 */
export async function listMatched({ db, clock }, viewerId, query) {
  const { lat, lng, radiusKm, limit, cursor = [ABOVE_ANY_SCORE, 0, FIRST_ID] } = query;
  const [afterScore, afterMembers, afterId] = cursor;
  const around = (list) =>
    sql`entries_around(${list}, ${lat}, ${lng}, ${radiusKm}, '%', ${clock.now()})`;

  const rows = await db.all(sql`
    with sharing as materialized (
      select entry.id, min(km) as km, count(*) + (1 - min(km) / ${radiusKm}) as score
      from unnest((select interests from users where id = ${viewerId})) interest,
        ${around(sql`'group ' || interest`)} entry
      where km <= ${radiusKm} group by entry.id
    ), scored as materialized (
      select * from sharing
      union all
      select id, km, 1 - km / ${radiusKm} from ${around(GROUP.name)}
      where km <= ${radiusKm} and id not in (select id from sharing)
        and (select count(*) from sharing where score > 1 and score < ${afterScore}) <= ${limit}
    ), contenders as (
      select * from scored where score = ${afterScore}
      union all
      (select * from scored where score < ${afterScore}
        order by score desc fetch first (${limit + 1}::int) rows with ties)
    ), found as (
      select * from contenders, lateral (
        select member_count from groups where id = contenders.id offset 0) size
      where score < ${afterScore} or (-member_count, id) > (${-afterMembers}, ${afterId})
      order by score desc, member_count desc, id limit ${limit + 1}
    )
    select found.km as distance_km, found.score, ${GROUP.columns(viewerId)}
    from found ${GROUP.joins(viewerId)}
    order by found.score desc, found.member_count desc, found.id`);
  return toPage(rows.map(GROUP.toCard), limit, (group) => [
    group.score,
    group.memberCount,
    group.id,
  ]);
}
