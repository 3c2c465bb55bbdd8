import { readdirSync, readFileSync } from 'node:fs';
import { button, checkScreen, expect, signIn, status, test } from './support/index.js';
import { BUSY, interceptData } from './support/interceptData.js';
import { clubWithLongNames, unbroken } from './support/longNames.js';
import { pathIn, ROUTES } from './support/routes.js';

const FOLDER = new URL('../app/navigation/routes/', import.meta.url);

/** Runs in the page: the text that runs off the side, other than in a row that scrolls that way. */
function findCutOffText() {
  const scrollsSideways = (box) =>
    box.id !== 'root' &&
    (getComputedStyle(box).overflowX === 'auto' || scrollsSideways(box.parentElement));
  return [...document.querySelectorAll('main [dir=auto]')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }) && !scrollsSideways(text))
    .filter((text) => text.getBoundingClientRect().right > window.innerWidth + 1)
    .map((text) => text.textContent);
}

function controlNamed(page, start) {
  const name = new RegExp(`^${start}`);
  const [first, ...others] = ['button', 'switch', 'checkbox'].map((role) =>
    page.getByRole(role, { name }),
  );
  return others.reduce((all, other) => all.or(other), first).first();
}

async function checkRecovery(page, data) {
  const spinner = page.getByRole('progressbar', { name: 'Loading' });
  const retry = button(page, 'Retry');
  const exitButton = page.getByRole('button', { name: /^(Back|Close|Discover)$/ });
  await expect(spinner.first()).toBeVisible();
  await expect(exitButton).toBeVisible();

  data.fail();
  await expect(page.getByText(BUSY.json.message).first()).toBeVisible();
  await expect(exitButton).toBeVisible();

  data.pass();
  // A refusal that was still on its way brings Retry back once more.
  await expect(async () => {
    if (await retry.count()) await retry.first().click({ timeout: 2000 });
    await expect(spinner.or(retry)).toHaveCount(0, { timeout: 2000 });
  }).toPass({ timeout: 30_000 });
}

async function checkWidths(page, name) {
  await expect(page.getByRole('main')).toBeVisible();
  for (const width of [320, 1280]) {
    await page.setViewportSize({ width, height: 720 });
    await checkScreen(page, `screen-${name}`);
    await expect.poll(() => page.evaluate(findCutOffText), name).toEqual([]);
  }
}

async function checkOffline(page, write) {
  const control = write && controlNamed(page, write);
  if (control) await expect(control).toBeEnabled();
  await page.context().setOffline(true);
  await expect(status(page, 'Offline')).toBeVisible();
  if (control) await expect(control).toBeDisabled();
  await page.context().setOffline(false);
}

test('every route has a row in the table of screens', () => {
  const sources = ['../tabs.js', ...readdirSync(FOLDER)]
    .map((file) => readFileSync(new URL(file, FOLDER), 'utf8'))
    .join();
  const names = [...sources.matchAll(/(?:name: |\(\s*)'([A-Z]\w+)',/g)].map(([, name]) => name);
  expect(Object.keys(ROUTES).sort()).toEqual(names.sort());
});

const SIGNED_IN = Object.entries(ROUTES).filter(([, { visitor }]) => !visitor);
const SCREENS_A_TEST = 12;

// In parts, so that several workers share them.
for (let first = 0; first < SIGNED_IN.length; first += SCREENS_A_TEST) {
  const screens = SIGNED_IN.slice(first, first + SCREENS_A_TEST);
  test(`each screen from ${screens[0][0]} to ${screens.at(-1)[0]} loads, recovers with Retry, holds the longest names and writes nothing offline`, async ({
    person,
    server,
    spot,
  }) => {
    test.setTimeout(300_000);
    const owner = await person(unbroken(60), { homeLabel: unbroken(120) });
    const club = await clubWithLongNames(server, spot, owner);
    const { page } = owner;
    const data = await interceptData(page);

    for (const [name, route] of screens) {
      await test.step(name, async () => {
        data.hold();
        await page.goto(pathIn(club, route));
        if (!route.loadsNothing) await checkRecovery(page, data);
        await checkWidths(page, name);
        await expect(page).toHaveURL(pathIn(club, route));
        await checkOffline(page, route.write);
      });
    }
  });
}

test('Sign in and Onboarding fit a small phone and a wide window', async ({ page }) => {
  await page.goto(ROUTES.SignIn.path);
  await checkWidths(page, 'SignIn');
  await signIn(page);
  await expect(page).toHaveURL(ROUTES.Onboarding.path);
  await checkWidths(page, 'Onboarding');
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
