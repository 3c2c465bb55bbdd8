import { buy } from '#testing/market.js';
import { button, checkScreen, expect, field, status, test } from './support/index.js';
import { cardPage, enterCard, figure, pay, shopAt } from './support/market.js';

async function applyCode(page, code) {
  await field(page, 'Discount code').fill(code);
  await button(page, 'Apply').click();
}

test('acceptance check 5: SAVE25 on a 4000-cent listing takes off 1000, for a total of 3000', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  const listing = await shop.listing({
    capacity: 16,
    venueLabel: 'Riverside Park',
    description: 'Five a side, on grass.',
  });
  await shop.discount();
  const { page } = await person('Sam');
  await page.goto(`/listing/${listing.id}`);
  await expect(page.getByText('16 spots left')).toBeVisible();
  await checkScreen(page, 'listing');
  await button(page, 'Register · £40.00').click();

  await applyCode(page, ' save25 ');
  await expect(figure(page, 'Subtotal £40.00')).toBeVisible();
  await expect(figure(page, 'Discount (SAVE25) −£10.00')).toBeVisible();
  await expect(figure(page, 'Total £30.00')).toBeVisible();
  await checkScreen(page, 'checkout');

  await pay(page, '£30.00', 'You’re registered');
  await checkScreen(page, 'confirmation');
  expect(await shop.payments()).toMatchObject([{ discountCents: 1000, totalCents: 3000 }]);

  await button(page, 'My activities').click();
  await expect(page).toHaveURL(/\/activities$/);
  await button(page, 'Receipt: Spring Cup').click();
  await expect(figure(page, 'Total £30.00')).toBeVisible();
  await expect(status(page, 'Paid')).toBeVisible();
  await checkScreen(page, 'receipt');
});

test('acceptance check 6: an expired code says so, and leaves the total unchanged', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  const listing = await shop.listing();
  await shop.discount({ code: 'EARLY', validUntil: await server.inMinutes(5) });
  await server.advance(6);
  const { page } = await person('Sam');
  await page.goto(`/checkout/listing/${listing.id}`);

  await applyCode(page, 'EARLY');
  await expect(page.getByText('Code expired')).toBeVisible();
  await expect(figure(page, 'Total £40.00')).toBeVisible();
  await checkScreen(page, 'checkout-expired');

  // A code that was typed but never applied is not dropped in silence.
  await field(page, 'Discount code').fill('NOSUCH');
  await button(page, 'Apply the code').click();
  await expect(page.getByText('Code not found')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(0);
});

test('acceptance check 7: an abandoned registration gives its spots back after 15 minutes', async ({
  server,
  spot,
  person,
  page: visitor,
}) => {
  const shop = await shopAt(server, spot);
  const listing = await shop.listing({ capacity: 8 });
  const { page } = await person('Sam');
  await page.goto(`/checkout/listing/${listing.id}`);
  await button(page, 'Spots: one more').click();
  await button(page, 'Pay £80.00').click();
  await expect(page.getByRole('timer')).toContainText(/Spot held until.*1[45]:\d\d$/);

  await server.advance(13);
  await visitor.goto(`/listing/${listing.id}`);
  await expect(visitor.getByText('6 spots left')).toBeVisible();

  await server.advance(2);
  await expect(page.getByText('This payment has ended')).toBeVisible();
  await checkScreen(page, 'checkout-lapsed');
  await visitor.reload();
  await expect(visitor.getByText('8 spots left')).toBeVisible();
  await button(page, 'Start again').click();
  await pay(page, '£80.00', 'You’re registered');
});

test('a declined card leaves the hold, which can be paid later from the listing', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  const listing = await shop.listing({ capacity: 1 });
  const { page } = await person('Sam');
  await page.goto(`/listing/${listing.id}`);
  await button(page, 'Register · £40.00').click();
  await button(page, 'Pay £40.00').click();
  await enterCard(page, '4000');
  await expect(cardPage(page).getByText('The card was declined.')).toBeVisible();
  await expect(page.getByText(/Nothing was charged. You can try another card/)).toBeVisible();
  await checkScreen(page, 'checkout-declined');

  await button(page, 'Back').click();
  await expect(figure(page, 'Total £40.00')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page).toHaveURL(`/listing/${listing.id}`);
  await expect(status(page, 'Spot held until')).toBeVisible();
  await checkScreen(page, 'listing-held');
  await button(page, 'Pay now: Spring Cup').click();
  await enterCard(page, '4242 4242 4242 4242');
  await expect(page.getByRole('heading', { name: 'You’re registered' })).toBeVisible();
  await button(page, 'Close').click();
  await expect(status(page, 'Registered')).toBeVisible();
  await expect(page).toHaveURL(`/listing/${listing.id}`);
});

