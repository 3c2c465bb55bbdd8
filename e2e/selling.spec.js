import { buy } from '#testing/market.js';
import { button, checkScreen, expect, field, status, test } from './support/index.js';
import { figure, pay, shopAt } from './support/market.js';

const PROMPT = 'Connect a payout account before you publish anything paid.';

async function next(page, times = 1) {
  for (let step = 0; step < times; step++) await button(page, 'Next').click();
}

test('acceptance check 4: without a payout account, a paid listing prompts for one and is not published', async ({
  server,
  spot,
  person,
}) => {
  const { page, api } = await person('Olga');
  const group = await server.group(api, { ...spot.at(2), currency: 'GBP' });
  await page.goto(`/group/${group.id}/dashboard`);
  await expect(status(page, PROMPT)).toBeVisible();
  await checkScreen(page, 'dashboard-payout');

  await page.goto(`/group/${group.id}/new-listing`);
  await field(page, 'Title').fill('Spring Cup');
  await next(page, 3);
  await expect(status(page, PROMPT)).toHaveCount(0);
  await field(page, 'Price (GBP)').fill('40');
  await expect(status(page, PROMPT)).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('connects a payout account');
  await checkScreen(page, 'new-listing-payout');
  expect(await api.all(`/groups/${group.id}/listings`)).toEqual([]);

  await button(page, 'Connect').click();
  await expect(status(page, PROMPT)).toHaveCount(0);
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Spring Cup' })).toBeVisible();
  await expect(button(page, 'Register · £40.00')).toBeVisible();
});

test('an admin who prices an event is told that the owner must connect a payout account', async ({
  server,
  spot,
  person,
  account,
}) => {
  const [olga, { page, api, id }] = [await account('Olga'), await person('Adam')];
  const group = await server.group(olga.api, spot.at(2));
  await api.put(`/groups/${group.id}/membership`);
  await olga.api.patch(`/groups/${group.id}/members/${id}`, { role: 'admin' });
  const event = await server.event(olga.api, group);
  await page.goto(`/event/${event.id}/edit`);
  await page.getByRole('radio', { name: 'Pay by card' }).click();
  await expect(status(page, 'until the group’s owner connects')).toBeVisible();
  await expect(button(page, 'Connect')).toHaveCount(0);
});

test('a membership listing sells its plan', async ({ server, spot, person }) => {
  const [olga, sam] = [await person('Olga'), await person('Sam')];
  const shop = await shopAt(server, spot, olga);
  await shop.plan();
  const { page } = olga;
  await page.goto(`/group/${shop.group.id}/new-listing`);
  await page.getByRole('radio', { name: 'Membership' }).click();
  await field(page, 'Title').fill('Spring intake');
  await next(page);
  await expect(page.getByText('Choose the plan that this listing sells.')).toBeVisible();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await next(page, 3);
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/\/listing\//);

  await sam.page.goto(page.url());
  await button(sam.page, 'Register · £15.00').click();
  await pay(sam.page, '£15.00', 'You’re registered');
  await expect(sam.page.getByText(/Your membership runs until/)).toBeVisible();
});

test('a listing is posted, edited, closed and cancelled', async ({
  server,
  spot,
  person,
  account,
}) => {
  const olga = await person('Olga');
  const shop = await shopAt(server, spot, olga);
  const { page } = olga;
  await page.goto(`/group/${shop.group.id}/new-listing`);
  await page.getByRole('radio', { name: 'Competition' }).click();
  await field(page, 'Title').fill('Winter ladder');
  await checkScreen(page, 'new-listing-what');
  await next(page);
  await page.getByRole('switch', { name: /Close registration earlier/ }).click();
  await checkScreen(page, 'new-listing-when');
  await next(page);
  await field(page, 'Venue').fill('Riverside Park');
  await next(page);
  await field(page, 'Spots').fill('8');
  await field(page, 'Price (GBP)').fill('12,50');
  await button(page, 'Publish').click();
  await expect(page.getByText('8 spots left')).toBeVisible();
  const [listing] = await olga.api.all(`/groups/${shop.group.id}/listings`);
  expect(listing).toMatchObject({ kind: 'competition', priceCents: 1250, lat: shop.group.lat });
  expect(listing.registrationDeadline < listing.startsAt).toBe(true);
  await buy((await account('Maximiliana Featherstonehaugh')).api, 'listing', listing);

  await button(page, 'Edit listing').click();
  await field(page, 'Title').fill('Winter ladder, mixed');
  await checkScreen(page, 'edit-listing');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Winter ladder, mixed' })).toBeVisible();
  await button(page, 'Registrations').click();
  await expect(page.getByText('Maximiliana Featherstonehaugh')).toBeVisible();
  await checkScreen(page, 'registrations');
  await button(page, 'Back').click();

  await button(page, 'Close registration').click();
  await button(page, 'Close it').click();
  await expect(status(page, 'Registration closed')).toBeVisible();
  await expect(button(page, 'Open registration')).toBeVisible();
  await checkScreen(page, 'listing-closed');
  await button(page, 'Cancel listing').click();
  await button(page, 'Cancel and refund').click();
  await expect(status(page, /^Cancelled$/)).toBeVisible();
  expect(await shop.summary()).toMatchObject({ refundedCents: 1250, netCents: 0 });
});

