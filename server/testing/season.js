import { addMinutes, DAY, HOUR } from '#core/time.js';
import { rsvp } from './events.js';
import { clubOf } from './groups.js';
import { advanceTo } from './turns.js';

export const HOW_TO_PAY = 'Bank transfer to Sample FC, 00-00-00 00000000';

/** A club with members of these names that takes fees at the venue, and shortcuts for its season. */
export async function setUpSeason(
  server,
  names,
  { paymentInstructions = HOW_TO_PAY, ...fields } = {},
) {
  const club = await clubOf(server, fields);
  const { owner, group, path } = club;
  await owner.patch(path, { paymentInstructions });
  const season = {
    ...club,
    players: await Promise.all(names.map((name) => club.add(name))),
    /** A date in two days, at 6.00 a spot, to which these people have RSVPed in order. */
    async game(people, fields) {
      const startsAt = addMinutes(await server.now(), 2 * DAY);
      const event = await server.event(owner, group, { venueFeeCents: 600, startsAt, ...fields });
      for (const person of people) await rsvp(person, event);
      return event;
    },
    start: (event) => advanceTo(server, event.startsAt),
    /** A date that these people went to, and that is over. */
    async played(people, fields) {
      const event = await season.game(people, fields);
      await advanceTo(server, event.endsAt, HOUR);
      return event;
    },
    tick: (event, person, ticks) => owner.patch(`/events/${event.id}/rsvps/${person.id}`, ticks),
    duesOf: (person) => `${path}/dues/${person.id}`,
    /** By name. */
    balances: async () =>
      Object.fromEntries(
        (await owner.all(`${path}/dues?limit=2`)).map((one) => [one.displayName, one.owesCents]),
      ),
  };
  return season;
}
