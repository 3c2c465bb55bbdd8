import { DAY_MS, MINUTE_MS } from '#core/time.js';

/** Olga's club, with a member for each name. `post(fields)` adds a game at 19:00 today, or `days` on. */
export async function clubOfOlga({ server, spot, person, account }, names) {
  const olga = await person('Olga');
  const group = await server.group(olga.api, { ...spot.at(2), currency: 'GBP' });
  const members = {};
  for (const name of names) {
    members[name] = await account(name);
    await members[name].api.put(`/groups/${group.id}/membership`);
  }
  const evening = Date.parse(`${(await server.now()).slice(0, 10)}T19:00Z`);
  async function post({ days = 0, ...fields }) {
    const startsAt = new Date(evening + days * DAY_MS).toISOString();
    const event = await server.event(olga.api, group, { startsAt, timeZone: 'UTC', ...fields });
    return { ...event, path: `/events/${event.id}`, link: `/event/${event.id}` };
  }
  return { olga, group, members, post };
}

/** Moves the server's clock to a minute after the time. */
export const advancePast = async (server, time) =>
  server.advance(Math.ceil((Date.parse(time) - Date.parse(await server.now())) / MINUTE_MS) + 1);

/** `tap(locator)` clicks, and `taps()` says how many there were since it was last asked. */
export function tapCounter() {
  let count = 0;
  return {
    tap(locator) {
      count++;
      return locator.click();
    },
    taps() {
      const counted = count;
      count = 0;
      return counted;
    },
  };
}

/** Matches a summary such as "Tonight · 3/3", whose spaces do not break. */
export const summary = (text) => new RegExp(text.replaceAll(' ', '\\s'));
