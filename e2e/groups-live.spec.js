import { say } from '#testing/community.js';
import { startClub } from './support/community.js';
import { button, checkScreen, expect, tab, test } from './support/index.js';

const privateClub = (server, owner) =>
  server.group(owner.api, { name: 'Sample Sunday Five', visibility: 'private', lat: 70, lng: 0 });

/** Taps a row's button, and names what a second tap would hit at the very moment when the row goes. */
const secondTapAfter = (rowButton) =>
  rowButton.evaluate((control) => {
    const { x, y, width, height } = control.getBoundingClientRect();
    const tapped = `[aria-label="${control.ariaLabel}"]`;
    return new Promise((resolve) => {
      const tapOnceMoved = (_changes, observer) => {
        if (document.querySelector(tapped)) return;
        observer.disconnect();
        const hit = document.elementFromPoint(x + width / 2, y + height / 2);
        resolve(hit.closest('button')?.ariaLabel ?? 'nothing');
      };
      const everyChange = { subtree: true, childList: true, attributes: true };
      new MutationObserver(tapOnceMoved).observe(document.body, everyChange);
      control.click();
    });
  });

test('requests arrive on open screens, and a double tap answers only one of them', async ({
  account,
  person,
  server,
}) => {
  const { api, page } = await person('Olga');
  const group = await privateClub(server, { api });
  const pending = () => api.all(`/groups/${group.id}/members?status=pending`);
  async function ask(name) {
    const asker = await account(name);
    await asker.api.put(`/groups/${group.id}/membership`);
    return asker;
  }
  // A request's notification refreshes the screen by itself. An answer made elsewhere has none.
  async function showsUntilDeclined(name, shown) {
    const { id } = await ask(name);
    await expect(shown).toBeVisible();
    await api.patch(`/groups/${group.id}/members/${id}`, { status: 'declined' });
    await expect(shown).toBeHidden();
  }
  await page.goto(`/group/${group.id}/dashboard`);
  await expect(page.getByText('All events')).toBeVisible();
  await showsUntilDeclined('Cy', page.getByText('1 person is asking to join'));
  await ask('Ann');
  await expect(page.getByText('1 person is asking to join')).toBeVisible();
  await button(page, '1 person is asking to join').click();
  await expect(page.getByText('Ann', { exact: true })).toBeVisible();
  await showsUntilDeclined('Dee', page.getByText('Dee', { exact: true }));
  await ask('Ben');
  await expect(page.getByText('Ben', { exact: true })).toBeVisible();

  expect(await secondTapAfter(button(page, 'Approve: Ann'))).toBe('nothing');
  expect(await pending()).toHaveLength(1);
  await page.getByRole('button', { name: /Approve.*Ben/ }).click();
  await expect.poll(pending).toEqual([]);
});

for (const [action, status] of [
  ['Decline', 'pending'],
  ['Let back', 'removed'],
]) {
  test(`a double tap on ${action} does not hit the next row`, async ({
    account,
    person,
    server,
  }) => {
    const { api, page } = await person('Olga');
    const group = await privateClub(server, { api });
    for (const asker of [await account('Ann'), await account('Ben')]) {
      await asker.api.put(`/groups/${group.id}/membership`);
      if (status === 'removed')
        await api.patch(`/groups/${group.id}/members/${asker.id}`, { status });
    }
    await page.goto(`/group/${group.id}/members?status=${status}`);
    const topRow = button(page, RegExp(`^${action}: `)).first();
    await topRow.hover();
    expect(await secondTapAfter(topRow)).toBe('nothing');
  });
}

test('Chat and Board are marked until they are read, and an open board follows others', async ({
  account,
  person,
  server,
}) => {
  const [olga, { api, page }] = [await account('Olga'), await person('Ben')];
  const group = await startClub(server, olga, { api });
  const post = (body) => olga.api.post(`/groups/${group.id}/posts`, { body });
  await page.goto(`/group/${group.id}`);
  await expect(tab(page, 'Chat')).toBeVisible();
  await post('Kit is blue');
  await expect(tab(page, 'Board Unread')).toBeVisible();
  await say(await olga.api.socket(), group, 'Who has the bibs?');
  await expect(tab(page, 'Chat Unread')).toBeVisible();
  await checkScreen(page, 'group-unread');

  await tab(page, 'Board Unread').click();
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(1);
  const { id } = await post('Gate code is 1234');
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(2);
  await olga.api.delete(`/posts/${id}`);
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(tab(page, 'Board')).toBeVisible();
  await tab(page, 'Chat Unread').click();
  await expect(page.getByRole('button', { name: /bibs.*\d:\d\d/ })).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'Chat')).toBeVisible();
});

test('a town that is typed but not picked is not saved as the old one', async ({
  person,
  server,
}) => {
  const olga = await person('Olga');
  const { page } = olga;
  const group = await startClub(server, olga);
  await page.goto(`/group/${group.id}/edit`);
  await page.getByLabel('Search for a town or city').fill('Bristol');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText('Choose a town from the list').first()).toBeVisible();
  await checkScreen(page, 'town-not-picked');
  await page
    .getByRole('button', { name: /^Bristol/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect
    .poll(async () => (await olga.api.get(`/groups/${group.id}`)).city)
    .toMatch(/^Bristol/);
});

test('links that end in punctuation open what they pointed to', async ({
  account,
  page,
  server,
}) => {
  const olga = await account('Olga');
  const group = await startClub(server, olga);
  const event = await server.event(olga.api, group);
  const { code } = await olga.api.post(`/groups/${group.id}/invites`);
  await page.goto(`/invite/${code}).`);
  await expect(page.getByRole('heading', { name: group.name })).toBeVisible();
  await expect(page).toHaveURL(RegExp(`${code}$`));
  await page.goto(`/event/${event.id}.`);
  await expect(page).toHaveURL(RegExp(`${event.id}$`));
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
});
