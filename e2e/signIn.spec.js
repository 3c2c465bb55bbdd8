import { button, checkScreen, expect, newEmail, onboard, signIn, test } from './support/index.js';

test('a new person signs in with the mailed code, and answers the welcome questions', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await page.goto('/profile');
  await expect(page.getByText('Make it yours')).toBeVisible();
  await checkScreen(page, 'visitor-profile');
  await button(page, 'Sign in to continue').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  await checkScreen(page, 'sign-in');

  await button(page, 'Continue with email').click();
  const address = page.getByRole('textbox', { name: 'Email address' });
  await address.fill('sam at example');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expect(address).toHaveValue('sam at example');
  await checkScreen(page, 'sign-in-email');
  await address.fill(` ${email.toUpperCase()} `);
  await address.press('Enter');

  await expect.poll(() => server.mail(email)).toHaveLength(1);
  const [code] = /\d{6}/.exec((await server.mail(email))[0].subject);
  const boxes = page.getByRole('textbox', { name: 'Six-digit code' });
  await boxes.pressSequentially(code === '123456' ? '654321' : '123456');
  await expect(page.getByRole('alert')).toContainText('not the code we sent');
  await checkScreen(page, 'sign-in-code');
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page).toHaveURL('/welcome');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
  await page.getByRole('textbox', { name: 'Your name' }).fill('  Zoë   Müller ');
  await checkScreen(page, 'onboarding-name');
  await button(page, 'Continue').click();
  await expect(page).toHaveURL('/profile');

  await button(page, 'Discover').click();
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one activity.');
  await page.getByRole('checkbox', { name: 'Tennis' }).click();
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await checkScreen(page, 'onboarding-interests');
  await page.getByLabel('Search activities').fill('PETANQUE');
  await page.getByRole('checkbox', { name: 'Pétanque' }).click();
  await button(page, 'Next').click();
  await page.getByLabel('Search for a town or city').fill('zurich');
  await page
    .getByRole('button', { name: /^Zürich/ })
    .first()
    .click();
  await page.getByRole('radio', { name: '50 km' }).click();
  await checkScreen(page, 'onboarding-home');
  await button(page, 'Let’s go').click();

  await expect(page).toHaveURL('/discover');
  await button(page, 'Profile').click();
  await expect(page.getByText('Zoë Müller')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Interests/ })).toContainText(
    'Tennis, Yoga, Pétanque',
  );
  await expect(page.getByRole('button', { name: /^Home/ })).toContainText('Zürich');
  await expect(page.getByRole('button', { name: /^Search radius/ })).toContainText('50 km');
  await checkScreen(page, 'profile');
});

test('someone who refuses location is told what to do, and can go on without a home', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await page.goto('/sign-in');
  await signIn(page);
  await onboard(page);
  await page.getByRole('checkbox', { name: 'Soccer' }).click();
  await button(page, 'Next').click();
  await button(page, 'Use my location').click();
  await expect(page.getByRole('alert')).toContainText('search for a place');
  await button(page, 'Skip for now').click();
  await expect(page).toHaveURL('/discover');
});

test('where a visitor was heading survives a reload in sign-in and another in onboarding', async ({
  page,
}) => {
  await page.goto('/settings/notifications');
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await signIn(page);
  await expect(page).toHaveURL('/welcome');
  await page.reload();
  await onboard(page);
  await expect(page).toHaveURL('/settings/notifications');
  await expect(page.getByRole('switch').first()).toBeVisible();
});

test('a visitor who backs out of sign-in is not sent there again', async ({ page }) => {
  await page.goto('/profile');
  await button(page, 'Sign in to continue').click();
  await button(page, 'Close').click();
  await expect(page).toHaveURL('/profile');
  await page.reload();
  await button(page, 'Following').click();
  await expect(page.getByText('Every game from your groups')).toBeVisible();
  await expect(page).toHaveURL('/following');
});

test('a session that the server ends leads to sign-in, and back to the same screen', async ({
  person,
}) => {
  const { page, api, email } = await person('Sam');
  await page.goto('/profile');
  await expect(page.getByText(email)).toBeVisible();
  await api.post('/auth/sign-out');
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, email);
  await expect(page).toHaveURL('/profile');
  await expect(page.getByText(email)).toBeVisible();
});

test('the provider can refuse, and then sign someone in to do what they had tapped', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { api } = await account('Olga');
  const event = await server.event(api, await server.group(api, spot.at(2)));
  await page.goto(`/event/${event.id}`);
  await button(page, 'RSVP').click();
  await button(page, 'Continue with Demo ID').click();
  await button(page, 'Refuse').click();
  await expect(page.getByRole('alert')).toContainText('You weren’t signed in');
  await checkScreen(page, 'provider-refused');

  await button(page, 'Continue with Demo ID').click();
  await button(page, 'Continue as sample.player@example.com').click();
  await onboard(page, { name: 'Sample Player' });
  await expect(page).toHaveURL(`/event/${event.id}`);
  await expect.poll(async () => (await api.get(`/events/${event.id}`)).rsvpCount).toBe(1);
  await page.goto('/profile');
  await expect(page.getByText('sample.player@example.com')).toBeVisible();
});

test('an address that is no screen says so, and leads home', async ({ page }) => {
  await page.goto('/no/such/screen');
  await button(page, 'Go to the home screen').click();
  await expect(page).toHaveURL('/discover');
});
