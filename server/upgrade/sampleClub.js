import { addMinutes, DAY, HOUR } from '#core/time.js';

const NAMES = ['ada', 'ben', 'cy', 'dee', 'eli', 'fay'];

/**
 * Fills a server of release 1.0.0 with a sample club, through its API. `kit` is that release's
 * test helpers. Resolves to `{ people, ids, links }`, with due work stopped halfway.
 */
export async function writeSampleClub(server, kit) {
  const { buy, checkOut } = kit;
  const club = await kit.clubOf(server, { name: 'Sample Café Kickabout' });
  const { owner, group, path } = club;
  const people = { owner };
  for (const name of NAMES) people[name] = await club.add(`Sample ${name}`);
  const { ada, ben, cy, dee, eli, fay } = people;
  const rsvp = (person, { id }, body) => person.put(`/events/${id}/rsvp`, body);

  await owner.patch(club.of(ada), { role: 'admin' });
  await owner.patch(club.of(await club.add('Sample removed')), { status: 'removed' });
  await (await club.add('Sample leaver')).delete('/account');
  const secret = await server.group(owner, { name: 'Sample Private Club', visibility: 'private' });
  await ben.put(`/groups/${secret.id}/membership`, { note: 'May I?' });
  const [photo, cover] = await Promise.all([ada, owner].map(kit.uploadPicture));
  await ada.patch('/me', { photoUrl: photo });
  await owner.patch(path, { coverUrl: cover });

  // Two dates of a series are played and ticked.
  const { seriesId } = await server.event(owner, group, {
    title: 'Weekly game',
    startsAt: await server.inMinutes(DAY),
    repeatWeeks: 5,
    capacity: 2,
    maxPlusOnes: 1,
    venueFeeCents: 500,
  });
  const dates = (await owner.all(`${path}/events`)).filter((date) => date.seriesId === seriesId);
  await buy(fay, 'membership', await club.plan({ name: 'Week', periodDays: 7 }));
  for (const date of dates.slice(0, 2)) {
    for (const person of [ada, ben]) await rsvp(person, date);
    await server.advance(DAY + HOUR);
    await owner.patch(`/events/${date.id}/rsvps/${ada.id}`, { here: true, paid: true });
    await owner.patch(`/events/${date.id}/rsvps/${ben.id}`, { here: true });
    await server.advance(6 * DAY - HOUR);
  }
  const [played, , , full, calledOff] = dates;
  for (const person of [ada, ben, cy]) await rsvp(person, full);
  await rsvp(dee, full, { plusOnes: 1, promoteUntil: addMinutes(full.startsAt, -HOUR) });
  await owner.post(`/events/${dates[2].id}/rsvps`, { guestName: 'Sample guest' });
  await rsvp(eli, calledOff);
  await owner.patch(`/events/${calledOff.id}`, { venueLabel: 'Sample Hall' });
  await owner.delete(`/events/${calledOff.id}`);

  const [listing, slot, plan] = [await club.listing(), await club.slot(), await club.plan()];
  await club.discount();
  await buy(ben, 'listing', listing, { discountCode: 'SAVE25' });
  await buy(cy, 'experience', slot);
  await buy(dee, 'membership', plan);
  const refunded = await buy(eli, 'listing', listing);

  const chatPicture = await kit.uploadPicture(ben);
  const socket = await ben.socket();
  await kit.say(socket, group, 'À bientôt ⚽');
  await kit.say(socket, group, '', { imageUrl: chatPicture });
  await ben.delete(`/messages/${(await kit.say(socket, group, 'Oops')).id}`);
  socket.close();
  const post = await ben.post(`${path}/posts`, { body: 'Who has the bibs?' });
  await cy.post(`/posts/${post.id}/comments`, { body: 'I do.' });
  await cy.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });
  await fay.put(`/me/blocks/${eli.id}`);
  await fay.patch('/me/notification-prefs', { digest: false, pushToken: 'sample-token' });
  await fay.post('/me/feed/seen');
  const unsubscribeUrl = await kit.unsubscribeUrls(server.ctx, group.id);
  const pathOf = (url) => new URL(url).pathname;
  await server.visitor.post(pathOf(unsubscribeUrl(fay.id)));
  const links = {
    calendar: pathOf((await ada.get('/me/calendar')).url),
    unsubscribe: pathOf(unsubscribeUrl(ben.id)),
    invite: await club.invite(),
    pictures: [photo, cover, chatPicture],
  };

  const paid = await club.event({ title: 'Paid game', capacity: 2 });
  const small = await server.event(owner, group, { title: 'Small game', capacity: 1 });
  await buy(ada, 'event', paid);
  for (const person of [ben, eli]) await rsvp(person, small);
  await server.advance(0);

  // What follows is left for the next release to finish.
  await server.ctx.dueWork.stop();
  const hold = await checkOut(cy, 'event', paid);
  await rsvp(dee, paid);
  const slotHold = await checkOut(fay, 'experience', slot);
  await ben.delete(`/events/${small.id}/rsvp`);
  await owner.post(`/payments/${refunded.id}/refund`);
  await owner.post(`${path}/emails`, { subject: 'Bring bibs', body: 'We have none.' });
  await server.visitor.post('/auth/email-code', { email: 'newcomer@example.com' });
  const announced = await server.event(owner, group, { title: 'Late news' });

  const records = { group, secret, played, full, calledOff, paid, small, announced, listing, post };
  const ids = Object.entries({ ...records, hold, slotHold, refunded }).map(([name, { id }]) => [
    name,
    id,
  ]);
  return { people, links, ids: { ...Object.fromEntries(ids), experience: slot.experienceId } };
}

/** By person: the paths whose answers are kept, to be compared after the upgrade. */
export function pathsToRead(ids) {
  const lists = ['members', 'invites', 'plans', 'discounts', 'payments', 'messages', 'posts'];
  const events = ['played', 'full', 'calledOff', 'paid'].map((name) => `/events/${ids[name]}`);
  const own = ['/me', '/me/groups', '/me/payments', '/me/notifications', '/me/notification-prefs'];
  return {
    owner: [
      ...['', ...[...lists, 'reports', 'emails'].map((list) => `/${list}`)].map(
        (rest) => `/groups/${ids.group}${rest}`,
      ),
      ...events.flatMap((event) => [event, `${event}/rsvps`, `${event}/history`]),
      `/groups/${ids.secret}/members?status=pending`,
      `/listings/${ids.listing}/registrations`,
      `/experiences/${ids.experience}/bookings`,
      `/posts/${ids.post}/comments`,
    ],
    ada: own,
    cy: [...own, ...events, `/experiences/${ids.experience}`],
    dee: [...own, ...events, `/listings/${ids.listing}`],
    fay: [...own, '/me/blocks'],
  };
}
