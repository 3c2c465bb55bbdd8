import { distanceKm } from '#core/geo.js';
import { checkScreen, expect, test } from './support/index.js';

const MADRID = { latitude: 40.4165, longitude: -3.7026 };
const PIXEL = '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>';

test('the map shows pins among towns and distances, and a pin leads to its group', async ({
  person,
  server,
}) => {
  const { page, api } = await person('Sam', {}, { geolocation: MADRID });
  const north = await server.group(api, { name: 'North Club', lat: 40.5, lng: -3.69 });
  for (const name of ['Twin Club', 'Other Twin Club']) {
    await server.group(api, { name, lat: 40.38, lng: -3.75 });
  }
  await page.goto('/discover');
  await page.getByRole('button', { name: 'Show map' }).click();
  const map = page.getByRole('group', { name: 'Map' });
  const pin = map.getByRole('button', { name: 'North Club' });
  const twins = map.getByRole('button', { name: 'Twin Club and 1 more' });

  await expect(map.getByText('5 km', { exact: true })).toBeVisible();
  await expect(map.getByText('Madrid')).toBeVisible();
  const gap = async () => (await twins.boundingBox()).y - (await pin.boundingBox()).y;
  const fitted = await gap();
  expect(fitted).toBeGreaterThan(0);
  await map.getByRole('button', { name: 'Zoom out' }).click();
  await expect.poll(gap).toBeCloseTo(fitted / 2, 0);

  const before = await pin.boundingBox();
  await page.mouse.move(30, before.y);
  await page.mouse.down();
  await page.mouse.move(110, before.y, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(before.x + 40);
  await map.getByRole('button', { name: 'Show everything' }).click();
  await expect.poll(gap).toBeCloseTo(fitted, 0);

  await twins.click();
  await expect(page.getByText('2 at this pin')).toBeVisible();
  await checkScreen(page, 'map');
  await pin.click();
  await page.getByRole('button', { name: /North Club.*1 member/ }).click();
  await expect(page).toHaveURL(`/group/${north.id}`);

  await page.goBack();
  await page.getByRole('button', { name: 'Show list' }).click();
  await expect(page.getByRole('heading', { name: 'Nearest groups' })).toBeVisible();
});

test('with a tile server, the map shows its tiles and its credit', async ({ person, server }) => {
  const { page, api } = await person('Sam', {}, { geolocation: { latitude: 60, longitude: 90 } });
  await server.group(api, { lat: 60, lng: 90 });
  const config = await api.get('/config');
  const tiles = { tileUrl: `${server.url}/tiles/{z}/{x}/{y}.svg`, tileCredit: '© Test tiles' };
  await page.route('**/config', (route) => route.fulfill({ json: { ...config, ...tiles } }));
  const [asked, referrers] = [[], new Set()];
  await page.route('**/tiles/**', (route) => {
    referrers.add(route.request().headers().referer);
    asked.push(/tiles\/(.*)\.svg/.exec(route.request().url())[1]);
    return route.fulfill({ contentType: 'image/svg+xml', body: PIXEL });
  });
  await page.goto('/discover');
  await page.getByRole('button', { name: 'Show map' }).click();

  await expect(page.getByText('© Test tiles')).toBeVisible();
  // The tile of 60° N, 90° E at zoom 15.
  await expect.poll(() => asked).toContain('15/24576/9515');
  // OpenStreetMap refuses a request that names no site, and a path may hold an invite's code.
  expect([...referrers]).toEqual([`${server.url}/`]);
});

test('a tap and a drag move a venue’s pin, and the map stays still', async ({ person, server }) => {
  const { page, api } = await person('Olga');
  const group = await server.group(api);
  const event = await server.event(api, group);
  await page.goto(`/event/${event.id}/edit`);
  const pin = page.getByRole('img', { name: event.venueLabel });
  await pin.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  async function pinPoint() {
    const { x, y, width, height } = await pin.boundingBox();
    return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
  }
  const { x, y } = await pinPoint();

  await page.touchscreen.tap(x - 80, y);
  await expect.poll(pinPoint).toEqual({ x: x - 80, y });
  await page.mouse.move(x - 80, y);
  await page.mouse.down();
  await page.mouse.move(x - 80, y - 50, { steps: 6 });
  await page.mouse.up();
  await expect.poll(pinPoint).toEqual({ x: x - 80, y: y - 50 });
  await checkScreen(page, 'map-venue');

  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page).toHaveURL(`/event/${event.id}`);
  const moved = await api.get(`/events/${event.id}`);
  const [north, west] = [{ lng: event.lng }, { lat: event.lat }].map((same) =>
    distanceKm(event, { ...moved, ...same }),
  );
  expect([moved.lat > event.lat, moved.lng < event.lng]).toEqual([true, true]);
  expect(north / west).toBeCloseTo(50 / 80, 1);
});