test('an experience gets slots, one is booked, and its host sees who', async ({
  server,
  spot,
  person,
}) => {
  const [olga, sam] = [await person('Olga'), await person('Sam')];
  const shop = await shopAt(server, spot, olga);
  const { page } = olga;
  await page.goto(`/group/${shop.group.id}/new-experience`);
  await page.getByRole('radio', { name: 'One-to-one' }).click();
  await field(page, 'Title').fill('Goalkeeping, from the ground up');
  await next(page, 2);
  await field(page, 'Price (GBP)').fill('25');
  await expect(page.getByRole('radio', { name: 'Olga' })).toBeChecked();
  await checkScreen(page, 'new-experience-terms');
  await button(page, 'Publish').click();
  for (const count of [1, 2]) {
    await button(page, 'Add a slot').click();
    await button(page, 'Save').click();
    await expect(button(page, /^Edit slot/)).toHaveCount(count);
  }
  await checkScreen(page, 'experience-organizer');

  await sam.page.goto(page.url());
  await sam.page.getByRole('radio').last().click();
  await checkScreen(sam.page, 'experience');
  await button(sam.page, 'Book · £25.00').click();
  await pay(sam.page, '£25.00', 'You’re booked');
  await button(sam.page, 'Close').click();
  await expect(sam.page.getByRole('radio').last()).toContainText('Booked');
  await expect(sam.page.getByRole('radio').first()).toContainText('1 spot left');
  await checkScreen(sam.page, 'experience-booked');

  await button(page, 'Bookings').click();
  await expect(button(page, 'Remove: Sam')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Edit slot/)
    .last()
    .click();
  await checkScreen(page, 'slot-sheet');
  await button(page, 'Cancel slot').click();
  await button(page, 'Cancel and refund').click();
  await expect(button(page, /^Edit slot/)).toHaveCount(1);
  expect(await shop.summary()).toMatchObject({ refundedCents: 2500 });
});

test('one refund request is approved and another declined, each with its note', async ({
  server,
  spot,
  person,
  account,
}) => {
  const [olga, sam, ana] = [await person('Olga'), await person('Sam'), await account('Ana')];
  const shop = await shopAt(server, spot, olga);
  const listing = await shop.listing();
  await buy(sam.api, 'listing', listing);
  const anas = await buy(ana.api, 'listing', listing);
  await ana.api.post(`/payments/${anas.id}/cancel`, {});

  await sam.page.goto('/activities');
  await button(sam.page, 'Request a refund: Spring Cup').click();
  await field(sam.page, /^Note/).fill('I broke my <b>toe</b>.');
  await checkScreen(sam.page, 'refund-request');
  await button(sam.page, 'Send the request').click();
  await expect(sam.page.getByText('The organizers have your request.')).toBeVisible();

  const { page } = olga;
  await page.goto(`/group/${shop.group.id}/dashboard`);
  await button(page, /^2 refund requests are waiting/).click();
  await expect(page.getByText('“I broke my <b>toe</b>.”')).toBeVisible();
  await checkScreen(page, 'payments-requests');
  await button(page, 'Approve: Sam').click();
  await button(page, 'Refund £40.00').click();
  await expect(figure(page, 'Takings £40.00')).toBeVisible();
  await button(page, 'Decline: Ana').click();
  await field(page, /^Your reason/).fill('The pitch is paid for.');
  await button(page, 'Decline the request').click();
  await expect(page.getByText('Refund declined')).toBeVisible();
  await checkScreen(page, 'payments');
  expect(await ana.api.get(`/payments/${anas.id}`)).toMatchObject({
    status: 'succeeded',
    refundAnswer: 'The pitch is paid for.',
  });

  await sam.page.goto(`/listing/${listing.id}`);
  await expect(button(sam.page, /^Receipt.*Refunded/)).toBeVisible();
  await expect(button(sam.page, 'Register · £40.00')).toBeVisible();
});

test('plans and discount codes are added, edited and ended', async ({ server, spot, person }) => {
  const olga = await person('Olga');
  const { group } = await shopAt(server, spot, olga);
  const { page } = olga;
  await page.goto(`/group/${group.id}/plans`);
  await button(page, 'Add a plan').click();
  await field(page, 'Name').fill('Season pass');
  await field(page, 'Price (GBP)').fill('90');
  await checkScreen(page, 'plan-sheet');
  await button(page, 'Save').click();
  await button(page, /£90.00 for 30 days/).click();
  await field(page, 'Days that it lasts').fill('180');
  await button(page, 'Save').click();
  await button(page, /£90.00 for 180 days/).click();
  await button(page, 'Stop selling').click();
  await button(page, 'Stop selling it').click();
  await expect(page.getByText('No plans yet')).toBeVisible();

  await page.goto(`/group/${group.id}/discounts`);
  await button(page, 'Add a code').click();
  await field(page, 'Code').fill('early bird');
  await field(page, 'Percent off').fill('25%');
  await button(page, 'Save').click();
  await expect(page.getByText(/without spaces/)).toBeVisible();
  await field(page, 'Code').fill('earlybird');
  await checkScreen(page, 'discount-sheet');
  await button(page, 'Save').click();
  await button(page, /^EARLYBIRD.*25% off/).click();
  await field(page, 'Most uses').fill('10');
  await page.getByRole('switch', { name: 'Set an end date' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /0 of 10 used · Until/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkScreen(page, 'discounts');
  await button(page, /^EARLYBIRD/).click();
  await button(page, 'End code').click();
  await button(page, 'End it').click();
  await expect(page.getByText('No codes yet')).toBeVisible();
});
