import { DAY, HOUR } from '#core/time.js';
import { mailsOf } from '#testing/answers.js';
import { advanceTo, setUpSeries, statesOf } from '#testing/turns.js';
import { checkScreen, expect, test } from './support/index.js';

test('a player gets through a week by mail alone, never signed in', async ({ server, page }) => {
  const { owner, players, dates, series } = await setUpSeries(server, {
    members: 2,
    capacity: 1,
    weeks: 2,
    timeZone: 'Europe/London',
  });
  const [sam, regular] = players;
  const [first, second] = dates;
  await sam.patch('/me', { displayName: 'Sam' });
  await owner.put(`${series}/regulars/${regular.id}`);

  const sees = (state) => expect(page.getByRole('heading', { name: state })).toBeVisible();
  async function read(subject, picture) {
    const [mail] = await mailsOf(server, sam);
    expect(mail.subject).toBe(`${subject} Five-a-side`);
    await page.goto('about:blank');
    await page.setContent(mail.html);
    if (picture) await checkScreen(page, picture);
  }
  const open = (name) => page.getByRole('link', { name }).click();
  const press = (name) => page.getByRole('button', { name }).click();

  await advanceTo(server, first.rsvpOpensAt, -2 * DAY + 2);
  await read('Want a spot?', 'mail-prompt');
  await open('I’m in');
  await sees('You have not answered');
  await expect(page.locator('script')).toHaveCount(0);
  await checkScreen(page, 'answer-prompt');
  await press('I’m in');
  await sees('You have asked for a spot');
  await checkScreen(page, 'answer-asked');

  await advanceTo(server, first.rsvpOpensAt, 2);
  await read('You’re on the waitlist:', 'mail-result');

  await advanceTo(server, first.startsAt, -6 * HOUR);
  await regular.put(`/events/${first.id}/decline`);
  await server.advance(2);
  await read('You’re in:', 'mail-promotion');
  await open('I’m coming');
  await checkScreen(page, 'answer-promotion');
  await press('I’m coming');
  await sees('You’re going');
  expect((await sam.get(`/events/${first.id}`)).myRsvp.confirmed).toBe(true);

  await advanceTo(server, first.startsAt);
  await press('Can’t go');
  await sees('This link has expired');
  await checkScreen(page, 'answer-expired');

  await advanceTo(server, second.rsvpOpensAt, -DAY);
  await read('Want a spot?');
  await open('Can’t go');
  await press('Can’t go');
  await sees('You can’t go');
  expect(await statesOf(sam, dates)).toEqual(['going', 'no']);
  const { cookies, origins } = await page.context().storageState();
  expect([...cookies, ...origins]).toEqual([]);

  const before = await mailsOf(server, sam);
  await advanceTo(server, second.startsAt);
  expect(await mailsOf(server, sam)).toEqual(before);
});

test('the installed web app leaves an answer link to the server', async ({ server, person }) => {
  const { page } = await person('Sam', {}, { serviceWorkers: 'allow' });
  await page.goto('/discover');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  const response = await page.goto(`${server.url}/answer/cut-short/yes`);
  expect(response.fromServiceWorker()).toBe(false);
  await expect(page.getByRole('heading', { name: 'This link does not work' })).toBeVisible();
});
