import { readdirSync, readFileSync } from 'node:fs';
import { checkScreen, expect, signIn, test } from './support/index.js';
import { clubWithLongNames, unbroken } from './support/longNames.js';

const ROUTES = new URL('../app/navigation/routes/', import.meta.url);

/** Every route's path. A word after a colon stands for that thing of the club's. */
const PATHS = {
  SignIn: '/sign-in',
  Onboarding: '/welcome',
  Discover: '/discover',
  Following: '/following',
  Activities: '/activities',
  Profile: '/profile',
  Inbox: '/inbox',
  NotificationSettings: '/settings/notifications',
  Blocked: '/settings/blocked',
  Create: '/create',
  CreateGroup: '/new-group',
  Invite: '/invite/:invite',
  Group: '/group/:group',
  EditGroup: '/group/:group/edit',
  Dashboard: '/group/:group/dashboard',
  Members: '/group/:group/members',
  Chat: '/group/:group/chat',
  Board: '/group/:group/board',
  Post: '/group/:group/board/:post',
  EmailMembers: '/group/:group/email',
  Reports: '/group/:group/reports',
  EventDates: '/group/:group/dates',
  CreateEvent: '/group/:group/new-event',
  Event: '/event/:event',
  EditEvent: '/event/:event/edit',
  Roster: '/event/:event/roster',
  EventHistory: '/event/:event/history',
  CreateListing: '/group/:group/new-listing',
  Listing: '/listing/:listing',
  EditListing: '/listing/:listing/edit',
  Registrations: '/listing/:listing/registrations',
  CreateExperience: '/group/:group/new-experience',
  Experience: '/experience/:experience',
  EditExperience: '/experience/:experience/edit',
  Bookings: '/experience/:experience/bookings',
  Plans: '/group/:group/plans',
  Discounts: '/group/:group/discounts',
  Payments: '/group/:group/payments',
  Checkout: '/checkout/membership/:plan',
  Receipt: '/receipt/:payment',
  Receipts: '/receipts',
};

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
  const sources = ['../tabs.js', ...readdirSync(ROUTES)]
    .map((file) => readFileSync(new URL(file, ROUTES), 'utf8'))
    .join();
  const names = [...sources.matchAll(/(?:name: |\(\s*)'([A-Z]\w+)',/g)].map(([, name]) => name);
  expect(Object.keys(PATHS).sort()).toEqual(names.sort());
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
  const pages = { SignIn: visitor, Onboarding: visitor };

  for (const [name, pattern] of Object.entries(PATHS)) {
    await test.step(name, async () => {
      const page = pages[name] ?? owner.page;
      const path = pattern.replace(/:(\w+)/g, (_, thing) => club[thing].code ?? club[thing].id);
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
