import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { club } from '#testing/community.js';
import { rsvp } from '#testing/events.js';
import { postListing, titles } from '#testing/following.js';
import { buy } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const feedOf = (person, query = '') => person.all(`/me/feed?${query}`);
const newTitles = async (person, query) =>
  titles((await feedOf(person, query)).filter(({ isNew }) => isNew));
const inDays = async (days) => ({ startsAt: await server.inMinutes(days * DAY) });

test('joining adds a group’s items at any distance, soonest first, and leaving drops them', async () => {
  const {
    owner,
    group,
    members: [sam],
  } = await club(server, 'Sam');
  const far = await server.group(owner, { name: 'Far Away', lat: -33.87, lng: 151.21 });
  const game = await server.event(owner, group, {
    title: 'Home game',
    capacity: 4,
    ...(await inDays(3)),
  });
  await server.event(owner, far, { title: 'Away game', ...(await inDays(1)) });
  await postListing(server, owner, far, await inDays(2));
  await rsvp(sam, game);
  assert.deepEqual(titles(await feedOf(sam)), ['Home game']);

  await sam.put(`/groups/${far.id}/membership`);
  const [away, cup, home] = await feedOf(sam);
  assert.deepEqual([away.title, away.itemType, away.groupName], ['Away game', 'event', 'Far Away']);
  assert.deepEqual([cup.title, cup.itemType, cup.kind], ['Spring Cup', 'listing', 'tournament']);
  assert.deepEqual([home.myRsvp.status, home.spotsLeft], ['going', 3]);
  assert.deepEqual(titles(await feedOf(sam, `groupId=${far.id}`)), ['Away game', 'Spring Cup']);
  assert.deepEqual(titles(await feedOf(sam, 'itemType=listing')), ['Spring Cup']);
  assert.deepEqual(titles(await feedOf(sam, 'itemType=event')), ['Away game', 'Home game']);

  await sam.delete(`/groups/${far.id}/membership`);
  assert.deepEqual(titles(await feedOf(sam)), ['Home game']);
});

test('someone who has only asked to join, or was removed, gets nothing of the group', async () => {
  const [owner, sam] = await server.people(2);
  const group = await server.group(owner, { visibility: 'private' });
  await server.event(owner, group);
  const counts = [];
  const look = async () => counts.push((await feedOf(sam, `groupId=${group.id}`)).length);
  await sam.put(`/groups/${group.id}/membership`);
  await look();
  for (const status of ['active', 'removed']) {
    await owner.patch(`/groups/${group.id}/members/${sam.id}`, { status });
    await look();
  }
  assert.deepEqual(counts, [0, 1, 0]);
});

test('a game stays until it ends, and what was deleted or has closed is left out', async () => {
  const { owner, group } = await club(server);
  const times = {
    startsAt: await server.inMinutes(HOUR),
    endsAt: await server.inMinutes(2 * HOUR),
  };
  await server.event(owner, group, { title: 'Tonight', ...times });
  await owner.delete(`/events/${(await server.event(owner, group)).id}`);
  await postListing(server, owner, group, { registrationDeadline: await server.inMinutes(HOUR) });
  await owner.patch(`/listings/${(await postListing(server, owner, group)).id}`, {
    status: 'closed',
  });
  assert.equal((await feedOf(owner)).length, 2);
  await server.advance(HOUR + 1);
  assert.deepEqual(titles(await feedOf(owner)), ['Tonight']);
  await server.advance(HOUR);
  assert.deepEqual(await feedOf(owner), []);
});

test('a called-off date stays for those who were on it, until its time has passed', async () => {
  const { owner, group, members } = await club(server, 'Sam', 'Kim', 'Lee');
  const [sam, kim, lee] = members;
  const game = await server.event(owner, group, await inDays(1));
  for (const player of [sam, lee]) await rsvp(player, game);
  const states = async (person, query) => (await feedOf(person, query)).map(({ status }) => status);
  await owner.delete(`/events/${game.id}`);
  await lee.delete(`/groups/${group.id}/membership`);
  assert.deepEqual(
    [await states(sam), await states(kim), await states(lee)],
    [['cancelled'], [], []],
  );
  for (const query of ['isNew=true', 'itemType=listing']) {
    assert.deepEqual(await states(sam, query), []);
  }

  await owner.post(`/events/${game.id}/restore`);
  assert.deepEqual(await states(sam), ['scheduled']);
  await owner.delete(`/events/${game.id}`);
  await server.advance(2 * DAY);
  assert.deepEqual(await states(sam), []);
});

test('a season that is called off shows only its next two dates, on pages of any size', async () => {
  const { owner, group } = await club(server);
  const first = await server.event(owner, group, { repeatWeeks: 5 });
  const dates = await owner.all(`/groups/${group.id}/events`);
  for (const date of dates) await rsvp(owner, date);
  await owner.delete(`/events/${first.id}?scope=following`);
  for (const limit of [1, 20]) {
    const shown = await feedOf(owner, `limit=${limit}`);
    assert.deepEqual(
      shown.map(({ id }) => id),
      [dates[0].id, dates[1].id],
    );
  }
});

