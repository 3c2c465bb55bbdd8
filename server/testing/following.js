import { DAY } from '#core/time.js';

/** A free tournament, by default five days from now. */
export const postListing = async (server, organizer, group, fields) =>
  organizer.post(`/groups/${group.id}/listings`, {
    kind: 'tournament',
    title: 'Spring Cup',
    startsAt: await server.inMinutes(5 * DAY),
    ...fields,
  });

export const titles = (items) => items.map(({ title }) => title);
