import {
  button,
  checkScreen,
  chooseInterest,
  expect,
  onboard,
  signIn,
  test,
} from './support/index.js';

test('a new person signs in, finds a group, joins it and RSVPs from Following', async ({
  page,
  server,
  account,
  spot,
}) => {
  const olga = await account('Olga');
  const group = await server.group(olga.api, { name: 'Riverside Kickabout', ...spot.at(3) });
  const event = await server.event(olga.api, group, { capacity: 14 });

  await page.goto('/sign-in');
  await signIn(page);
  await onboard(page, { name: 'Sam' });
  await chooseInterest(page);
  await page
    .getByRole('button', { name: /Riverside Kickabout/ })
    .last()
    .click();
  await button(page, 'Join').click();
  await expect.poll(async () => (await olga.api.get(`/groups/${group.id}`)).memberCount).toBe(2);

  await button(page, 'Back').click();
  await button(page, 'Following').click();
  await button(page, 'RSVP: Five-a-side').click();
  await expect(page.getByRole('button', { name: /Five-a-side.*Going/ })).toBeVisible();
  await checkScreen(page, 'following-going');
  expect((await olga.api.get(`/events/${event.id}`)).going).toMatchObject([{ displayName: 'Sam' }]);
});