test('only what was posted since I joined is new', async () => {
  const { owner, group } = await club(server);
  await server.event(owner, group, { title: 'Before', repeatWeeks: 2 });
  await postListing(server, owner, group);
  await server.advance(1);
  const sam = await server.person();
  await sam.put(`/groups/${group.id}/membership`);
  await server.event(owner, group, { title: 'After' });
  assert.deepEqual(await newTitles(sam), ['After']);
  assert.deepEqual(titles(await feedOf(sam, 'isNew=true')), ['After']);
});

test('a series that began a month ago shows its next two dates, and counts the rest', async () => {
  const { owner, group } = await club(server);
  const { seriesId } = await server.event(owner, group, { repeatWeeks: 10 });
  await server.advance(30 * DAY);
  const dates = await owner.all(`/groups/${group.id}/events?seriesId=${seriesId}`);
  const shown = async () => (await feedOf(owner)).map(({ id, laterDates }) => [id, laterDates]);
  assert.deepEqual(await shown(), [
    [dates[0].id, 0],
    [dates[1].id, 4],
  ]);
  await owner.delete(`/events/${dates[1].id}`);
  assert.deepEqual(await shown(), [
    [dates[0].id, 0],
    [dates[2].id, 3],
  ]);
});

test('an item is new until I have looked, and never to its author', async () => {
  const {
    owner,
    group,
    members: [sam],
  } = await club(server, 'Sam');
  const first = await server.event(owner, group, { title: 'First' });
  const { asOf, newSince } = await sam.get('/me/feed');
  assert.deepEqual(await newTitles(sam), ['First'], 'fetching is not looking');
  assert.deepEqual(await newTitles(owner), []);

  await server.advance(1);
  await postListing(server, owner, group);
  await sam.post('/me/feed/seen', { until: asOf });
  await owner.patch(`/events/${first.id}`, { title: 'Renamed' });
  assert.deepEqual(await newTitles(sam), ['Spring Cup']);
  assert.deepEqual(titles(await feedOf(sam, 'isNew=true')), ['Spring Cup']);
  assert.deepEqual(await newTitles(sam, `newSince=${newSince}`), ['Renamed', 'Spring Cup']);

  await sam.post('/me/feed/seen', { until: await server.inMinutes(DAY) });
  await sam.post('/me/feed/seen', { until: asOf });
  await server.advance(1);
  await server.event(owner, group, { title: 'Latest' });
  assert.deepEqual(await newTitles(sam), ['Latest']);
});

test('an open app hears of new items and of its own memberships, and of no other group', async () => {
  const {
    owner,
    group,
    at,
    members: [sam],
  } = await club(server, 'Sam');
  const [socket, strangerSocket] = [await sam.socket(), await (await server.person()).socket()];
  const changes = [
    () => server.event(owner, group),
    () => postListing(server, owner, group),
    () => owner.patch(at, { name: 'Renamed Kickabout' }),
    () => sam.delete(`${at}/membership`),
  ];
  for (const change of changes) {
    await change();
    await socket.next('following');
  }
  assert.ok(!strangerSocket.frames.some(({ type }) => type === 'following'));
});

test('pages of any size hold exactly what a plain reading of the groups gives', async () => {
  const item = fc.record({
    group: fc.nat(2),
    // Few distinct days, so that many items start at the same instant.
    day: fc.constantFrom(1, 2, 8, 9),
    shape: fc.constantFrom('single', 'listing', 2, 4),
  });
  const scenes = fc.sample(fc.array(item, { minLength: 8, maxLength: 14 }), {
    seed: 7,
    numRuns: 3,
  });
  for (const scene of scenes) {
    const owner = await server.person();
    const groups = await Promise.all([1, 2, 3].map(() => server.group(owner)));
    const now = await server.now();
    for (const { group, day, shape } of scene) {
      const startsAt = addMinutes(now, day * DAY);
      const repeatWeeks = shape === 'single' ? undefined : shape;
      if (shape === 'listing') await postListing(server, owner, groups[group], { startsAt });
      else await server.event(owner, groups[group], { startsAt, repeatWeeks });
    }

    const paths = groups.flatMap(({ id }) => [`/groups/${id}/events`, `/groups/${id}/listings`]);
    const all = (await Promise.all(paths.map(owner.all))).flat();
    const datesBefore = ({ seriesId, startsAt }) =>
      all.filter((other) => seriesId && other.seriesId === seriesId && other.startsAt < startsAt);
    const key = ({ startsAt, id }) => `${startsAt} ${id}`;
    const expected = all
      .filter((each) => datesBefore(each).length < 2)
      .map(key)
      .sort();
    for (const limit of [1, 3, 100]) {
      assert.deepEqual((await feedOf(owner, `limit=${limit}`)).map(key), expected);
    }
  }
});

test('feeds that are read together each show their own reader’s registration', async () => {
  const { owner, group, members } = await club(server, 'Sam', 'Kim', 'Lee');
  await buy(members[1], 'listing', await postListing(server, owner, group));
  const feeds = await Promise.all([...members, ...members].map((member) => feedOf(member)));
  assert.deepEqual(
    feeds.map(([{ myRegistration }]) => myRegistration !== null),
    [false, true, false, false, true, false],
  );
});

test('a bad filter is refused, naming it', async () => {
  const sam = await server.person();
  const { status, body } = await sam.try.get('/me/feed?groupId=7&itemType=x&newSince=today');
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['groupId', 'itemType', 'newSince']]);
});
