/** "409 owner_cannot_leave", from one of a client's `try` calls. */
export const refusalOf = (attempt) => attempt.then(({ status, body }) => `${status} ${body.code}`);

export const twice = (request) => request().then(request);

/** Oldest first. */
export const kindsInInbox = async (person) =>
  (await person.all('/me/notifications')).map(({ kind }) => kind).reverse();

export const spotOf = async (person, event) =>
  (await person.get(`/events/${event.id}`)).myRsvp?.status ?? null;

export async function sellingGroup(scene, owner, fields) {
  const group = await scene.group(owner, fields);
  await owner.post(`/groups/${group.id}/payout-account`);
  return group;
}

/** Pays for an item with the stand-in's card. */
export async function buy(person, itemType, itemId) {
  const { clientSecret } = await person.post('/payments', { itemType, itemId });
  return person.post('/demo/card', { clientSecret, number: '4242' });
}

/** A group with its owner, and shortcuts for what people do in it. */
export async function clubOf(scene, fields) {
  const owner = await scene.person('Olga Owner');
  const group = await sellingGroup(scene, owner, fields);
  const path = `/groups/${group.id}`;
  const membership = `${path}/membership`;
  const club = {
    owner,
    group,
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
