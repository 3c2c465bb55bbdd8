const readInbox = (person) => person.all('/me/notifications?limit=100');

/** The person's notifications of one kind, newest first. */
export const noticesOf = async (person, kind) =>
  (await readInbox(person)).filter((notice) => notice.kind === kind);

/** Oldest first. */
export const kindsInInbox = async (person) =>
  (await readInbox(person)).map(({ kind }) => kind).reverse();

/** The person's inbox, newest first, once all due work is done. */
export async function inboxOf(server, person) {
  await server.advance(0);
  return readInbox(person);
}

/** The bodies of the person's notifications of one kind, once all due work is done. */
export async function told(server, person, kind) {
  await server.advance(0);
  return (await noticesOf(person, kind)).map(({ body }) => body);
}
