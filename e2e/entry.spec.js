import { plainPicture, sampleHeic } from '#testing/pictures.js';
import { field } from './support/locators.js';
import { button, checkScreen, expect, newEmail, onboard, signIn, test } from './support/index.js';

async function anEvent({ account, server, spot }, groupFields) {
  const olga = await account('Olga');
  const group = await server.group(olga.api, { ...spot.at(2), ...groupFields });
  const event = await server.event(olga.api, group);
  const going = async () => (await olga.api.get(`/events/${event.id}`)).rsvpCount;
  return { olga, group, path: `/event/${event.id}`, going };
}

async function askForMail(page, server, email = newEmail()) {
  await button(page, 'Continue with email').click();
  await field(page, 'Email address').fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, 'Six-digit code')).toBeVisible();
  await expect.poll(() => server.mail(email)).toHaveLength(1);
  const [{ subject, text }] = await server.mail(email);
  return { code: /\d{6}/.exec(subject)[0], link: /http\S+/.exec(text)[0] };
}

test('from a link, a new person is on an event in four taps, a reload notwithstanding', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { path, going } = await anEvent({ account, server, spot });
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.addInitScript(() =>
    window.addEventListener('pointerdown', () => window.countTap(), true),
  );

  await page.goto(path);
  await button(page, 'RSVP').click();
  const { code } = await askForMail(page, server);
  await page.reload();
  await field(page, 'Six-digit code').fill(code);
  await onboard(page);

  await expect(page).toHaveURL(path);
  await expect.poll(going).toBe(1);
  expect(taps).toBe(4);

  await page.goto('/discover');
  await expect(page.getByText('What do you like to do?')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page).toHaveURL('/discover');
});

test('a name is not asked for again when a reload came before the device had stored it', async ({
  page,
}) => {
  const stored = () => page.evaluate(() => localStorage.getItem('server-data'));
  await page.goto('/profile');
  await button(page, 'Sign in').click();
  await signIn(page);
  await expect(field(page, 'Your name')).toBeVisible();
  await expect.poll(stored).toContain('"/me"');
  const nameless = await stored();
  await onboard(page, { name: 'Samira' });
  await expect(page).toHaveURL('/profile');

  await page.addInitScript((data) => localStorage.setItem('server-data', data), nameless);
  await page.reload();
  await expect(page.getByText('Samira')).toBeVisible();
  await page.goto('/welcome');
  await expect(page.getByText('What do you like to do?')).toBeVisible();
});

test('the mail’s link, in a new tab, waits for a press and then does what was tapped', async ({
  page,
  context,
  account,
  server,
  spot,
}) => {
  const { path, going } = await anEvent({ account, server, spot });
  await page.goto(path);
  await button(page, 'RSVP').click();
  const { link } = await askForMail(page, server, 'jan@köln.example');

  const tab = await context.newPage();
  await tab.goto(link);
  await expect(tab.getByText('sign in as jan@köln.example')).toBeVisible();
  await checkScreen(tab, 'sign-in-link');
  await button(tab, 'Sign in').click();
  await onboard(tab);
  await expect(tab).toHaveURL(path);
  await expect.poll(going).toBe(1);

  // A headless browser's tabs are all visible at once.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page).toHaveURL(path);

  await tab.goto(link);
  await button(tab, 'Sign in').click();
  await expect(tab.getByText('This link no longer works')).toBeVisible();
  await checkScreen(tab, 'sign-in-link-used');
});

test('the mail’s link, in someone else’s browser, signs them out and leads to the same screen', async ({
  page,
  person,
  account,
  server,
  spot,
}) => {
  const { path, going } = await anEvent({ account, server, spot });
  const [sam, kim] = [await account('Sam'), await person('Kim')];
  await page.goto(path);
  await button(page, 'RSVP').click();
  await kim.page.goto((await askForMail(page, server, sam.email)).link);
  await expect(kim.page.getByText('signs Kim out')).toBeVisible();
  await button(kim.page, 'Sign in').click();
  await expect(kim.page).toHaveURL(path);
  await expect.poll(async () => (await kim.api.try.get('/me')).status).toBe(401);
  await expect(button(kim.page, 'RSVP')).toBeVisible();
  expect(await going()).toBe(0);
});

