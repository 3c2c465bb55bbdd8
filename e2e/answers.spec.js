import { clubWithSam, expectAtAGlance, rowOf } from './support/game.js';
import { button, checkScreen, expect, signIn, status, test } from './support/index.js';

// As much room as a usual phone has with the largest text.
const AS_WITH_LARGE_TEXT = { width: 240, height: 640 };

test('a row says how a game stands, and takes an answer in one tap', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { group, post, member, sam } = await clubWithSam({ server, spot, person, account });
  const { page, api } = sam;
  const game = await post(30, { capacity: 14, minimum: 3 });
  const run = await post(30.5, { title: 'Hill repeats' });
  const later = await post(80, { title: 'Cup final', rsvpOpensAt: await server.inHours(20) });
  await (await member('Ana')).api.put(`${game.path}/rsvp`);
  const answerTo = async ({ path }) => (await api.get(path)).myAnswer;
  await page.goto(`/group/${group.id}`);
  await expect(rowOf(page, 'Five-a-side')).toContainText('1/14');
  await expect(rowOf(page, 'Five-a-side')).toContainText('2 more needed');
  expect((await rowOf(page, 'Five-a-side').boundingBox()).height).toBeLessThanOrEqual(120);

  const yes = button(page, 'RSVP: Five-a-side');
  await yes.scrollIntoViewIfNeeded();
  const place = await yes.boundingBox();
  await yes.dblclick();
  await expect(rowOf(page, 'Five-a-side')).toContainText(/Going.*2\/14.*1 more needed/);
  const noPlace = await button(page, 'Can’t go: Five-a-side').boundingBox();
  expect(noPlace.y, 'a second tap on RSVP').toBeGreaterThanOrEqual(place.y + place.height);

  await button(page, 'Can’t go: Cup final').click();
  await expect(rowOf(page, 'Cup final')).toContainText('You can’t go');
  expect([await answerTo(game), await answerTo(later)]).toEqual(['yes', 'no']);
  await checkScreen(page, 'rows');
  const usual = page.viewportSize();
  await page.setViewportSize(AS_WITH_LARGE_TEXT);
  await rowOf(page, 'Hill repeats').scrollIntoViewIfNeeded();
  await checkScreen(page, 'rows-large-text');
  await page.setViewportSize(usual);

  await page.getByRole('link', { name: 'Clashes with Five-a-side' }).click();
  await expect(page).toHaveURL(new RegExp(game.link));
  await button(page, 'Can’t go').click();
  await expect(status(page, 'You can’t go')).toBeVisible();
  await button(page, 'RSVP').click();
  await expect(status(page, /^Going$/)).toBeVisible();
  expect(await answerTo(run)).toBeNull();
});

test('a row that is out of date gives up nothing unasked, and a refusal says why', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { owner, group, post, member, sam } = await clubWithSam({ server, spot, person, account });
  const { page, api } = sam;
  const game = await post(30, { capacity: 1 });
  const social = await post(60, { title: 'Social' });
  await page.goto(`/group/${group.id}`);
  await expect(button(page, 'RSVP: Social')).toBeEnabled();
  await page.route('**/groups/*/events*', () => {});

  await api.put(`${game.path}/rsvp`);
  await (await member('Ana')).api.put(`${game.path}/rsvp`);
  await button(page, 'Can’t go: Five-a-side').click();
  await expect(page.getByText('Someone is waiting, so your spot goes to them')).toBeVisible();
  await button(page, 'Keep my spot').click();
  expect((await api.get(game.path)).myRsvp.status).toBe('going');

  await owner.patch(social.path, { audience: 'paid_members' });
  await button(page, 'RSVP: Social').click();
  await expect(page.getByText('This date is for paid members of the group.')).toBeVisible();
  expect((await api.get(social.path)).myAnswer).toBeNull();
});

