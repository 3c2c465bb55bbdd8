import { button, expect, test } from './support/index.js';
import { clubWithLongNames } from './support/longNames.js';
import { pathIn, ROUTES } from './support/routes.js';

const NEEDED_BY_ALL = ['/ping', '/config', '/me'];
// A refusal, since the app would first wait a second and try a failure again by itself.
const BUSY = { status: 429, json: { code: 'busy', message: 'The server is busy.' } };

/** Holds a screen's own requests after `hold()`, until they are told to `fail()` or `pass()`. */
async function interceptData(page) {
  let answer;
  const held = [];
  const answerWith = (how) => () => {
    answer = how;
    held.splice(0).forEach(how);
  };
  await page.route('**/*', (route) => {
    const request = route.request();
    const { pathname } = new URL(request.url());
    if (request.resourceType() !== 'xhr' || NEEDED_BY_ALL.includes(pathname)) route.continue();
    else answer(route);
  });
  // A saved copy would be shown, and a socket's frames would make a screen load again by itself.
  await page.addInitScript(() => localStorage.removeItem('server-data'));
  await page.routeWebSocket(/./, () => {});
  return {
    hold: answerWith((route) => held.push(route)),
    fail: answerWith((route) => route.fulfill(BUSY)),
    pass: answerWith((route) => route.continue()),
  };
}

function controlNamed(page, start) {
  const name = new RegExp(`^${start}`);
  const [first, ...others] = ['button', 'switch', 'checkbox'].map((role) =>
    page.getByRole(role, { name }),
  );
  return others.reduce((all, other) => all.or(other), first).first();
}

test('every screen shows that it is loading, recovers with Retry, and writes nothing offline', async ({
  person,
  server,
  spot,
}) => {
  test.slow();
  const owner = await person('Olga');
  const club = await clubWithLongNames(server, spot, owner);
  const { page, context } = owner;
  const data = await interceptData(page);
  const spinner = page.getByRole('progressbar', { name: 'Loading' });
  const retry = button(page, 'Retry');
  const wayOut = page.getByRole('button', { name: /^(Back|Close|Discover)$/ });

  async function failAndRecover() {
    await expect(spinner.first()).toBeVisible();
    await expect(wayOut).toBeVisible();

    data.fail();
    await expect(page.getByText(BUSY.json.message).first()).toBeVisible();
    await expect(wayOut).toBeVisible();

    data.pass();
    // A refusal that was still on its way brings Retry back once more.
    await expect(async () => {
      if (await retry.count()) await retry.first().click({ timeout: 2000 });
      await expect(spinner.or(retry)).toHaveCount(0, { timeout: 2000 });
    }).toPass({ timeout: 30_000 });
  }

  for (const [name, route] of Object.entries(ROUTES).filter(([, { visitor }]) => !visitor)) {
    await test.step(name, async () => {
      data.hold();
      await page.goto(pathIn(club, route));
      if (!route.loadsNothing) await failAndRecover();

      const write = route.write && controlNamed(page, route.write);
      await expect(wayOut).toBeVisible();
      if (write) await expect(write).toBeEnabled();
      await context.setOffline(true);
      await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
      if (write) await expect(write).toBeDisabled();
      await context.setOffline(false);
    });
  }
});

test('Discover shows what is nearby while the profile cannot be loaded', async ({
  person,
  server,
  spot,
}) => {
  const { page, api } = await person('Olga');
  const group = await server.group(api, spot.at(2));
  await page.route('**/me', (route) => route.fulfill(BUSY));
  await page.goto('/discover');
  await page.getByRole('button', { name: group.name }).click();
  await expect(page).toHaveURL(`/group/${group.id}`);
});
