import { can, demand, isMember, isOrganizer } from '#core/access.js';
import { conflict, unauthorized } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { membershipsOf } from '../../groups/access.js';

/** SQL over `memberships m`. */
export const hasPaidTime = (now) => sql`(m.tier = 'paid' and m.expires_at > ${now})`;

/** Reads the people's standings in the event's group. Resolves to null without such an event. */
export async function readStandings({ db, clock }, eventId, userIds) {
  const row = await db.one(sql`
    select g.id as group_id, g.visibility, g.payout_account_id, (
      select json_object_agg(m.user_id, json_build_object('role', m.role, 'status', m.status,
        'hasPaidTime', ${hasPaidTime(clock.now())}, 'isRegular', e.series_id is not null and (
          select regular from series_players where series_id = e.series_id and user_id = m.user_id)))
      from ${membershipsOf(sql`g.id`, userIds)} m
    ) as memberships, array(
      select id::text from users where id = any (${userIds}::uuid[]) and deleted_at is not null
    ) as deleted_people
    from events e join groups g on g.id = e.group_id where e.id = ${eventId}`);
  if (!row) return null;
  const { memberships, deletedPeople, payoutAccountId, ...group } = row;
  const standingOf = (userId) => ({
    ...group,
    ...memberships?.[userId],
    isDeleted: deletedPeople.includes(userId),
  });
  return { payoutAccountId, standings: new Map(userIds.map((id) => [id, standingOf(id)])) };
}

/** A standing with `hasPaidTime` and `isRegular`, as core/queue/admission.js takes a person. */
export const asPerson = (standing) => ({
  isMember: isMember(standing),
  isOrganizer: isOrganizer(standing),
  isPaidMember: isMember(standing) && Boolean(standing.hasPaidTime),
  isRegular: isMember(standing) && Boolean(standing.isRegular),
  mayTakePart: can('takePart', standing) && !standing.isDeleted,
});

/** By command: the level that the person needs who sends it for themselves. */
const OWN_LEVELS = {
  rsvp: 'takePart',
  checkOut: 'takePart',
  decline: 'takePart',
  confirm: 'takePart',
  cancel: 'view',
};

/** The people whose standing decides whether a command is let through, and so must be locked. */
export function whoIsChecked(command) {
  const { type, userId, byOrganizer, actorId } = command;
  if (type in OWN_LEVELS) return [userId];
  return [byOrganizer && actorId, type === 'add' && command.personId].filter(Boolean);
}

/** `{ refusal }` if the standing of a command's sender, or of whom it adds, forbids it. */
export function refuseByStanding(command, standings) {
  const { type, userId, personId, guestName, byOrganizer, actorId } = command;
  try {
    if (byOrganizer) demand('organizer', standings.get(actorId));
    if (type in OWN_LEVELS) {
      if (standings.get(userId).isDeleted) throw unauthorized();
      demand(OWN_LEVELS[type], standings.get(userId));
    }
    if (type === 'add' && !guestName && !isMember(standings.get(personId))) {
      throw conflict('not_a_member', 'Only members can be added. Add anyone else as a guest.');
    }
  } catch (refusal) {
    return { refusal };
  }
}
