import { button, checkScreen, expect, tab, test } from './support/index.js';

test('a roster of over 100 opens with its counts', async ({ server, person, spot }) => {
  const { api, page } = await person('Olga');
  const event = await server.event(api, await server.group(api, spot.at(2)));
  const path = `/events/${event.id}/rsvps`;
  const guests = await Promise.all(
    Array.from({ length: 105 }, (_, n) => api.post(path, { guestName: `Guest ${n + 1}` })),
  );
  await api.patch(`${path}/${guests.at(-1).personId}`, { here: true });
  await page.goto(`/event/${event.id}`);
  await button(page, 'Roster').click();
  await expect(tab(page, 'Going 105')).toBeVisible();
  await expect(page.getByText('1 here · 0 paid')).toBeVisible();
  await checkScreen(page, 'roster-long');
});

test('a double tap moves one person, and a spot is not promised to parties that do not fit', async ({
  server,
  person,
  spot,
}) => {
  const { api, page } = await person('Olga');
  const event = await server.event(api, await server.group(api, spot.at(2)), {
    capacity: 2,
    maxPlusOnes: 1,
  });
  const path = `/events/${event.id}/rsvps`;
  await api.put(`/events/${event.id}/rsvp`);
  await api.post(path, { guestName: 'Ana' });
  for (const guestName of ['Ben', 'Cat', 'Dee']) await api.post(path, { guestName, plusOnes: 1 });
  await page.goto(`/event/${event.id}`);
  await button(page, 'Can’t go').click();
  await expect(page.getByText('need more room than this frees')).toBeVisible();
  await checkScreen(page, 'cancel-no-fit');
  await button(page, 'Keep my spot').click();

  await button(page, 'Roster').click();
  await tab(page, 'Waiting 3').click();
  const front = button(page, 'Move Dee to the front');
  await front.hover();
  // The second tap is aimed in the page, at the very moment when Cat's row takes Dee's place.
  const secondTap = front.evaluate((control) => {
    const { x, y, width, height } = control.getBoundingClientRect();
    control.click();
    return new Promise((resolve) => {
      const aimOnceMoved = () => {
        if (!document.querySelector('[aria-label="Move Ben to the front"]')) {
          return requestAnimationFrame(aimOnceMoved);
        }
        const hit = document.elementFromPoint(x + width / 2, y + height / 2);
        resolve(hit.closest('button')?.ariaLabel ?? 'nothing');
      };
      aimOnceMoved();
    });
  });
  expect(await secondTap).toBe('nothing');
  await tab(page, 'Going 2').click();
  await button(page, /^Ana/).click();
  await button(page, 'Remove from this date').click();
  await expect(page.getByText('need more room than this frees')).toBeVisible();
  const names = (await api.get(path)).items.map(({ displayName }) => displayName);
  expect(names.slice(2)).toEqual(['Dee', 'Ben', 'Cat']);
});
