import { addMinutes, DAY, HOUR } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { answerUrls } from '../../features/notices/answerLinks.js';
import { NEWS_LIST, unsubscribeUrls } from '../../features/notices/mailingLists.js';
import { LONDON } from '../client.js';
import { uploadPicture } from '../pictures.js';

// Two of each, so that every list has a second page.
const firstOfTwo = async (make) => [await make(0), await make(1)][0];
const lastPart = (url) => url.split('/').at(-1);

async function mailedToken(server, email) {
  await server.visitor.post('/auth/email-code', { email });
  const { text } = (await server.mail(email)).find(({ subject }) => /sign-in code/.test(subject));
  return /token=([\w-]+)/.exec(text)[1];
}

async function sell(organizer, group, startsAt) {
  const offer = (kind, fields) =>
    firstOfTwo((n) => organizer.post(`/groups/${group.id}/${kind}`, fields(n)));
  const priced = { title: 'Sample offer', priceCents: 1000 };
  const experience = await offer('experiences', () => ({
    ...priced,
    format: 'group',
    durationMin: 60,
  }));
  return {
    experiences: experience,
    slots: await organizer.post(`/experiences/${experience.id}/slots`, {
      startsAt: addMinutes(startsAt, DAY),
      capacity: 4,
    }),
    listings: await offer('listings', () => ({ ...priced, kind: 'tournament', startsAt })),
    plans: await offer('plans', () => ({ name: 'Season', priceCents: 1000, periodDays: 30 })),
    discounts: await offer('discounts', (n) => ({ code: `SAVE${n}`, percentOff: 25 })),
  };
}

async function talk(organizer, member, group) {
  const socket = await member.socket();
  const message = await firstOfTwo(() => {
    socket.send({ type: 'send', groupId: group.id, body: 'Hello' });
    return socket.next('message');
  });
  socket.close();
  const post = await firstOfTwo(() => member.post(`/groups/${group.id}/posts`, { body: 'Hello' }));
  const about = { targetType: 'post', targetId: post.id, reason: 'spam' };
  return {
    messages: message,
    posts: post,
    comments: await firstOfTwo(() => member.post(`/posts/${post.id}/comments`, { body: 'Hello' })),
    reports: await organizer.post('/reports', about),
  };
}

/** A group that has one or two of everything, its people, and valid values for each field. */
export async function createWorld(server) {
  const [organizer, member, stranger] = await server.people(3);
  const startsAt = await server.inMinutes(3 * DAY);
  const group = await firstOfTwo(() => server.group(organizer));
  await member.put(`/groups/${group.id}/membership`);
  await organizer.post(`/groups/${group.id}/payout-account`);
  const event = await server.event(organizer, group, {
    capacity: 1,
    maxPlusOnes: 2,
    repeatWeeks: 2,
  });
  for (const person of [member, stranger]) await person.put(`/events/${event.id}/rsvp`);
  // A debt, without moving the clock that other worlds share.
  await server.db.run(sql`
    update rsvps set dues_cents = 500, starts_at = created_at where user_id = ${member.id}`);
  const invite = await firstOfTwo(() => organizer.post(`/groups/${group.id}/invites`));
  const picture = await uploadPicture(organizer);

  const items = {
    groups: group,
    events: event,
    series: { id: event.seriesId },
    blocks: stranger,
    ...(await sell(organizer, group, startsAt)),
    ...(await talk(organizer, member, group)),
  };
  const buy = (itemType, { id }) => member.post('/payments', { itemType, itemId: id });
  items.payments = await buy('membership', items.plans);
  await member.post('/demo/card', { clientSecret: items.payments.clientSecret, number: '4242' });
  await member.post(`/payments/${items.payments.id}/cancel`);
  const { clientSecret } = await buy('experience', items.slots);

  const params = {
    userId: member.id,
    eventId: event.id,
    code: invite.code,
    name: lastPart(picture),
    list: NEWS_LIST,
    signature: lastPart((await unsubscribeUrls(server.ctx, NEWS_LIST))(member.id)),
    token: (await answerUrls(server.ctx, member.id))(event.id, 'yes').split('/').at(-2),
    clientSecret,
    secret: lastPart((await member.get('/me/calendar')).url).replace('.ics', ''),
  };
  const end = addMinutes(startsAt, 2 * HOUR);
  const before = addMinutes(startsAt, -DAY);
  // prettier-ignore
  const fields = {
    ...params, token: await mailedToken(server, stranger.email),
    ...LONDON, homeLat: LONDON.lat, homeLng: LONDON.lng, radiusKm: 25, limit: 1, q: 'Sample',
    email: stranger.email, to: member.email, code: '000000', number: '4242', name: 'Sample name',
    activityType: 'soccer', activityTypes: ['soccer'], interests: ['soccer'],
    photoUrl: picture, coverUrl: picture, currency: 'GBP', timeZone: 'Europe/London',
    startsAt, endsAt: end, rsvpOpensAt: addMinutes(before, -HOUR), rsvpClosesAt: before,
    refundUntil: before, promoteUntil: before, registrationDeadline: before, validUntil: end, until: end,
    returnTo: '/sign-in', state: `x.${Buffer.from('/sign-in').toString('base64url')}`,
    owesCents: 500, since: before, capacity: 4, priceCents: 1000, durationMin: 60, link: `/event/${event.id}`,
    id: event.id, seriesId: event.seriesId, groupId: group.id, hostId: organizer.id,
    userIds: [member.id], personIds: [member.id], inPlaceOf: member.id, guestNames: ['Sample guest'],
    itemId: items.listings.id, targetId: items.posts.id, planId: items.plans.id, inviteCode: invite.code,
  };

  return {
    organizer,
    member,
    stranger,
    fields,
    ids: [organizer, member, ...Object.values(items)].map(({ id }) => id),
    /** An `{id}` is that of the thing which the path names before it. */
    paramsOf: (path) =>
      Object.fromEntries(
        [...path.matchAll(/([\w-]*)\/\{(.+?)\}/g)].map(([, things, name]) => [
          name,
          name === 'id' ? items[things]?.id : { answer: 'yes', ...params }[name],
        ]),
      ),
  };
}
