import { addMinutes, DAY, minutesBetween } from '#core/time.js';
import { clubOf } from './groups.js';

/**
 * A club with `members` and a weekly game that takes turns. Its first date is in 12 days, and each
 * opens `opensDays` before it starts. `fields` may make it any other series.
 */
export async function setUpSeries(server, { members, weeks = 4, opensDays = 3, ...fields }) {
  const club = await clubOf(server);
  const players = await server.people(members);
  await Promise.all(players.map((player) => player.put(club.membership)));
  const startsAt = await server.inMinutes(12 * DAY);
  const { seriesId } = await server.event(club.owner, club.group, {
    admission: 'turns',
    capacity: 2,
    repeatWeeks: weeks,
    startsAt,
    timeZone: 'UTC',
    rsvpOpensAt: opensDays && addMinutes(startsAt, -opensDays * DAY),
    ...fields,
  });
  return {
    ...club,
    players,
    dates: await club.owner.all(`${club.path}/events?limit=100`),
    series: `/series/${seriesId}`,
    roster: (date) => club.owner.all(`/events/${date.id}/rsvps?limit=100`),
  };
}

/** Moves the clock to so many minutes after an instant. */
export const advanceTo = async (server, instant, minutes = 1) =>
  server.advance(Math.max(minutesBetween(await server.now(), instant) + minutes, 0));

/** The person's status on each of the dates, or else their answer. */
export const statesOf = (person, dates) =>
  Promise.all(
    dates.map(async ({ id }) => {
      const { myRsvp, myAnswer } = await person.get(`/events/${id}`);
      return myRsvp?.status ?? myAnswer;
    }),
  );
