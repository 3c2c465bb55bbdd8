import { DAY } from '#core/time.js';
import { buy, checkOut } from '#testing/market.js';
import { shopAt } from './market.js';

/** Text of the given length with nowhere to break, or with spaces. */
export const unbroken = (length) => 'Wolfeschlegelsteinhausen'.padEnd(length, 'bergerdorff');
const wordy = (length) => 'The'.padEnd(length - 1, ' Wednesday Wanderers') + 's';

/** A club of `owner`'s with one of everything, all named at the greatest length allowed. */
export async function clubWithLongNames(server, spot, owner) {
  const { api } = owner;
  const shop = await shopAt(server, spot, owner);
  const path = `/groups/${shop.group.id}`;
  await api.patch(path, { name: unbroken(60), city: unbroken(120), description: wordy(2000) });
  const [member, pest] = await Promise.all([wordy(60), unbroken(60)].map((n) => server.person(n)));
  for (const each of [member, pest]) await each.put(`${path}/membership`);

  const names = { title: unbroken(100), venueLabel: wordy(120), description: unbroken(2000) };
  const event = await shop.event({ ...names, priceCents: 0, capacity: 1 });
  for (const each of [member, api, pest]) await each.put(`/events/${event.id}/rsvp`, {});
  const listing = await shop.listing(names);
  const payment = await buy(api, 'listing', listing);
  const experience = await shop.experience(names);
  const startsAt = await server.inMinutes(5 * DAY);
  const slot = await api.post(`/experiences/${experience.id}/slots`, { startsAt, capacity: 4 });
  await checkOut(member, 'experience', slot);
  const plan = await shop.plan({ name: unbroken(60) });
  await shop.discount({ code: 'W'.repeat(20) });

  const post = await member.post(`${path}/posts`, { body: unbroken(300) });
  await member.post(`/posts/${post.id}/comments`, { body: wordy(300) });
  const socket = await member.socket();
  socket.send({ type: 'send', groupId: shop.group.id, body: unbroken(300) });
  await socket.next('message');
  socket.close();
  await pest.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });
  await api.put(`/me/blocks/${pest.id}`);
  const invite = await api.post(`${path}/invites`);
  return { group: shop.group, event, listing, experience, plan, payment, post, invite };
}
