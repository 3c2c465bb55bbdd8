import { button, checkScreen, expect, field, tab, test } from './support/index.js';
import { advancePast, clubOfOlga, summary } from './support/organizing.js';

const NAMES = ['Ana', 'Ben', 'Cat', 'Dee', 'Eve', 'Fay'];

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });

test('an organizer sets up a game that takes turns, and its weeks fill themselves', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { olga, group, members } = await clubOfOlga({ server, spot, person, account }, NAMES);
  const { page, api } = olga;
  await page.goto(`/group/${group.id}/new-event`);
  await field(page, 'Title').fill('Thursday five-a-side');
  await button(page, 'Next').click();
  await page.getByRole('switch', { name: /Repeat weekly/ }).click();
  await button(page, 'Next').click();
  await field(page, 'Venue').fill('Riverside Park');
  await button(page, 'Next').click();
  await button(page, 'More settings').click();
  await page.getByRole('radio', { name: /^Take turns/ }).click();
  await page.getByRole('radio', { name: 'Members', exact: true }).click();
  await field(page, 'Players needed (optional)').fill('5');
  await button(page, 'Post event').click();
  await expect(page.getByText('Not saved. Taking turns needs a limit on spots.')).toBeInViewport();
  await field(page, 'Spots').fill('3');
  await button(page, 'Post event').click();
  await expect(page.getByText('Not saved. The minimum cannot be more than the 3')).toBeInViewport();
  await checkScreen(page, 'new-event-minimum');
  await field(page, 'Players needed (optional)').fill('3');
  await page.getByRole('radio', { name: /^Take turns/ }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'new-event-turns');
  await button(page, 'Post event').click();

  await button(page, 'Regulars').click();
  for (const name of ['Ana', 'Ben', 'Cat']) await tick(page, name).click();
  await expect(page.getByText('3 regulars · no spots for the others')).toBeVisible();
  await tick(page, 'Cat').click();
  await expect(page.getByText('2 regulars · 1 spot for the others')).toBeVisible();
  await checkScreen(page, 'regulars');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Regulars saved')).toBeVisible();

  const [first, second] = await api.all(`/groups/${group.id}/events`);
  expect(first).toMatchObject({ admission: 'turns', audience: 'members', minimum: 3 });
  for (const name of ['Cat', 'Dee'])
    await members[name].api.put(`/series/${first.seriesId}/every-week`);
  await button(page, 'Roster').click();
  await expect(tab(page, 'Asked 4')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('heading', { name: /^Asked for a spot · given out/ })).toBeVisible();
  await checkScreen(page, 'roster-asked');
  await tab(page, 'No answer 3').click();
  await checkScreen(page, 'roster-unanswered');
  await button(page, 'Ask them to answer').click();
  await expect(page.getByText('2 people were asked to answer')).toBeVisible();
  await expect(button(page, 'Ask them to answer')).toHaveCount(0);

  // Two weeks pass without a tap of hers, and whoever missed out on the first plays the second.
  const going = async ({ id }) =>
    (await api.all(`/events/${id}/rsvps?list=going`)).map(({ displayName }) => displayName);
  await advancePast(server, second.rsvpOpensAt);
  const played = [...(await going(first)), ...(await going(second))];
  expect(played.sort()).toEqual(['Ana', 'Ana', 'Ben', 'Ben', 'Cat', 'Dee']);
  await page.goto(`/group/${group.id}/dashboard`);
  await expect(page.getByText(summary('3/3 · 1 waiting'))).toBeVisible();
  await checkScreen(page, 'dashboard-week');
});

test('a short game and a series that is ending lead to what can be done about them', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { olga, group, members, post } = await clubOfOlga({ server, spot, person, account }, NAMES);
  const { page, api } = olga;
  const game = await post({ capacity: 6, minimum: 4, repeatWeeks: 2 });
  await members.Ana.api.put(`${game.path}/rsvp`);
  await page.goto(`/group/${group.id}/dashboard`);
  await checkScreen(page, 'dashboard-decisions');

  await button(page, /^Tonight: 3 more needed/).click();
  await expect(button(page, 'Call off')).toBeVisible();
  await checkScreen(page, 'event-short');
  await button(page, 'Prompt').click();
  await expect(page.getByText('5 people were asked to answer')).toBeVisible();
  await button(page, 'Roster').click();
  await button(page, 'Add people').click();
  await expect(tick(page, 'Ana')).toHaveCount(0);
  for (const name of ['Ben', 'Cat', 'Dee']) await tick(page, name).click();
  await button(page, 'Add 3 people').dblclick();
  await expect(tab(page, 'Going 4')).toBeVisible();

  await page.goto(`/group/${group.id}/dashboard`);
  await button(page, /^Five-a-side ends soon/).click();
  await checkScreen(page, 'add-weeks');
  await button(page, 'Add 12 weeks').dblclick();
  await expect(page.getByText('12 dates added')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByText('Needs a decision')).toHaveCount(0);
  expect(await api.all(`/groups/${group.id}/events`)).toHaveLength(14);
});

test('“This and later” names the date that differs, and a past event is copied into the form', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { olga, group, post } = await clubOfOlga({ server, spot, person, account }, []);
  const { page, api } = olga;
  const game = await post({ capacity: 10, minimum: 6, venueFeeCents: 450, repeatWeeks: 3 });
  const [, , final] = await api.all(`/groups/${group.id}/events`);
  await api.patch(`/events/${final.id}`, { title: 'Cup final' });
  await page.goto(game.link);
  await button(page, 'Edit event').click();
  await field(page, 'Title').fill('Six-a-side');
  await page.getByRole('radio', { name: 'This and later' }).click();
  await expect(page.getByText(/Cup final keeps its own title\.$/)).toBeVisible();
  await checkScreen(page, 'edit-differing');
  await button(page, 'Save').click();
  await expect(page.getByText('Event saved')).toBeVisible();

  await advancePast(server, game.endsAt);
  await page.reload();
  await expect(button(page, 'Call off')).toHaveCount(0);
  await button(page, 'Copy event').click();
  await field(page, 'Title').fill('Friendly');
  for (let step = 1; step < 4; step++) await button(page, 'Next').click();
  await button(page, 'Post event').click();
  await expect(page.getByRole('heading', { name: 'Friendly' })).toBeVisible();
  const dates = await api.all(`/groups/${group.id}/events`);
  expect(dates.map(({ title }) => title).sort()).toEqual(['Cup final', 'Friendly', 'Six-a-side']);
  const { id } = dates.find(({ title }) => title === 'Friendly');
  expect(await api.get(`/events/${id}`)).toMatchObject({
    ...{ capacity: 10, minimum: 6, venueFeeCents: 450, seriesId: null },
    startsAt: dates[0].startsAt,
  });
});
