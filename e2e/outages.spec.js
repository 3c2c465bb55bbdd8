import { plainPicture } from '#testing/pictures.js';
import { bubble, openChat, sendMessage, startClub } from './support/community.js';
import { button, checkScreen, expect, test } from './support/index.js';

test('a message and a watch that meet an outage are sent again', async ({ person, server }) => {
  const olga = await person('Olga');
  const { page } = olga;
  const group = await startClub(server, olga);
  let isAway = true;
  const [refused, passed] = [new Set(), new Set()];
  await page.routeWebSocket('**/ws', (toApp) => {
    const toServer = toApp.connectToServer();
    toApp.onMessage((text) => {
      const { type, clientId, topic } = JSON.parse(text);
      const fails = isAway && ['send', 'watch'].includes(type);
      (fails ? refused : passed).add(type);
      const error = { type: 'error', code: 'unavailable', message: 'Away', clientId, topic };
      return fails ? toApp.send(JSON.stringify(error)) : toServer.send(text);
    });
  });
  await openChat(page, group);
  await sendMessage(page, 'See you at seven');
  await expect.poll(() => [...refused].sort()).toEqual(['send', 'watch']);
  isAway = false;

  await expect(bubble(page, 'See you at seven')).toBeVisible();
  expect(passed).toContain('watch');
  expect((await olga.api.get(`/groups/${group.id}/messages`)).items).toHaveLength(1);
});

test('an open screen catches up when the server says that it missed changes', async ({
  account,
  person,
  server,
}) => {
  const [olga, ben] = [await person('Olga'), await account('Ben')];
  const { page } = olga;
  const group = await startClub(server, olga, ben);
  let resync;
  await page.routeWebSocket('**/ws', (toApp) => {
    resync = () => toApp.send(JSON.stringify({ type: 'resync' }));
    toApp.connectToServer().onMessage((text) => {
      if (JSON.parse(text).type === 'ready') toApp.send(text);
    });
  });
  const isBoard = (response) => response.url().includes(`/groups/${group.id}/posts`);
  const loaded = page.waitForResponse(isBoard);
  await page.goto(`/group/${group.id}/board`);
  await loaded;

  // The second post comes after any refetch that connecting may have caused.
  for (const body of ['Bring bibs', 'And a ball']) {
    await ben.api.post(`/groups/${group.id}/posts`, { body });
    await expect.poll(() => resync).toBeDefined();
    resync();
    await expect(page.getByText(body)).toBeVisible();
  }
});

test('a picture that a proxy turns away is called too large', async ({ person }) => {
  const { page } = await person('Olga');
  await page.route('**/uploads', (route) =>
    route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>413</h1>' }),
  );
  await page.goto('/profile');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  const buffer = await plainPicture().jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByText('This picture is too large to send.')).toBeVisible();
  await checkScreen(page, 'picture-too-large');
});
