import { openShop } from './market.js';

export const twice = (request) => request().then(request);

export const spotOf = async (person, event) =>
  (await person.get(`/events/${event.id}`)).myRsvp?.status ?? null;

/** A group that can sell, with shortcuts for what people do in it. */
export async function clubOf(scene, fields) {
  const shop = await openShop(scene, fields);
  const { owner, group } = shop;
  const path = `/groups/${group.id}`;
  const membership = `${path}/membership`;
  const club = {
    ...shop,
    path,
    membership,
    of: (person) => `${path}/members/${person.id}`,
    count: async () => (await scene.visitor.get(path)).memberCount,
    standing: async (person) => (await person.get(path)).myMembership,
    invite: async () => (await owner.post(`${path}/invites`)).code,
    async add(name, role) {
      const person = await scene.person(name);
      await person.put(membership, { inviteCode: await club.invite() });
      if (role) await owner.patch(club.of(person), { role });
      return person;
    },
  };
  return club;
}
