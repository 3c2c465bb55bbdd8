import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calendarOf, groupCalendarUrl, readCalendar } from '#testing/calendars.js';
import { buy, openShop } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const LINK = 'https://maps.app.goo.gl/Sample1';
const PIN = { lat: 51.55, lng: -0.03 };

/** Sam, on an event, a lesson and a tournament that are all at one address. */
async function setUpVenues() {
  const [shop, sam] = [await openShop(server), await server.person('Sam')];
  const [event, slot, listing] = [await shop.event(), await shop.slot(), await shop.listing()];
  await buy(sam, 'event', event);
  await buy(sam, 'experience', slot);
  await buy(sam, 'listing', listing);
  const paths = [
    `/events/${event.id}`,
    `/experiences/${slot.experienceId}`,
    `/listings/${listing.id}`,
  ];
  const change = (fields) => Promise.all(paths.map((path) => shop.owner.patch(path, fields)));
  await change({ venueLabel: '12 Mill Lane', lat: shop.group.lat, lng: shop.group.lng });

  async function assertAll(expected) {
    const [items, entries] = [
      await Promise.all(paths.map((path) => sam.get(path))),
      await calendarOf(sam),
    ];
    assert.deepEqual(await readCalendar(groupCalendarUrl(server, shop.group)), [entries[0]]);
    const found = items.map(({ venueTown }, n) => [venueTown, entries[n].location, entries[n].geo]);
    assert.deepEqual(found, [expected, expected, expected]);
  }
  return { ...shop, sam, paths, change, assertAll };
}

test('a pin that nobody placed gives way to the address and town, also after the group moves', async () => {
  const { owner, group, change, assertAll } = await setUpVenues();
  const inLondon = ['London', '12 Mill Lane, London', null];
  await assertAll(inLondon);
  await owner.patch(`/groups/${group.id}`, { city: 'Leeds', lat: 53.8, lng: -1.55 });
  await assertAll(inLondon);
  await change(PIN);
  await assertAll([null, '12 Mill Lane', [PIN.lat, PIN.lng]]);
  await change({ lat: null, lng: null });
  await assertAll(['Leeds', '12 Mill Lane, Leeds', null]);
});

test('a venue’s link is kept, told of and put in calendars, and must be a web address', async () => {
  const { owner, group, sam, paths, change } = await setUpVenues();
  await change({ venueLink: ` ${LINK} ` });
  await change({ title: 'Renamed' });
  for (const path of paths) {
    assert.equal((await sam.get(path)).venueLink, LINK);
    for (const venueLink of ['javascript:alert(1)', 'https://a.example@b.example/', `${LINK}\nx`]) {
      const { status, body } = await owner.try.patch(path, { venueLink });
      assert.deepEqual([status, Object.keys(body.fields)], [400, ['venueLink']]);
    }
  }
  const entries = await calendarOf(sam);
  assert.equal(entries.filter(({ description }) => description.includes(LINK)).length, 3);
  assert.equal((await owner.get(`/groups/${group.id}/venues`)).items[0].link, LINK);
  const told = (await sam.all('/me/notifications')).filter(({ body }) => /new position/.test(body));
  assert.equal(told.length, 3);
});
