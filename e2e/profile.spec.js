import { plainPicture } from '#testing/pictures.js';
import { button, checkScreen, expect, test } from './support/index.js';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';

const row = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) });
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
}

test('name, interests, home and radius are edited in place', async ({ person }) => {
  const { page, api } = await person('Sam');
  await page.goto('/profile');

  await button(page, 'Sam, edit name').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(LONG_NAME);
  await save(page);

  await row(page, 'Interests').click();
  await page.getByRole('checkbox', { name: 'Soccer' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one activity.');
  await page.getByRole('checkbox', { name: 'Padel' }).click();
  await checkScreen(page, 'profile-interests');
  await save(page);

  await row(page, 'Home').click();
  await page.getByLabel('Search for a town or city').fill('sao paulo');
  await expect(row(page, 'São Paulo').first()).toBeVisible();
  await checkScreen(page, 'profile-home');
  await row(page, 'São Paulo').first().click();
  await save(page);

  await row(page, 'Search radius').click();
  await page.getByRole('slider', { name: 'Distance' }).press('ArrowRight');
  await checkScreen(page, 'profile-radius');
  await save(page);

  await expect(row(page, 'Search radius')).toContainText('26 km');
  await checkScreen(page, 'profile-long');
  expect(await api.get('/me')).toMatchObject({
    displayName: LONG_NAME,
    interests: ['padel'],
    homeLabel: expect.stringContaining('São Paulo'),
    homeLat: expect.closeTo(-23.5, 0),
    radiusKm: 26,
  });
});

test('typed text outlasts a failed save, and is not dropped without a question', async ({
  person,
}) => {
  const { page } = await person('Sam');
  await page.goto('/profile');
  await button(page, 'Sam, edit name').click();
  const name = page.getByRole('textbox', { name: 'Your name' });
  await name.fill('Samira');

  await page.route('/me', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('Samira');

  await page.unrouteAll();
  await save(page);
  await expect(button(page, 'Samira, edit name')).toBeVisible();
});

test('a photo is shown once uploaded, and a file that is none is refused with the cause', async ({
  person,
}) => {
  const { page, api } = await person('Sam');
  await page.goto('/profile');
  await choosePhoto(page, Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('not a JPEG');

  await choosePhoto(page, await plainPicture(600, 400).jpeg().toBuffer());
  await expect(button(page, 'Change photo').locator('img')).toHaveJSProperty('naturalWidth', 200);
  await checkScreen(page, 'profile-photo');
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Add a photo')).toBeVisible();
  expect((await api.get('/me')).photoUrl).toBeNull();
});

test('signing out ends the session, and leaves nothing of the person on the device', async ({
  person,
}) => {
  const { page, api, email, token } = await person('Quentin');
  await page.goto('/profile');
  await expect.poll(() => stored(page)).toContain(email);
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page).toHaveURL('/discover');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(new RegExp(`${email}|${token}|Quentin`));
  await expect.poll(async () => (await api.try.get('/me')).status).toBe(401);
});

test('an owner is asked to hand over their group before the account can be deleted', async ({
  person,
  server,
  spot,
}) => {
  const { page, api } = await person('Olga');
  const group = await server.group(api, { name: 'Sunday Five', ...spot.at(1) });
  await page.goto('/profile');
  await button(page, 'Delete account').click();
  await checkScreen(page, 'delete-account');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sunday Five')).toBeVisible();
  await checkScreen(page, 'delete-account-owner');
  await button(page, 'Close').click();

  await api.delete(`/groups/${group.id}`);
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page).toHaveURL('/discover');
  expect((await api.try.get('/me')).status).toBe(401);
});

test('the app reloads offline with what it saved, and recovers by itself', async ({ person }) => {
  const { page, context, email } = await person('Sam', {}, { serviceWorkers: 'allow' });
  await page.goto('/profile');
  await expect.poll(() => stored(page)).toContain(email);
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
  await expect(row(page, 'Interests')).toBeDisabled();
  await checkScreen(page, 'profile-offline');

  await context.setOffline(false);
  await expect(row(page, 'Interests')).toBeEnabled();
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
