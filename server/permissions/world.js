import { DAY } from '#core/time.js';
import { LONDON } from '#testing/client.js';
import { clubOf } from '#testing/groups.js';
import { buy } from '#testing/market.js';

/** In all that a private group holds, so that any reply can be searched for a leak. */
export const HUSH = 'Hush-hush';

async function castOf(server, club) {
  const cast = {
    visitor: server.visitor,
    stranger: await server.person('Stranger'),
    pending: await server.person('Pending'),
    removed: await club.add('Removed', 'admin'),
    otherOwner: await server.person('Other owner'),
    expired: await club.add('Expired'),
    member: await club.add('Member'),
    admin: await club.add('Admin', 'admin'),
    owner: club.owner,
  };
  await server.group(cast.otherOwner);
  await cast.pending.put(club.membership);
  await club.owner.patch(club.of(cast.removed), { status: 'removed' });
  await buy(cast.expired, 'membership', await club.plan({ periodDays: 1 }));
  await server.advance(DAY + 1);
  return cast;
}

/** A group with someone in every role, and ways to make each thing that it can hold. */
export async function buildWorld(server, visibility) {
  // Private at first, since that is the only way to have someone pending.
  const club = await clubOf(server, { visibility: 'private' });
  const cast = await castOf(server, club);
  await club.owner.patch(club.path, { visibility });
  const text = visibility === 'private' ? HUSH : 'Out in the open';
  const { member, owner } = cast;
  let codes = 0;

  const make = {
    event: (fields) =>
      server.event(owner, club.group, { title: text, venueLabel: text, ...fields }),
    listing: () => club.listing({ title: text }),
    experience: () => club.experience({ title: text }),
    slot: () => club.slot({}, { title: text }),
    plan: () => club.plan({ name: text }),
    discountCode: () => `CODE${++codes}`,
    discount: () => club.discount({ code: make.discountCode() }),
    payment: async () => buy(member, 'listing', await make.listing()),
    post: () => member.post(`${club.path}/posts`, { body: text }),
    comment: async () => member.post(`/posts/${(await make.post()).id}/comments`, { body: text }),
    async message() {
      const socket = await member.socket();
      socket.send({ type: 'watch', topic: `chat:${club.group.id}` });
      socket.send({ type: 'send', groupId: club.group.id, body: text });
      return socket.next('message').finally(socket.close);
    },
    /** An event that the plain member is going to. */
    async attendedEvent() {
      const event = await make.event();
      await member.put(`/events/${event.id}/rsvp`);
      return event;
    },
  };

  return {
    server,
    club,
    cast,
    make,
    text,
    visibility,
    groupId: club.group.id,
    event: await make.attendedEvent(),
    listing: await make.listing(),
    experience: { id: (await make.slot()).experienceId },
    plan: await make.plan(),
    post: await make.post(),
    message: await make.message(),
    payment: await make.payment(),
    payoutAccountId: (await owner.get(club.path)).payoutAccountId,
    later: await server.inMinutes(20 * DAY),
    near: { ...LONDON, radiusKm: 25, limit: 100 },
  };
}
