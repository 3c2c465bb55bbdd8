import { readdirSync, readFileSync } from 'node:fs';
import { checkScreen, expect, signIn, test } from './support/index.js';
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

test('every route has a row in the table of screens', () => {
  const sources = ['../tabs.js', ...readdirSync(FOLDER)]
    .map((file) => readFileSync(new URL(file, FOLDER), 'utf8'))
    .join();
  const names = [...sources.matchAll(/(?:name: |\(\s*)'([A-Z]\w+)',/g)].map(([, name]) => name);
  expect(Object.keys(ROUTES).sort()).toEqual(names.sort());
});

test('every screen holds the longest names, on a small phone and in a wide window', async ({
  page: visitor,
  person,
  server,
  spot,
}) => {
  test.slow();
  const owner = await person(unbroken(60), { homeLabel: unbroken(120) });
  const club = await clubWithLongNames(server, spot, owner);

  for (const [name, route] of Object.entries(ROUTES)) {
    await test.step(name, async () => {
      const page = route.visitor ? visitor : owner.page;
      const path = pathIn(club, route);
      if (name === 'Onboarding') await signIn(page);
      else await page.goto(path);
      await expect(page).toHaveURL(path);
      await expect(page.getByRole('main')).toBeVisible();
      for (const width of [320, 1280]) {
        await page.setViewportSize({ width, height: 720 });
        await checkScreen(page, `screen-${name}`);
        await expect.poll(() => page.evaluate(findCutOffText), name).toEqual([]);
      }
      await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
    });
  }
});