test('signed out, a member’s link to a private group’s screen leads through Sign in to that screen', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { olga, group, path } = await anEvent({ account, server, spot }, { visibility: 'private' });
  for (const link of [path, `/group/${group.id}/dates`, `/group/${group.id}/board`]) {
    await page.goto(link);
    await signIn(page, olga.email);
    await expect(page).toHaveURL(link);
    await expect(
      page.getByText(link.endsWith('board') ? 'Board' : 'Five-a-side').first(),
    ).toBeVisible();
    await page.evaluate(() => localStorage.clear());
  }
});

test('an outsider with such a link can back out, or sign in, and reaches the group', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { group, path } = await anEvent({ account, server, spot }, { visibility: 'private' });
  await page.goto(path);
  await button(page, 'Close').click();
  await expect(page.getByText('This is for members of the group.')).toBeVisible();
  await page.reload();
  await signIn(page);
  await onboard(page);
  await expect(page).toHaveURL(`/group/${group.id}`);
});

test('a public event has a way to sign in that does not RSVP, even after an RSVP was abandoned', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { path, going } = await anEvent({ account, server, spot });
  await page.goto(path);
  await button(page, 'RSVP').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  await page.goto(path);
  await expect(button(page, 'Sign in')).toBeVisible();
  await checkScreen(page, 'event-visitor');
  await button(page, 'Sign in').click();
  await signIn(page);
  await onboard(page);
  await expect(button(page, 'RSVP')).toBeVisible();
  await expect(button(page, 'Sign in')).toHaveCount(0);
  expect(await going()).toBe(0);
});

test('an address that the provider has not verified is proved by a code before its account opens', async ({
  page,
  account,
  server,
}) => {
  const sam = await account('Sam');
  await page.goto('/profile');
  await button(page, 'Sign in to continue').click();
  await button(page, 'Continue with Demo ID').click();
  await field(page, 'Or as an unverified address').fill(sam.email);
  await button(page, 'Continue unverified').click();

  await expect(field(page, 'Email address')).toHaveValue(sam.email);
  await checkScreen(page, 'provider-unverified');
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill('000000');
  await expect(page.getByText(sam.email)).toBeVisible();
  await expect(page).toHaveURL('/profile');
  expect((await server.api.post('/auth/provider', { code: sam.email })).user.id).toBe(sam.id);
});

test('a sign-out made offline ends the session once back online', async ({ person }) => {
  const { page, context, api, token } = await person('Sam');
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await context.setOffline(true);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/discover');
  expect((await api.try.get('/me')).status).toBe(200);
  await context.setOffline(false);
  await expect.poll(async () => (await api.try.get('/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);
});

test('a HEIC photo, and one too heavy to send, become my picture, fetched at the size shown', async ({
  person,
}) => {
  const { page } = await person('Sam');
  await page.goto('/profile');
  const heavy = Buffer.concat([
    await plainPicture(3000, 2000).jpeg().toBuffer(),
    Buffer.alloc(19e6),
  ]);
  for (const buffer of [await sampleHeic('red-blue-642x240'), heavy]) {
    const chooser = page.waitForEvent('filechooser');
    const shown = page.waitForResponse(/\/uploads\/.+\?size=small&width=200$/);
    const uploaded = page.waitForResponse('**/uploads');
    await button(page, 'Add a photo').click();
    expect(await (await chooser).element().getAttribute('accept')).toContain('.heic');
    await (await chooser).setFiles({ name: 'me', mimeType: 'application/octet-stream', buffer });
    expect(await (await uploaded).json()).toHaveProperty('url');
    expect((await shown).status()).toBe(200);
    await button(page, 'Remove photo').click();
  }
});
