import { readFile } from 'node:fs/promises';
import { HOUR } from '#core/time.js';
import { advanceTo } from '#testing/turns.js';
import { button, checkScreen, expect, field, test } from './support/index.js';

const HOW_TO_PAY =
  'Bank transfer to Sample FC, 00-00-00 00000000, with your name. Or cash to Olga.';

/** Weekly dates at £6 with four spots, and members who are driven through the API. */
async function setUpMonth({ server, person, account, spot }) {
  const [olga, ada] = [await person('Olga'), await person('Ada Lovell')];
  const [bo, cy, di] = await Promise.all(
    ['Bo Chen', 'Cyrus Featherstonehaugh', 'Di Okafor'].map((name) => account(name)),
  );
  const group = await server.group(olga.api, { ...spot.at(2), currency: 'GBP' });
  const path = `/groups/${group.id}`;
  for (const { api } of [ada, bo, cy, di]) await api.put(`${path}/membership`);
  const fields = { venueFeeCents: 600, capacity: 4, maxPlusOnes: 1, repeatWeeks: 8 };
  await server.event(olga.api, group, fields);
  const dates = await olga.api.all(`${path}/events`);
  return {
    ...{ olga, ada, bo, cy, di, group, path, dates },
    async rsvp(date, people, body) {
      for (const { api } of people) await api.put(`/events/${date.id}/rsvp`, body);
    },
    tick: (date, ticks, people) =>
      olga.api.patch(`/events/${date.id}/rsvps`, {
        ...ticks,
        personIds: people.map(({ id }) => id),
      }),
  };
}

const row = (page, name) => page.getByRole('button', { name: new RegExp(name) });
const inDialog = (page, name) => button(page.getByRole('dialog').last(), name);

test('a month’s dues, as the organizer and as a player see them', async ({
  server,
  person,
  account,
  spot,
}) => {
  const month = await setUpMonth({ server, person, account, spot });
  const { olga, ada, bo, cy, group, path, dates, rsvp, tick } = month;
  const { page } = olga;

  await page.goto(`/group/${group.id}/dashboard`);
  await row(page, 'Who owes').click();
  await expect(page.getByText('Keep track of cash and transfers')).toBeVisible();
  await checkScreen(page, 'dues-off');
  await button(page, 'Say how to pay us').click();
  await field(page, 'Payment instructions').fill('x'.repeat(501));
  await button(page, 'Save').click();
  await expect(page.getByText('Use at most 500 characters.')).toBeVisible();
  await field(page, 'Payment instructions').fill(HOW_TO_PAY);
  await checkScreen(page, 'dues-instructions');
  await button(page, 'Save').click();
  await expect(page.getByText('No player owes anything')).toBeVisible();

  await ada.page.goto(`/event/${dates[0].id}`);
  await expect(button(ada.page, 'RSVP')).toBeVisible();
  await expect(ada.page.getByText(HOW_TO_PAY)).toHaveCount(0);
  await button(ada.page, 'RSVP').click();
  await ada.page.getByText(HOW_TO_PAY).scrollIntoViewIfNeeded();
  await checkScreen(ada.page, 'dues-event');

  await rsvp(dates[0], [bo, cy]);
  await rsvp(dates[1], [ada], { plusOnes: 1 });
  await rsvp(dates[1], [cy]);
  await rsvp(dates[2], [ada, bo]);
  await rsvp(dates[3], [cy]);
  await tick(dates[2], { paid: true }, [bo]);
  await olga.api.delete(`/events/${dates[2].id}`);
  await advanceTo(server, dates[3].startsAt);
  await olga.api.post(`/events/${dates[3].id}/rsvps`, { guestName: 'Sam from work' });
  await server.advance(3 * HOUR);

  await page.goto(`/group/${group.id}/dashboard`);
  await expect(page.getByText('£48.00 is owed')).toBeVisible();
  await checkScreen(page, 'dues-dashboard');
  await row(page, 'Who owes').click();
  await expect(row(page, 'Ada Lovell')).toContainText('£18.00');
  await checkScreen(page, 'dues-list');
  await row(page, 'Ada Lovell').click();
  await checkScreen(page, 'dues-sheet');
  await page
    .getByRole('button', { name: /^Waive: / })
    .first()
    .click();
  await inDialog(page, 'Waive it').click();
  await expect(button(page, 'Settle £12.00')).toBeVisible();
  await button(page, 'Remind').dblclick();
  await expect(page.getByText('You can remind them once a week.')).toBeVisible();
  await expect(row(page.getByRole('dialog'), 'Reminded')).toBeDisabled();

  // The player has left by now, and the group has shut its doors.
  await ada.api.delete(`${path}/membership`);
  await olga.api.patch(path, { visibility: 'private' });
  await ada.page.goto('/activities');
  await expect(row(ada.page, 'You owe £12.00')).toContainText(HOW_TO_PAY);
  await checkScreen(ada.page, 'dues-activities');
  await ada.page.goto('/inbox');
  await ada.page.getByText(`You owe ${group.name} £12.00`).click();
  await expect(ada.page.getByText('Five-a-side · party of 2')).toBeVisible();
  await checkScreen(ada.page, 'dues-owed');

  await button(page, 'Settle £12.00').click();
  await inDialog(page, 'Mark as paid').dblclick();
  await expect(page.getByText('Ada Lovell is settled')).toBeVisible();
  await expect(row(page, 'Ada Lovell')).toHaveCount(0);
  await ada.page.reload();
  await expect(ada.page.getByText('You owe nothing here')).toBeVisible();

  // A tick on a roster makes the open sheet stale, and a settlement elsewhere shuts it.
  await row(page, 'Cyrus').click();
  await expect(button(page, 'Settle £18.00')).toBeVisible();
  await button(page, 'Settle £18.00').click();
  await tick(dates[0], { paid: true }, [cy]);
  await inDialog(page, 'Mark as paid').click();
  await expect(page.getByText('This balance has changed.')).toBeVisible();
  await expect(button(page, 'Settle £12.00')).toBeVisible();
  await olga.api.post(`${path}/dues/${cy.id}/settle`, { owesCents: 1200 });
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('tab', { name: /^Guests/ }).click();
  await row(page, 'Sam from work').click();
  await expect(button(page, 'Settle £6.00')).toBeVisible();
  await expect(button(page, 'Remind')).toHaveCount(0);
  await button(page, 'Settle £6.00').click();
  await inDialog(page, 'Mark as paid').click();
  await expect(page.getByText('No guest owes anything')).toBeVisible();

  await page.getByRole('tab', { name: /^Did not play/ }).click();
  await expect(page.getByText('· Called off')).toBeVisible();
  await checkScreen(page, 'dues-unplayed');
  await page.getByRole('button', { name: /^Clear: Bo Chen/ }).click();
  await inDialog(page, 'Clear it').click();
  await expect(page.getByText('Nothing to hand back')).toBeVisible();
  expect(await olga.api.all(`${path}/dues`)).toMatchObject([{ userId: bo.id, owesCents: 600 }]);
});

