import { randomUUID } from 'node:crypto';
import { button } from './locators.js';

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** From the Sign in screen, signs in by email code. */
export async function signIn(page, email = newEmail()) {
  await button(page, 'Continue with email').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await button(page, 'Send code').click();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill('000000');
}

/** Gives a new person's name. */
export async function onboard(page, { name = 'Sam' } = {}) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await button(page, 'Continue').click();
}

/** Answers what Discover first asks, with the device's position as home. */
export async function chooseInterest(page, interest = 'Soccer') {
  await page.getByRole('checkbox', { name: interest, exact: true }).click();
  await button(page, 'Next').click();
  await button(page, 'Use my location').click();
  await button(page, 'Let’s go').click();
}
