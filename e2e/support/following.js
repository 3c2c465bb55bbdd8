import { test as base } from './fixtures.js';

export const LONG_NAME = 'Northside and Riverside Early Morning Runners Association';

/** A list's row, whose name starts with its group's. */
export const rowOf = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^[^:]+ ${title} `) });
export const nextGameOf = (page) => page.getByRole('button', { name: /^(Your next game|On now):/ });
export const tabOf = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
export const footerOf = (page, name) => page.getByRole('navigation').getByText(name);

export const test = base.extend({
  async sam({ person }, use) {
    const sam = await person('Sam');
    // News would only put banners over the list.
    await sam.api.patch('/me/notification-prefs', { newEvents: false });
    await use(sam);
  },

  /** Makes a group nearby, with the `member` in it if one is given. */
  clubWith: ({ server, account, spot }, use) =>
    use(async (member, fields) => {
      const { api: owner } = await account('Olga');
      const group = await server.group(owner, { name: 'Sunday Five', ...spot.at(1), ...fields });
      await member?.api.put(`/groups/${group.id}/membership`);
      return { owner, group, post: (event) => server.event(owner, group, event) };
    }),
});
