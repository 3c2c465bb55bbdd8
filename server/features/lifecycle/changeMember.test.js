import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clubOf } from '#testing/groups.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('Approve on a stale list does not lift another organizer’s ban', async () => {
  const club = await clubOf(server, { visibility: 'private' });
  const [admin, asker] = [await club.add('Ann', 'admin'), await server.person('Ben')];
  await asker.put(club.membership);
  await admin.patch(club.of(asker), { status: 'removed', from: 'pending' });
  const stale = await club.owner.try.patch(club.of(asker), { status: 'active', from: 'pending' });
  assert.deepEqual([stale.status, stale.body.message], [409, 'Ben has been removed meanwhile.']);
  assert.equal((await club.standing(asker)).status, 'removed');
});

test('someone who is let back is told, once', async () => {
  const club = await clubOf(server);
  const ben = await club.add('Ben');
  for (const status of ['removed', 'active', 'active']) {
    await club.owner.patch(club.of(ben), { status });
  }
  const titles = (await noticesOf(ben, 'let_back')).map(({ title }) => title);
  assert.deepEqual(titles, [`You can join ${club.group.name} again`]);
});

test('each new role is mailed, but the same one only once a day', async () => {
  const club = await clubOf(server, { name: 'Sunday Five' });
  const ben = await club.add('Ben');
  for (const role of ['admin', 'member', 'admin', 'member', 'owner']) {
    await club.owner.patch(club.of(ben), { role });
    await server.advance(2);
  }
  const subjects = (await server.mail(ben.email)).map(({ subject }) => subject);
  assert.deepEqual(subjects.reverse(), [
    'You are now an admin of Sunday Five',
    'You are no longer an admin of Sunday Five',
    'You are now the owner of Sunday Five',
  ]);
});

const WAYS_OUT = {
  'is removed': (club, admin) => club.owner.patch(club.of(admin), { status: 'removed' }),
  'is demoted': (club, admin) => club.owner.patch(club.of(admin), { role: 'member' }),
  leaves: (club, admin) => admin.delete(club.membership),
  'deletes their account': (_club, admin) => admin.delete('/account'),
};

for (const [how, goOut] of Object.entries(WAYS_OUT)) {
  test(`an admin’s invite links end when the admin ${how}, and the others’ go on`, async () => {
    const club = await clubOf(server, { visibility: 'private' });
    const admin = await club.add('Ann', 'admin');
    const { code } = await admin.post(`${club.path}/invites`);
    const ownersCode = await club.invite();
    await goOut(club, admin);
    const friend = await server.person();
    assert.equal((await friend.try.put(club.membership, { inviteCode: code })).status, 404);
    assert.equal((await friend.put(club.membership, { inviteCode: ownersCode })).status, 'active');
  });
}

test('flipping people between removed and let back mails no stranger, and a member little', async () => {
  const club = await clubOf(server, { name: 'Visit spam.example' });
  const [member, blocker] = [await club.add('Ben'), await club.add('Cy')];
  const stranger = await server.person();
  await blocker.put(`/me/blocks/${club.owner.id}`);
  for (let round = 0; round < 4; round++) {
    for (const status of ['removed', 'active']) {
      for (const person of [member, blocker, stranger]) {
        await club.owner.patch(club.of(person), { status });
      }
      await server.advance(2);
    }
  }
  const mailed = async ({ email }) =>
    (await server.mail(email)).filter(({ subject }) => subject.includes('spam.example')).length;
  assert.deepEqual([await mailed(stranger), await mailed(blocker)], [0, 0]);
  assert.equal(await mailed(member), 2, 'one removal and one let-back');
  assert.deepEqual(await stranger.all('/me/notifications'), []);
});

test('asking and withdrawing over and over reaches an organizer once', async () => {
  const club = await clubOf(server, { visibility: 'private' });
  const asker = await server.person('Pest');
  for (let round = 0; round < 4; round++) {
    await asker.delete(club.membership);
    await asker.put(club.membership);
    await server.advance(2);
  }
  const mail = await server.mail(club.owner.email);
  assert.equal(mail.filter(({ subject }) => subject.includes('Pest')).length, 1);
  assert.equal((await noticesOf(club.owner, 'join_request')).length, 1);
});
