import { randomUUID } from 'node:crypto';

/** A group with its owner and members, one for each name. */
export async function club(server, ...names) {
  const owner = await server.person('Olga');
  const group = await server.group(owner);
  const members = await Promise.all(names.map((name) => server.person(name)));
  for (const member of members) await member.put(`/groups/${group.id}/membership`);
  return { owner, group, members, at: `/groups/${group.id}` };
}

/** Sends a chat message, and resolves to its frame once it has come back. */
export function say(socket, group, body, fields) {
  const frame = { type: 'send', groupId: group.id, body, clientId: randomUUID(), ...fields };
  socket.send(frame);
  return socket.next('message', ({ clientId }) => clientId === frame.clientId);
}

export const heard = (socket) =>
  socket.frames.filter(({ type }) => type === 'message').map(({ body }) => body);

export const bodies = async (person, path) => (await person.all(path)).map(({ body }) => body);
