import { plainPicture } from '#testing/pictures.js';
import { button, checkScreen, expect, field, tab, test } from './support/index.js';

test('acceptance check 12: a new group, and its event’s posting, edit and deletion, show in Discover', async ({
  person,
}) => {
  const { page } = await person('Olga');
  await page.goto('/discover');
  await expect(button(page, 'Start a group')).toBeVisible();

  await button(page, 'Create').click();
  await button(page, /^Start a group/).click();
  await button(page, 'Next').click();
  await expect(page.getByText('Use at least 3 characters.')).toBeVisible();
  await field(page, 'Group name').fill('Sunday Five');
  await field(page, 'Description').fill('Friendly games for all levels.');
  await checkScreen(page, 'new-group-name');
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Soccer', exact: true }).click();
  await button(page, 'Next').click();
  await expect(page.getByRole('status')).toHaveText('Testville');
  await button(page, 'Next').click();
  await checkScreen(page, 'new-group-visibility');
  await button(page, 'Create group').click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await checkScreen(page, 'dashboard-new');
  await button(page, 'Back').click();
  await expect(button(page, /Sunday Five/).last()).toBeVisible();
  await checkScreen(page, 'group-row');

  await tab(page, 'Events').click();
  await button(page, 'Create').click();
  await expect(button(page, /^Post an event/)).toBeVisible();
  await checkScreen(page, 'create');
  await button(page, /^Post an event/).click();
  await field(page, 'Title').fill('First kickabout');
  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await field(page, 'Venue').fill('Riverside Park');
  await button(page, 'Next').click();
  await button(page, 'Post event').click();
  await expect(button(page, 'Edit event')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /First kickabout.*Riverside/).click();
  await button(page, 'Edit event').click();
  await field(page, 'Title').fill('Season opener');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Season opener' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Season opener.*Riverside/)).toBeVisible();
  await expect(button(page, /First kickabout/)).toHaveCount(0);

  await button(page, /Season opener.*Riverside/).click();
  await button(page, 'Delete event').click();
  await button(page, 'Delete').click();
  await expect(tab(page, 'Events')).toBeVisible();
  await expect(button(page, /Season opener/)).toHaveCount(0);
});

test('a form waits for its position and its photo, and a late position replaces no choice', async ({
  person,
}) => {
  const { page, api } = await person('Olga');
  const held = [];
  await page.route(/\/(places\/nearest|uploads$)/, (route) => held.push(route));
  await page.goto('/new-group');
  await field(page, 'Group name').fill('Sunday Five');
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Soccer', exact: true }).click();
  await button(page, 'Next').click();

  await button(page, 'Use my location').click();
  await expect(button(page, 'Next')).toBeDisabled();
  await page.getByLabel('Search for a town or city').fill('reykjavik');
  await page.getByRole('button', { name: /^Reykjavík, / }).click();
  await expect.poll(() => held).toHaveLength(1);
  await held.pop().continue();
  await button(page, 'Next').click();

  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  const buffer = await plainPicture(900, 500).jpeg().toBuffer();
  await (await choosing).setFiles({ name: 'pitch.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Create group')).toBeDisabled();
  await expect.poll(() => held).toHaveLength(1);
  await held.pop().continue();
  await button(page, 'Create group').click();
  await expect(page).toHaveURL(/dashboard$/);
  expect(await api.all('/me/groups')).toMatchObject([
    { city: 'Reykjavík, Iceland', coverUrl: expect.stringMatching(/^\/uploads\//) },
  ]);
});
