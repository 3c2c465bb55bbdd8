import { demand, isMember, isOrganizer } from '#core/access.js';
import { conflict, notFound } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { passOnHosting } from '../market/hosting.js';
import { aboutGroup } from '../notices/about.js';
import { notify } from '../notices/notify.js';
import { withGroupLocked } from '../groups/access.js';
import { releaseSpots } from './spots.js';
import { getMember } from '../groups/members.js';
import { admit, dismiss, setRole } from '../groups/memberships.js';

// Each action takes `{ groupId, userId, actorId }` and the person's membership so far.
// One that is already done changes nothing, so two organizers may tap at once.

const tell = (tx, { userId, groupId, actorId }, kind, facts) =>
  notify(tx, [{ ...aboutGroup(groupId), userId, actorId, kind, facts }]);

async function approveOrLetBack(tx, target, { status }) {
  if (status === 'removed') {
    await dismiss(tx, target, 'none');
    await tell(tx, target, 'let_back');
  } else if (status === 'pending') {
    await admit(tx, [target], { invited: true });
    await tell(tx, target, 'join_approved');
  }
}

async function decline(tx, target, member) {
  if (isMember(member)) throw conflict('already_member', 'This person is already a member.');
  if (member.status !== 'pending') return;
  await dismiss(tx, target, 'none');
  await tell(tx, target, 'join_declined');
}

async function remove(tx, target, member) {
  if (member.status === 'removed') return;
  const { groupId, userId, actorId } = target;
  await dismiss(tx, target, 'removed');
  await releaseSpots(tx, { groupId, userIds: [userId], reason: 'removed', actorId });
  await tell(tx, target, 'member_removed');
}

const STATUS_ACTIONS = { active: approveOrLetBack, declined: decline, removed: remove };

async function changeRole(tx, target, member, role) {
  const { groupId, userId, actorId } = target;
  if (!isMember(member)) throw conflict('not_a_member', 'Only a member can be given a role.');
  if (role === member.role) return;
  if (role === 'owner') {
    // The payout account is the old owner's own, so it does not go with the group.
    await tx.db.run(sql`
      update groups set owner_id = ${userId}, payout_account_id = null where id = ${groupId}`);
    await setRole(tx, { groupId, userId: actorId }, 'admin');
    tx.publish('groups', groupId);
  }
  await setRole(tx, target, role);
  if (role === 'member') await passOnHosting(tx, { groupId, userIds: [userId] });
  await tell(tx, target, 'role_changed', { role });
}

const SINCE = {
  active: 'is already a member',
  expired: 'is a member whose paid time has ended',
  pending: 'has asked to join meanwhile',
  removed: 'has been removed meanwhile',
  none: 'is no longer on this list',
};

const overtaken = ({ displayName, status }) =>
  conflict('status_changed', `${displayName || 'This person'} ${SINCE[status]}.`);

/**
 * An organizer's change to someone's `role` or `status`, if their status is still `from`.
 * Resolves to the membership after it.
 */
export const changeMember = (ctx, { groupId, userId, actorId }, { role, status, from }) =>
  withGroupLocked(
    ctx,
    'organizer',
    { groupId, userId: actorId, memberId: userId },
    async (tx, actor) => {
      const member = await getMember(tx, groupId, userId);
      if (role || isOrganizer(member)) demand('owner', actor);
      if (!member.id && status !== 'removed') throw notFound('member');
      if (member.role === 'owner') {
        if (role === 'owner') return member;
        throw conflict('owner_stays', 'Make another member the owner first.');
      }
      if (from && from !== member.status) throw overtaken(member);
      const target = { groupId, userId, actorId };
      if (role) await changeRole(tx, target, member, role);
      else await STATUS_ACTIONS[status](tx, target, member);
      return getMember(tx, groupId, userId);
    },
  );
