import { DAY_MS } from '#core/time.js';
import {
  button,
  checkScreen,
  expect,
  field,
  onboard,
  signIn,
  status,
  test,
} from './support/index.js';

test('a visitor who taps Join has joined once they are through sign-in and onboarding', async ({
  page,
  account,
  server,
  spot,
}) => {
  const olga = await account('Olga');
  const group = await server.group(olga.api, spot.at(1));
  await page.goto(`/group/${group.id}`);
  await page.getByRole('button', { name: /^Join/ }).click();
  await signIn(page);
  await onboard(page);

  await expect(page).toHaveURL(`/group/${group.id}`);
  await expect(page.getByText('2 members').first()).toBeVisible();
  // The screen shows a join before the server has it.
  await expect.poll(() => olga.api.get(`/groups/${group.id}`)).toMatchObject({ memberCount: 2 });
});

test('a link opened with a token that has run out is reached after signing in', async ({
  person,
  server,
  spot,
}) => {
  const { page, api, email } = await person('Olga');
  const group = await server.group(api, spot.at(1));
  await api.post('/auth/sign-out');
  await page.goto(`/group/${group.id}/members`);
  await signIn(page, email);
  await expect(page).toHaveURL(`/group/${group.id}/members`);
  await expect(page.getByText('Owner').first()).toBeVisible();
});

test('the app opens on Discover, and on Following once a group has been joined', async ({
  person,
  server,
  spot,
}) => {
  const { page, api } = await person('Sam');
  await page.goto('/');
  await expect(page).toHaveURL('/discover');
  await server.group(api, spot.at(1));
  await page.goto('/');
  await expect(page).toHaveURL('/following');
});

test('a form that is sent again after its answer was lost creates one record', async ({
  person,
}) => {
  const { page, api } = await person('Olga');
  await page.goto('/new-group');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Sunday Five');
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Soccer' }).click();
  await button(page, 'Next').click();
  await button(page, 'Next').click();

  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route('/groups', loseAnswer, { times: 1 });
  await button(page, 'Create group').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await button(page, 'Create group').click();
  await expect(page).toHaveURL(/dashboard$/);
  expect(await api.all('/me/groups')).toHaveLength(1);
});

test('a call that gets no answer shows a spinner, and then offers Retry', async ({
  page,
  account,
  server,
  spot,
}) => {
  const group = await server.group((await account('Olga')).api, spot.at(1));
  await page.route(`/groups/${group.id}`, () => {});
  await page.goto(`/group/${group.id}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('The server took too long')).toBeVisible({ timeout: 40_000 });
  await checkScreen(page, 'timed-out');
  await page.unroute(`/groups/${group.id}`);
  await button(page, 'Retry').click();
  await expect(page.getByText(group.name).first()).toBeVisible();
});

test('a saved copy that could not be refreshed says so, until Retry brings the new one', async ({
  person,
  server,
  spot,
}) => {
  const { page, api } = await person('Olga');
  const { id, name } = await server.group(api, spot.at(1));
  await page.routeWebSocket(/\/ws$/, () => {});
  await page.goto(`/group/${id}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage['server-data']))
    .toContain(`"/groups/${id}"`);

  await api.patch(`/groups/${id}`, { name: 'Monday Six' });
  await page.route(`/groups/${id}`, (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(status(page, 'may be out of date')).toBeVisible();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await checkScreen(page, 'outdated');

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Monday Six' })).toBeVisible();
  await expect(status(page, 'may be out of date')).toHaveCount(0);
});

test('in a wide window the app is a centred column', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/discover');
  expect(await page.getByRole('navigation').boundingBox()).toMatchObject({ x: 360, width: 560 });
  await checkScreen(page, 'wide');
});

test('a socket that is cut comes back by itself, and watches what it watched', async ({
  person,
  server,
  spot,
}) => {
  const { page, api } = await person('Olga');
  const group = await server.group(api, spot.at(1));
  const watching = [];
  await page.routeWebSocket(/\/ws$/, (socket) => {
    const upstream = socket.connectToServer();
    socket.onMessage((frame) => {
      if (frame.includes(`chat:${group.id}`)) watching.push(socket);
      upstream.send(frame);
    });
  });
  await page.goto(`/group/${group.id}/chat`);
  await expect.poll(() => watching.length).toBe(1);
  await watching[0].close();
  await expect.poll(() => new Set(watching).size).toBe(2);
});

// Less than the 14 days for which saved data is kept.
const DEVICE_CLOCKS = {
  'is slow': { daysOff: -10, daysOffAtRestart: -10 },
  'was slow, and has been put right': { daysOff: -10, daysOffAtRestart: 0 },
  'was fast, and has been put right': { daysOff: 10, daysOffAtRestart: 0 },
};

for (const [state, { daysOff, daysOffAtRestart }] of Object.entries(DEVICE_CLOCKS)) {
  test(`a form drawn from saved data suggests four weeks ahead when the device’s clock ${state}`, async ({
    person,
    server,
    spot,
  }) => {
    const { page, api } = await person('Olga');
    const { id } = await server.group(api, spot.at(1));
    const inDays = async (days) => Date.parse(await server.now()) + days * DAY_MS;
    await page.clock.setSystemTime(await inDays(daysOff));
    await page.goto(`/group/${id}/new-listing`);
    await expect
      .poll(() => page.evaluate(() => localStorage['server-data']))
      .toContain(`"/groups/${id}"`);

    const isData = (route) => ['xhr', 'fetch'].includes(route.request().resourceType());
    await page.route('**/*', (route) => isData(route) || route.continue());
    // The app is opened again the next day.
    await page.clock.setSystemTime(await inDays(daysOffAtRestart + 1));
    await page.reload();
    await field(page, 'Title').fill('Spring Cup');
    await button(page, 'Next').click();
    const suggested = Date.parse(await field(page, 'Starts: date').inputValue());
    // A date has no time of day, so it can be up to a day and a time zone away.
    expect(Math.abs(suggested - (await inDays(1 + 28)))).toBeLessThan(2 * DAY_MS);
  });
}
