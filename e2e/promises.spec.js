import { MINUTE_MS } from '#core/time.js';
import { buy, checkOut } from '#testing/market.js';
import { button, checkScreen, expect, field, status, tab, test } from './support/index.js';
import { cardPage, figure, pay, shopAt } from './support/market.js';

test('Checkout charges what its button says: after a new price, a typed code and a resumed hold', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  const listing = await shop.listing();
  await shop.discount();
  const { page } = await person('Sam');
  const checkout = `/checkout/listing/${listing.id}`;
  await page.goto(checkout);
  await expect(button(page, 'Pay £40.00')).toBeVisible();
  await shop.owner.patch(`/listings/${listing.id}`, { priceCents: 6000 });
  await button(page, 'Pay £40.00').click();
  await expect(page.getByText('The total has changed to £60.00.')).toBeVisible();
  await expect(button(page, 'Pay £60.00')).toBeVisible();
  await checkScreen(page, 'checkout-new-price');

  await field(page, 'Discount code').fill('save25');
  await button(page, 'Apply the code').click();
  await button(page, 'Pay £45.00').click();
  await expect(cardPage(page).getByLabel('Card number')).toBeVisible();

  await page.goto(checkout);
  await expect(field(page, 'Discount code')).toHaveValue('SAVE25');
  await expect(figure(page, 'Total £45.00')).toBeVisible();
  await pay(page, '£45.00', 'You’re registered');
  await expect(page.getByText(/Spring Cup · .*\s.* · \d+:\d\d/)).toBeVisible();
});

test('a code for the whole price that is typed but not applied is not used behind “Pay £40.00”', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  const listing = await shop.listing();
  await shop.discount({ code: 'GUEST', percentOff: 100 });
  const { page, api } = await person('Sam');
  await page.goto(`/checkout/listing/${listing.id}`);
  await expect(button(page, 'Pay £40.00')).toBeVisible();
  await field(page, 'Discount code').fill('guest');
  await expect(button(page, 'Pay £40.00')).toBeHidden();

  await button(page, 'Apply the code').click();
  await expect(button(page, 'Confirm')).toBeVisible();
  expect((await api.get(`/listings/${listing.id}`)).myRegistration).toBeNull();
});

test('an event that is made free while its card page is open asks for nothing more', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  const event = await shop.event();
  const { page } = await person('Sam');
  await page.goto(`/checkout/event/${event.id}`);
  await button(page, 'Pay £10.00').click();
  await expect(cardPage(page).getByLabel('Card number')).toBeVisible();
  await shop.owner.patch(`/events/${event.id}`, { priceCents: 0 });
  await button(page, 'See the event').click();
  await expect(status(page, 'Going')).toBeVisible();
  expect(await shop.payments()).toEqual([]);
});

test('a receipt and a refund request show the date that was paid for', async ({
  server,
  spot,
  person,
}) => {
  const [olga, sam] = [await person('Olga'), await person('Sam')];
  const shop = await shopAt(server, spot, olga);
  const slot = await shop.slot({ startsAt: '2097-03-20T19:00' });
  const { id } = await buy(sam.api, 'experience', slot);
  await sam.api.post(`/payments/${id}/cancel`);
  await sam.page.goto(`/receipt/${id}`);
  await olga.page.goto(`/group/${shop.group.id}/payments`);
  for (const { page } of [sam, olga])
    await expect.soft(page.getByText(/20 Mar 2097 · 19:00/)).toBeVisible();
});

test('Checkout promises a late refund only if new payments cover it', async ({
  server,
  spot,
  person,
}) => {
  const event = await (await shopAt(server, spot)).event({ capacity: 1 });
  const { page } = await person('Sam');
  await page.goto(`/checkout/event/${event.id}`);
  await expect(page.getByText(/^Cancel for a full refund/)).toContainText(
    'if the organizers agree, or if the event fills again with payments that cover yours',
  );
});

test('a request is a retry just after it failed, and a new one twenty minutes later', async ({
  server,
  spot,
  person,
}) => {
  const plan = await (await shopAt(server, spot)).plan();
  const { page } = await person('Sam');
  await page.route('**/payments', (route) =>
    route.fulfill({ status: 503, json: { code: 'processor_unavailable', message: '' } }),
  );
  await page.goto(`/checkout/membership/${plan.id}`);
  async function keyOfATry() {
    const answered = page.waitForResponse('**/payments');
    await button(page, 'Pay £15.00').click();
    const key = await (await answered).request().headerValue('idempotency-key');
    await expect(page.getByText(/Card payments aren’t answering/)).toBeVisible();
    return key;
  }
  const first = await keyOfATry();
  expect(await keyOfATry()).toBe(first);
  await page.clock.setSystemTime(Date.now() + 20 * MINUTE_MS);
  expect(await keyOfATry()).not.toBe(first);
});

