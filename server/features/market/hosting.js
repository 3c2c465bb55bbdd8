import { badInput } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { lockHost } from '../groups/locks.js';
import { notify, notifySelected } from '../notices/notify.js';
import { BOOKINGS, peopleOn } from './claims.js';

/** SQL over a slot `s` of an experience `x`: whether its host has people on another at that time. */
const OVERLAPS = sql`exists (
  select from experiences hosted join slots other on other.experience_id = hosted.id
  where hosted.host_id = x.host_id and other.id <> s.id and other.booked_count > 0
    and other.starts_at < s.starts_at + make_interval(mins => x.duration_min)
    and other.starts_at > s.starts_at - make_interval(mins => hosted.duration_min))`;

/** Slots may overlap, as a choice of times. The first to be taken shuts the others. */
export const IS_HOST_BUSY = sql`(s.booked_count = 0 and ${OVERLAPS})`;

/** Throws if a stored change of an experience's host or length has its host in two places at once. */
export async function demandHostFree(tx, before, { id, hostId, durationMin }) {
  if (hostId === before.hostId && durationMin <= before.durationMin) return;
  await lockHost(tx, sql`${hostId}`);
  const clash = await tx.db.one(sql`
    select s.id from experiences x join slots s on s.experience_id = x.id
    where x.id = ${id} and s.starts_at > ${tx.clock.now()} and s.booked_count > 0 and ${OVERLAPS}
    limit 1`);
  if (!clash) return;
  const field = hostId === before.hostId ? 'durationMin' : 'hostId';
  throw badInput({ [field]: 'The host is already booked during one of these lessons.' });
}

/** Tells those on an experience's upcoming slots of its new host, and the host if they did not choose it. */
export async function tellOfNewHost(tx, { id, groupId, title, hostId }, actorId) {
  const about = { groupId, link: `/experience/${id}` };
  const slotIds = sql`array(
    select id from slots where experience_id = ${id} and starts_at > ${tx.clock.now()})`;
  await notifySelected(tx, { ...about, kind: 'host_changed' }, peopleOn(BOOKINGS, slotIds));
  if (hostId === actorId) return;
  await notify(tx, [{ ...about, kind: 'made_host', userId: hostId, facts: { title } }]);
}

/** For people who are organizers no more: what they hosted passes to the owner. Under `lockGroup`. */
export async function passOnHosting(tx, { groupId, userIds }) {
  const passed = await tx.db.all(sql`
    update experiences x set host_id = g.owner_id from groups g
    where g.id = ${groupId} and x.group_id = g.id and x.host_id = any (${userIds}::uuid[])
    returning x.*`);
  for (const experience of passed) if (!experience.endedAt) await tellOfNewHost(tx, experience);
}