test('a late spot asks whether I am coming, under the change and the message that I need', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { owner, post, member, sam } = await clubWithSam({ server, spot, person, account });
  const { page, api } = sam;
  const game = await post(5, { capacity: 1 });
  const [ana, ben] = [await member('Ana'), await member('Ben')];
  for (const player of [ana, sam, ben]) await player.api.put(`${game.path}/rsvp`);
  await owner.post(`${game.path}/messages`, { body: 'Bring a dark shirt.', to: 'all' });
  await owner.post(`${game.path}/messages`, { body: 'The gate code is 4417.', to: 'going' });
  await page.goto(game.link);
  await expect(page.getByText('Bring a dark shirt.', { exact: true })).toBeVisible();
  const gateCode = page.getByText('The gate code is 4417.', { exact: true });
  await expect(gateCode).toHaveCount(0);

  await owner.patch(game.path, { venueLabel: 'Mill Lane, pitch 2' });
  await ana.api.put(`${game.path}/decline`);
  await expectAtAGlance(page, [
    page.getByText('Today', { exact: true }),
    button(page, 'Directions: Mill Lane, pitch 2. Changed from Sample Park'),
    gateCode,
    status(page, 'A spot opened up'),
    button(page, 'I’m coming'),
    button(page, 'Pass it on'),
  ]);
  await checkScreen(page, 'event-late-spot');
  await button(page, '1 earlier message').click();
  await expect(page.getByText('Bring a dark shirt.', { exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await expect(button(page, 'I’m coming')).toBeDisabled();
  await expect(button(page, 'Pass it on')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Pass it on').click();
  await button(page, 'Keep my spot').click();
  await button(page, 'I’m coming').click();
  await expect(status(page, /^Going$/)).toBeVisible();
  expect((await api.get(game.path)).myRsvp.confirmed).toBe(true);
});

test('a game that is called off, put back on and started says so as it happens', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { owner, post, sam } = await clubWithSam({ server, spot, person, account });
  const { page, api } = sam;
  const game = await post(2, { capacity: 14 });
  await api.put(`${game.path}/rsvp`);
  await page.goto(game.link);
  await expect(status(page, /^Going$/)).toBeVisible();

  await owner.delete(game.path, { note: 'Waterlogged' });
  const note = page.getByText('From the organizer: Waterlogged', { exact: true });
  await expectAtAGlance(page, [status(page, /^Called off$/), note]);
  await expect(page.getByRole('heading', { name: 'Five-a-side' })).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(button(page, 'Can’t go')).toHaveCount(0);
  await checkScreen(page, 'event-called-off');

  await owner.post(`${game.path}/restore`);
  await expect(status(page, /^Going$/)).toBeVisible();
  await expect(note).toHaveCount(0);

  await server.advance(121);
  await page.reload();
  await expect(page.getByText('Under way')).toBeVisible();
  await expect(button(page, 'Can’t go')).toHaveCount(0);
});

test('someone outside the audience is told why, and offered the way in', async ({
  server,
  spot,
  account,
  page,
}) => {
  const { owner, group, post } = await clubWithSam({ server, spot, account, person: account });
  const game = await post(30, { audience: 'members' });
  const clinic = await post(60, { title: 'Clinic', audience: 'paid_members' });
  await owner.post(`/groups/${group.id}/plans`, {
    name: 'Season',
    priceCents: 3000,
    periodDays: 30,
  });
  const { email } = await account('Kim');
  await page.goto(game.link);
  await expect(status(page, 'This date is for members of the group.')).toBeVisible();
  await checkScreen(page, 'event-members-only');
  await button(page, 'Join group').click();
  await signIn(page, email);
  await button(page, 'RSVP').click();
  await expect(status(page, /^Going$/)).toBeVisible();

  await page.goto(clinic.link);
  await expect(status(page, 'This date is for paid members of the group.')).toBeVisible();
  await button(page, 'Become a paid member').click();
  await expect(button(page, 'Pay £30.00')).toBeVisible();
});

test('a second tap on a visitor’s RSVP does not land on Can’t go', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { post } = await clubWithSam({ server, spot, account, person: account });
  const { page } = await person('Kim');
  await page.goto((await post(30)).link);
  await button(page, 'RSVP').hover();
  // Aimed in the page, at the very moment when Can't go takes that end of the bar.
  const secondTap = await button(page, 'RSVP').evaluate((control) => {
    const { right, y, height } = control.getBoundingClientRect();
    const bar = control.parentElement.parentElement;
    control.click();
    return new Promise((resolve) => {
      new MutationObserver(() => {
        if (!bar.textContent.includes('Can’t go')) return;
        resolve(bar.contains(document.elementFromPoint(right - 40, y + height / 2)));
      }).observe(bar, { childList: true, subtree: true });
    });
  });
  expect(secondTap, 'reaches the bar').toBe(false);
  await expect(status(page, /^Going$/)).toBeVisible();
  await button(page, 'Can’t go').click();
  await expect(status(page, 'You can’t go')).toBeVisible();
});