test('a question says what money or right is lost, before anything is', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  const { page, api } = await person('Sam');
  const [early, late] = [
    await shop.event({ title: 'Next week' }),
    await shop.event({
      title: 'Tonight',
      startsAt: await server.inHours(3),
      endsAt: await server.inHours(4),
    }),
  ];
  const [listing, other] = [await shop.listing(), await shop.listing({ title: 'Plate' })];
  await buy(api, 'membership', await shop.plan());
  for (const event of [early, late]) await buy(api, 'event', event);
  await buy(api, 'listing', listing);
  await api.post(`/payments/${(await checkOut(api, 'listing', other)).id}/cancel`);
  await checkOut(api, 'listing', other);
  await shop.owner.patch(`/groups/${shop.group.id}`, { visibility: 'private' });
  const question = page.getByRole('dialog').or(page.getByRole('alertdialog'));

  await page.goto('/activities');
  await button(page, 'Cancel: Plate').click();
  await expect(question).toContainText('you will wait 60 minutes');

  await page.goto('/profile');
  await button(page, 'Delete account').click();
  await expect(question).toContainText('are asked: Tonight (£10.00), Spring Cup (£40.00).');
  await expect(question).toContainText('Lost without a refund: Monthly until');
  await checkScreen(page, 'losses-account');

  await page.goto(`/group/${shop.group.id}`);
  await button(page, 'Leave group').click();
  await expect(question).toContainText('Refunded in full: Next week (£10.00).');
  await expect(question).toContainText('You keep: Spring Cup (£40.00).');
  await checkScreen(page, 'losses-leaving');
  await button(page, 'Leave').click();
  await expect(page.getByText(/^You left/)).toBeVisible();

  await page.goto(`/listing/${listing.id}`);
  await expect(status(page, 'Registered')).toBeVisible();
});

test('a full membership listing says so and gives its length, and cancelling it only stops the sale', async ({
  server,
  spot,
  person,
  account,
}) => {
  const olga = await person('Olga');
  const { page } = olga;
  const shop = await shopAt(server, spot, olga);
  const listing = await shop.listing({
    kind: 'membership',
    planId: (await shop.plan()).id,
    title: 'Club membership',
    capacity: 1,
  });
  await buy((await account('Sam')).api, 'listing', listing);
  await page.goto(`/listing/${listing.id}`);
  await expect(page.getByText('30 days from when you pay')).toBeVisible();
  await expect(page.getByText(/^Full\. A spot that is given up/)).toBeVisible();
  await checkScreen(page, 'listing-membership');
  await button(page, 'Cancel listing').click();
  await button(page, 'Stop the sale').click();
  await expect(status(page, 'Cancelled')).toBeVisible();
  expect(await shop.summary()).toMatchObject({ netCents: 1500 });
});

test('an organizer’s Payments follow others’ changes, and past listings and lessons show their people', async ({
  server,
  spot,
  person,
  account,
}) => {
  const olga = await person('Olga');
  const { page } = olga;
  const shop = await shopAt(server, spot, olga);
  const sam = await account('Sam');
  const startsAt = await server.inMinutes(5);
  const [listing, slot] = [await shop.listing({ startsAt }), await shop.slot({ startsAt })];
  await page.goto(`/group/${shop.group.id}/payments`);
  await expect(page.getByText('No payments yet')).toBeVisible();
  await buy(sam.api, 'listing', listing);
  // Before the booking, whose notification would refresh the screen by itself.
  await expect(figure(page, 'Takings £40.00')).toBeVisible();
  await buy(sam.api, 'experience', slot);
  await expect(figure(page, 'Takings £65.00')).toBeVisible();
  await expect(button(page, 'Refund: Sam')).toHaveCount(2);

  await page.goto(`/listing/${listing.id}`);
  await button(page, 'Cancel listing').click();
  await expect(page.getByText(/£40\.00 goes back to their cards/)).toBeVisible();

  await server.advance(70);
  for (const [list, title] of [
    ['Listings', 'Spring Cup'],
    ['Lessons', 'Finishing clinic'],
  ]) {
    await page.goto(`/group/${shop.group.id}/dashboard`);
    await button(page, new RegExp(`^${list}`)).click();
    await tab(page, 'Past').click();
    await expect(button(page, new RegExp(`^${title}`))).toBeVisible();
    await checkScreen(page, `past-${list.toLowerCase()}`);
    await button(page, new RegExp(`^${title}`)).click();
    await expect(button(page, 'Remove: Sam')).toBeVisible();
  }
});
