import { checkScreen, expect, newEmail, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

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

  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
  await page.getByRole('textbox', { name: 'Your name' }).fill('  Zoë   Müller ');
  await checkScreen(page, 'onboarding-name');
  await button(page, 'Next').click();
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

  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('Zoë Müller')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Interests/ })).toContainText(
    'Tennis, Yoga, Pétanque',
  );
  await expect(page.getByRole('button', { name: /^Home/ })).toContainText('Zürich');
  await expect(page.getByRole('button', { name: /^Search radius/ })).toContainText('50 km');
  await checkScreen(page, 'profile');
  await page.getByRole('button', { name: /^Interests/ }).click();
  await checkScreen(page, 'profile-interests');
  await page.keyboard.press('Escape');
  await button(page, 'Delete account').click();
  await checkScreen(page, 'delete');
});
