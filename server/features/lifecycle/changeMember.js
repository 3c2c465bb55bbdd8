import { demand, isMember, isOrganizer } from '#core/access.js';
import { conflict, notFound } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { notify } from '../notices/notify.js';
import { withGroupLocked } from '../groups/access.js';
import { releaseHoldings } from './holdings.js';
import { getMember } from '../groups/members.js';
import { admit, dismiss } from '../groups/memberships.js';

// Each action takes `{ groupId, groupName, userId, actorId }` and the person's membership so far.
// One that is already done changes nothing, so two organizers may tap at once.

const tell = (tx, { userId, groupId }, kind, title, body) =>
  notify(tx, [{ userId, kind, title, body, link: `/group/${groupId}`, groupId }]);

async function approveOrLetBack(tx, target, { status }) {
  if (status === 'removed') await dismiss(tx, target, 'none');
  if (status !== 'pending') return;
  await admit(tx, [target], { invited: true });
  const body = 'Your request was approved. The group’s events are now in Following.';
  await tell(tx, target, 'join_approved', `Welcome to ${target.groupName}`, body);
}

async function decline(tx, target, member) {
  if (isMember(member)) throw conflict('already_member', 'This person is already a member.');
  if (member.status !== 'pending') return;
  await dismiss(tx, target, 'none');
  const title = `${target.groupName} declined your request`;
  await tell(tx, target, 'join_declined', title, 'You can ask again later.');
}

async function remove(tx, target, member) {
  if (member.status === 'removed') return;
  const { groupId, userId, actorId } = target;
  await dismiss(tx, target, 'removed');
  await releaseHoldings(tx, { groupId, userIds: [userId], reason: 'removed', actorId });
  const body = 'Anything upcoming that you had there is cancelled, and refunded if you paid.';
  await tell(tx, target, 'member_removed', `You were removed from ${target.groupName}`, body);
}

const STATUS_ACTIONS = { active: approveOrLetBack, declined: decline, removed: remove };

async function setRole(tx, groupId, userId, role) {
  await tx.db.run(sql`
    update memberships set role = ${role} where group_id = ${groupId} and user_id = ${userId}`);
  tx.publish('memberships', userId);
}

const ROLE_NEWS = {
  owner: [
    'now the owner of',
    'To sell anything, connect your own payout account on the dashboard.',
  ],
  admin: ['now an admin of', 'You can post events and manage members from its dashboard.'],
  member: ['no longer an admin of', 'You are still a member.'],
};

async function changeRole(tx, target, member, role) {
  const { groupId, userId, actorId, groupName } = target;
  if (!isMember(member)) throw conflict('not_a_member', 'Only a member can be given a role.');
  if (role === member.role) return;
  if (role === 'owner') {
    // The payout account is the old owner's own, so it does not go with the group.
    await tx.db.run(sql`
      update groups set owner_id = ${userId}, payout_account_id = null where id = ${groupId}`);
    await setRole(tx, groupId, actorId, 'admin');
    tx.publish('groups', groupId);
  }
  await setRole(tx, groupId, userId, role);
  const [standing, body] = ROLE_NEWS[role];
  await tell(tx, target, 'role_changed', `You are ${standing} ${groupName}`, body);
}

/** An organizer's change to someone's `role` or `status`. Resolves to the membership after it. */
export const changeMember = (ctx, { groupId, userId, actorId }, { role, status }) =>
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
      const target = { groupId, groupName: actor.groupName, userId, actorId };
      if (role) await changeRole(tx, target, member, role);
      else await STATUS_ACTIONS[status](tx, target, member);
      return getMember(tx, groupId, userId);
    },
  );