test('the organizer sorts and exports attendance, and a player sees only their own', async ({
  server,
  person,
  account,
  spot,
}) => {
  const month = await setUpMonth({ server, person, account, spot });
  const { olga, ada, bo, cy, di, group, path, dates, rsvp, tick } = month;
  for (const date of dates.slice(0, 3)) {
    await rsvp(date, [olga, ada, bo, cy, di]);
    await tick(date, { here: true }, [olga, ada, bo]);
  }
  await advanceTo(server, dates[2].startsAt, -HOUR);
  await ada.api.delete(`/events/${dates[2].id}/rsvp`);
  await server.advance(4 * HOUR);

  const { page } = olga;
  const names = (on) => on.getByRole('group', { name: /Played \d/ });
  await page.goto(`/group/${group.id}/dashboard`);
  await row(page, 'Attendance').click();
  await expect(names(page)).toHaveCount(5);
  await page.getByRole('radio', { name: 'Sort by No-shows' }).click();
  await expect(names(page).first()).toHaveAccessibleName(
    'Cyrus Featherstonehaugh, Played 0, No-shows 3, Late drops 0, Missed out 0',
  );
  await checkScreen(page, 'attendance');

  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('Last day').fill('2020-01-01');
  await expect(page.getByText('The period cannot end before it begins.')).toBeVisible();
  await checkScreen(page, 'attendance-period');
  await page.getByLabel('Last day').fill(dates[0].endsAt.replace(/T.*/, ''));
  await expect(names(page).first()).toHaveAccessibleName(/No-shows 1/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFName,.*\r\nCyrus Featherstonehaugh,0,1,0,0\r\n/,
  );

  await ada.page.goto(`/group/${group.id}`);
  await row(ada.page, 'My attendance').click();
  await expect(ada.page.getByText('Only you and the organizers see this.')).toBeVisible();
  await expect(ada.page.getByRole('main').last()).toContainText(/no-show\.2.*pitch\.0.*start\.1/);
  await checkScreen(ada.page, 'attendance-mine');
  await ada.page.goto(`/group/${group.id}/dues`);
  await expect(ada.page.getByText(/organizers/)).toBeVisible();
  await olga.api.patch(`${path}/members/${ada.id}`, { status: 'removed' });
  await ada.page.goto(`/group/${group.id}/attendance`);
  await expect(ada.page.getByText('This is for members of the group.')).toBeVisible();
});
