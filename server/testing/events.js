import { sql } from '#platform/sql.js';
import { noticesOf } from './inbox.js';

export const rsvp = (person, event, body) => person.put(`/events/${event.id}/rsvp`, body);

export const cancelRsvp = (person, event) => person.delete(`/events/${event.id}/rsvp`);

/** A new group's event, to which `count` new people have RSVPed in order. */
export async function setUpGame(server, fields, count = 0) {
  const owner = await server.person('Olga');
  const group = await server.group(owner);
  const event = await server.event(owner, group, fields);
  const players = await server.people(count);
  for (const player of players) await rsvp(player, event);
  /** Each person's 'going', place in line, or null. */
  const states = (people = players) =>
    Promise.all(
      people.map(async (person) => {
        const { myRsvp } = await person.get(`/events/${event.id}`);
        return myRsvp && (myRsvp.position ?? myRsvp.status);
      }),
    );
  const told = (kind, people = players) =>
    Promise.all(people.map(async (person) => (await noticesOf(person, kind)).length));
  return { owner, group, event, path: `/events/${event.id}`, players, states, told };
}

/** Puts `count` new people on an empty event, straight into the database. */
export const addCrowd = (db, { id, groupId, startsAt, endsAt }, count) =>
  db.run(sql`
    with people as (
      insert into users (display_name, created_at)
      select 'Sample Player', now() from generate_series(1, ${count}::int) returning id),
    going as (
      insert into rsvps
        (event_id, person_id, group_id, user_id, status, place, starts_at, ends_at, created_at, updated_at)
      select ${id}, id, ${groupId}, id, 'going', row_number() over (), ${startsAt}, ${endsAt}, now(), now()
      from people)
    update events set rsvp_count = ${count}::int, last_place = ${count}::int where id = ${id}`);
