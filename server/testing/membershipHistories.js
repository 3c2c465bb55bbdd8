import assert from 'node:assert/strict';
import fc from 'fast-check';
import { sql } from '#platform/sql.js';

export const PEOPLE = 6;

const manage =
  (change) =>
  (actor, target, { path }) =>
    actor.try.patch(`${path}/members/${target.id}`, change);

const MOVES = {
  join: (actor, _, { path }) => actor.try.put(`${path}/membership`),
  useInvite: (actor, _, { path, inviteCode }) =>
    actor.try.put(`${path}/membership`, { inviteCode }),
  leave: (actor, _, { path }) => actor.try.delete(`${path}/membership`),
  rsvp: (actor, _, { eventId }) => actor.try.put(`/events/${eventId}/rsvp`),
  cancel: (actor, _, { eventId }) => actor.try.delete(`/events/${eventId}/rsvp`),
  turnPrivate: (actor, _, { path }) => actor.try.patch(path, { visibility: 'private' }),
  turnPublic: (actor, _, { path }) => actor.try.patch(path, { visibility: 'public' }),
  remove: manage({ status: 'removed' }),
  approveOrLetBack: manage({ status: 'active' }),
  decline: manage({ status: 'declined' }),
  promote: manage({ role: 'admin' }),
  demote: manage({ role: 'member' }),
  transfer: manage({ role: 'owner' }),
};

const OWN_MOVES = ['join', 'useInvite', 'leave', 'rsvp', 'cancel'];
const COMMON = ['join', 'join', 'rsvp', 'rsvp', 'remove'];

const move = fc.record({
  name: fc.constantFrom(...Object.keys(MOVES), ...COMMON),
  club: fc.nat(1),
  actor: fc.nat(PEOPLE - 1),
  target: fc.nat(PEOPLE - 1),
  // Mostly the owner does the managing, or nearly all of it would be refused.
  byOwner: fc.constantFrom(true, true, true, false),
});

/** Rounds of moves in two groups. The moves of one round are sent at once. */
export const histories = (atOnce) =>
  fc.array(fc.array(move, { minLength: Math.ceil(atOnce / 2), maxLength: atOnce }), {
    minLength: 10,
    maxLength: 30,
  });

async function openClub(scene, owner) {
  const group = await scene.group(owner);
  const path = `/groups/${group.id}`;
  const event = await scene.event(owner, group, { capacity: 2 });
  const { code } = await owner.post(`${path}/invites`);
  return { id: group.id, path, eventId: event.id, inviteCode: code, ownerId: owner.id };
}

async function checkClub(db, club) {
  const [group, memberships, rsvps] = await Promise.all([
    db.one(sql`select * from groups where id = ${club.id}`),
    db.all(sql`select * from memberships where group_id = ${club.id}`),
    db.all(sql`select * from rsvps where event_id = ${club.eventId} and status <> 'cancelled'`),
  ]);
  const members = memberships.filter(({ status }) => ['active', 'expired'].includes(status));
  assert.equal(group.memberCount, members.length, 'memberCount');
  const owners = members.filter(({ role }) => role === 'owner').map(({ userId }) => userId);
  assert.deepEqual(owners, [group.ownerId], 'exactly one owner');
  for (const { userId } of rsvps) {
    const status = memberships.find((membership) => membership.userId === userId)?.status;
    assert.notEqual(status, 'removed', 'a removed person is on the event');
    if (group.visibility === 'private') assert.equal(status, 'active', 'an outsider is on it');
  }
  club.ownerId = group.ownerId;
}

/**
 * Plays a history through `casts`, the same people as clients of each server process, and checks
 * after every round what must always hold. Adds the moves that succeeded to `succeeded`.
 */
export async function playHistory({ scene, db, casts, succeeded }, rounds) {
  const [people] = casts;
  const clubs = [await openClub(scene, people[0]), await openClub(scene, people[1])];

  async function play({ name, club: which, actor, target, byOwner }, turn) {
    const cast = casts[turn % casts.length];
    const club = clubs[which];
    const owner =
      byOwner && !OWN_MOVES.includes(name) && cast.find(({ id }) => id === club.ownerId);
    const { status } = await MOVES[name](owner || cast[actor], cast[target], club);
    assert.ok(status < 500, `${name} answered ${status}`);
    if (status < 300) succeeded.add(name);
  }

  for (const round of rounds) {
    await Promise.all(round.map(play));
    for (const club of clubs) await checkClub(db, club);
  }
}

export const MOVE_NAMES = Object.keys(MOVES);
