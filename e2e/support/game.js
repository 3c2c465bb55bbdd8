import { expect } from '@playwright/test';
import { shopAt } from './market.js';

/** A club with Sam, who has a browser, as a member. `post(hours, fields)` adds a game so far ahead. */
export async function clubWithSam({ server, spot, person, account }) {
  const { owner, group } = await shopAt(server, spot);
  async function join(someone) {
    await someone.api.put(`/groups/${group.id}/membership`);
    return someone;
  }
  async function post(hours, fields) {
    const startsAt = await server.inHours(hours);
    const event = await server.event(owner, group, { startsAt, timeZone: 'UTC', ...fields });
    return { ...event, path: `/events/${event.id}`, link: `/event/${event.id}` };
  }
  const member = async (name) => join(await account(name));
  return { owner, group, post, member, sam: await join(await person('Sam')) };
}

/** The part of a row that opens its event. */
export const rowOf = (page, title) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** Expects each to show whole, without scrolling, on a usual phone and on the smallest. */
export async function expectAtAGlance(page, locators) {
  const usual = page.viewportSize();
  for (const size of [{ width: 320, height: 568 }, usual]) {
    await page.setViewportSize(size);
    for (const locator of locators) await expect(locator).toBeInViewport({ ratio: 0.99 });
  }
}
