import { button, expect, newEmail, test } from './support/index.js';

const MOST_TABS = 60;

/** Tabs until the control has the focus, which must show, and presses a key there. */
async function reach(control, key = 'Enter') {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await isFocused()); tabs++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
  await keyboard.press(key);
}

async function type(page, name, text) {
  await expect(page.getByRole('textbox', { name })).toBeFocused();
  await page.keyboard.type(text);
}

test('with the keyboard alone, a new person signs in, filters, joins a group and RSVPs', async ({
  page,
  server,
  account,
  spot,
}) => {
  const olga = await account('Olga');
  const group = await server.group(olga.api, spot.at(3));
  await server.event(olga.api, group);

  await page.goto('/sign-in');
  await reach(button(page, 'Continue with email'));
  await type(page, 'Email address', `${newEmail()}\n`);
  await type(page, 'Six-digit code', '000000');
  await type(page, 'Your name', 'Sam\n');
  await reach(page.getByRole('checkbox', { name: 'Soccer', exact: true }), 'Space');
  await reach(button(page, 'Next'));
  await reach(button(page, 'Use my location'), 'Space');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await reach(button(page, 'Let’s go'));

  const filters = button(page, 'Filters: within 25 km');
  await reach(filters);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(filters).toBeFocused();

  const row = page.getByRole('button', { name: /Sample Kickabout/ }).last();
  await reach(row);
  await expect(page).toHaveURL(`/group/${group.id}`);
  await expect(page.getByRole('main')).toBeFocused();
  await reach(button(page, 'Join'));
  await reach(button(page, 'Back'));
  await expect(row).toBeFocused();

  await reach(button(page, 'Following'));
  await reach(button(page, 'RSVP: Five-a-side'), 'Space');
  await expect(page.getByRole('button', { name: /Five-a-side.*Going/ })).toBeVisible();
});
