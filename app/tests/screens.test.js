import { createPhone, market, phoneOf, server } from './support';

/** A group with one of everything, and the ids that fill the app's paths. */
async function busyGroup() {
  const shop = await market.openShop(server);
  const { owner, group } = shop;
  const at = `/groups/${group.id}`;
  const member = await server.person('Ana');
  await member.put(`${at}/membership`);
  const event = await shop.event({ priceCents: 0, capacity: 1 });
  for (const player of [member, owner]) await player.put(`/events/${event.id}/rsvp`);
  const [listing, slot] = [await shop.listing(), await shop.slot()];
  await Promise.all([shop.plan(), shop.discount(), market.buy(member, 'listing', listing)]);
  const ids = {
    groupId: group.id,
    eventId: event.id,
    listingId: listing.id,
    experienceId: slot.experienceId,
    postId: (await member.post(`${at}/posts`, { body: 'Who has the bibs?' })).id,
    code: (await owner.post(`${at}/invites`)).code,
    paymentId: (await market.buy(owner, 'listing', listing)).id,
    itemType: 'listing',
    itemId: (await shop.listing({ title: 'Autumn Cup' })).id,
  };
  return { owner, ids };
}

function everyScreen(ids) {
  const { tabs } = require('../navigation/tabs');
  const { routes } = require('../navigation/routes');
  return [...tabs, ...routes, { name: 'NotFound', path: 'no/such/page' }].map((route) => ({
    ...route,
    isTab: tabs.includes(route),
    url: `${server.url}/${route.path.replace(/:(\w+)/g, (_, name) => ids[name])}`,
  }));
}

async function visit(phone, { name, url, isTab }) {
  phone.openLink(url);
  await phone.until(() => {
    expect(phone.route().name).toBe(name);
    expect(phone.isLoading()).toBe(false);
    expect(phone.views('ActivityIndicator').length).toBe(0);
  });
  expect([name, phone.text().includes('Retry'), phone.device.faults]).toEqual([name, false, []]);
  if (isTab) return;
  phone.goBack();
  await phone.until(() => expect(phone.route().name).not.toBe(name));
}

// The journeys pass through these.
const isEntry = ({ name }) => ['SignIn', 'SignInLink', 'Onboarding', 'Interests'].includes(name);

test('an organizer opens every screen by its link', async () => {
  const { owner, ids } = await busyGroup();
  const phone = await phoneOf(owner, '/profile');
  for (const screen of everyScreen(ids)) if (!isEntry(screen)) await visit(phone, screen);
});

test('a visitor opens every public screen by its link', async () => {
  const { ids } = await busyGroup();
  const phone = createPhone();
  phone.launch();
  await phone.see('Find your next game');
  for (const screen of everyScreen(ids)) {
    if (!isEntry(screen) && !screen.signedIn) await visit(phone, screen);
  }
});

test('Discover’s filter sheet and map draw, and Back closes the sheet', async () => {
  const home = { homeLat: 59.91, homeLng: 10.75, homeLabel: 'Oslo' };
  const sam = await server.person('Sam', home);
  await server.group(await server.person('Olga'), { name: 'Fjord Five', lat: 59.9, lng: 10.7 });
  const phone = await phoneOf(sam, '/discover');

  await phone.tap(/^Filters/);
  await phone.see('Show results');
  phone.views('Modal')[0].props.onRequestClose();
  await phone.until(() => expect(phone.views('Modal').length).toBe(0));

  await phone.tap('Show map');
  await phone.see(/Tap (a|its) pin/);
  // Google's map crashes a build that has no key for it.
  const systemMaps = phone.device.platform === 'ios' ? 1 : 0;
  await phone.until(() => expect(phone.views('RNMapsMapView').length).toBe(systemMaps));
});

test('a form with typed text asks before it is left', async () => {
  const phone = await phoneOf(await server.person('Sam'), '/new-group');
  await phone.type('Group name', 'Half a thought');
  if (phone.device.platform === 'android') phone.pressBack();
  else await phone.tap('Close');

  await phone.tap('Keep editing');
  expect(phone.route().name).toBe('CreateGroup');
});

test('a question about a sheet’s typed text closes the sheet too, and is no second modal on iOS', async () => {
  const sam = await server.person('Sam');
  const phone = await phoneOf(sam, '/profile');
  await phone.tap('Sam, edit name');
  await phone.type('Your name', 'Samantha');
  await phone.tap('Close');
  await phone.see('Discard your changes?');
  expect(phone.views('Modal').length).toBe(phone.device.platform === 'ios' ? 1 : 2);

  await phone.tap('Discard');
  await phone.until(() => expect(phone.views('Modal').length).toBe(0));
  expect((await sam.get('/me')).displayName).toBe('Sam');
});