test('when the processor is down, Checkout says so and a second try pays once', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  const listing = await shop.listing();
  const { page } = await person('Sam');
  await page.route(
    '**/payments',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 503, json: { code: 'processor_unavailable', message: '' } });
    },
    { times: 1 },
  );
  await page.goto(`/checkout/listing/${listing.id}`);
  await button(page, 'Pay £40.00').click();
  await expect(page.getByText(/Card payments aren’t answering/)).toBeVisible();
  await expect(page.getByRole('timer')).toContainText('Spot held until');

  await pay(page, '£40.00', 'You’re registered');
  expect(await shop.payments()).toHaveLength(1);
});

test('a paid waitlist goes from an offer to its payment', async ({
  server,
  spot,
  person,
  account,
}) => {
  const shop = await shopAt(server, spot);
  const event = await shop.event({
    capacity: 1,
    startsAt: await server.inHours(72),
    endsAt: await server.inHours(74),
  });
  const ana = await account('Ana');
  await buy(ana.api, 'event', event);
  const { page } = await person('Sam');
  await page.goto(`/event/${event.id}`);
  await button(page, /waitlist/).click();
  await expect(status(page, '1st on the waitlist')).toBeVisible();

  await ana.api.delete(`/events/${event.id}/rsvp`);
  await expect(status(page, 'Spot held until')).toBeVisible();
  await button(page, /^Pay/).click();
  await expect(page.getByRole('timer')).toContainText(/\d+h \d+m$/);
  await checkScreen(page, 'checkout-offer');
  await pay(page, '£10.00', 'You’re going');
  await button(page, 'Close').click();
  await expect(status(page, 'Going')).toBeVisible();
  await button(page, /^Receipt Paid/).click();
  await expect(figure(page, 'Total £10.00')).toBeVisible();
  expect(await shop.summary()).toMatchObject({ netCents: 1000, refundedCents: 1000 });
});

test('a hold far from home says whose clock it is on, and once paid elsewhere asks for no more', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  const event = await shop.event({ timeZone: 'Asia/Tokyo' });
  const { page, api } = await person('Sam');
  await api.put(`/events/${event.id}/rsvp`);
  await page.goto(`/event/${event.id}`);
  await expect(status(page, 'Spot held until')).toContainText('(your time)');
  await button(page, 'Pay now').click();
  await button(page, 'Pay £10.00').click();
  await expect(cardPage(page).getByLabel('Card number')).toBeVisible();

  await buy(api, 'event', event);
  await expect(page.getByText('You’re already going')).toBeVisible();
  await button(page, 'See the event').click();
  await expect(status(page, 'Going')).toBeVisible();
});

test('a membership is bought, which joins the group, and renewing adds to its time', async ({
  server,
  spot,
  person,
}) => {
  const shop = await shopAt(server, spot);
  await Promise.all([shop.plan(), shop.listing({ capacity: 12 }), shop.slot()]);
  const { page, api } = await person('Sam');
  const paidUntil = async () =>
    Date.parse((await api.get(`/groups/${shop.group.id}`)).myMembership.expiresAt);
  await page.goto(`/group/${shop.group.id}`);
  await button(page, 'Buy membership: Monthly').scrollIntoViewIfNeeded();
  await checkScreen(page, 'group-offers');
  await button(page, 'Buy membership: Monthly').click();
  await pay(page, '£15.00', 'You’re a paid member');
  await expect(page.getByText(/Your membership runs until/)).toBeVisible();
  const firstEnd = await paidUntil();

  await button(page, 'Close').click();
  await button(page, 'Renew: Monthly').click();
  await pay(page, '£15.00', 'You’re a paid member');
  expect((await paidUntil()) - firstEnd).toBe(30 * 86_400_000);

  await page.goto('/receipts');
  await expect(button(page, /^Monthly/)).toHaveCount(2);
  await checkScreen(page, 'receipts');
});

test('a free listing is confirmed without a card, and can be given up', async ({
  server,
  spot,
  person,
}) => {
  const listing = await (await shopAt(server, spot)).listing({ priceCents: 0, capacity: 4 });
  const { page } = await person('Sam');
  await page.goto(`/listing/${listing.id}`);
  await button(page, 'Register').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'You’re registered' })).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByText('3 spots left')).toBeVisible();
  await button(page, 'Cancel: Spring Cup').click();
  await button(page, 'Give up my spot').click();
  await expect(page.getByText('4 spots left')).toBeVisible();
});
