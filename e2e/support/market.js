import { expect } from '@playwright/test';
import { openShop } from '#testing/market.js';
import { button } from './locators.js';

/** A line of a sum, such as "Total £30.00". */
export const figure = (page, name) => page.getByRole('group', { name, exact: true });

export const cardPage = (page) => page.getByTitle('Card payment').contentFrame();

/** A group at `spot` that sells in pounds. Given an `owner`, from the `person` fixture, it is theirs. */
export const shopAt = (server, spot, owner) =>
  openShop(owner ? { ...server, person: () => owner.api } : server, {
    ...spot.at(2),
    name: 'Riverside Athletic and Social Club',
    currency: 'GBP',
  });

export async function enterCard(page, number) {
  await cardPage(page).getByLabel('Card number').fill(number);
  await cardPage(page).getByRole('button', { name: /^Pay/ }).click();
}

/** From Checkout's order to its confirmation. */
export async function pay(page, amount, confirmation) {
  await button(page, `Pay ${amount}`).click();
  await enterCard(page, '4242');
  await expect(page.getByRole('heading', { name: confirmation })).toBeVisible();
}
