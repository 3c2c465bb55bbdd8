import { say } from '#testing/community.js';
import { plainPicture } from '#testing/pictures.js';
import { button, checkScreen, expect, signIn, test } from './support/index.js';
import { bubble, openChat, sendMessage, startClub } from './support/community.js';

const unsentKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('unsent-')));

test('acceptance check 8: a message appears for another member who has the chat open', async ({
  person,
  server,
}) => {
  const [olga, ben] = [
    await person('Olga'),
    await person('Benedikt Featherstonehaugh-Cholmondeley'),
  ];
  const group = await startClub(server, olga, ben);
  for (const { page } of [olga, ben]) await openChat(page, group);
  await checkScreen(olga.page, 'chat-empty');

  await sendMessage(ben.page, 'Who has the <b>bibs</b>?');
  await expect(bubble(olga.page, 'Who has the <b>bibs</b>?')).toContainText('Benedikt');
  await olga.page
    .getByRole('textbox', { name: 'Message' })
    .fill('I do. See you at the gate at seven');
  await olga.page.keyboard.press('Enter');
  await expect(bubble(ben.page, 'I do.')).toBeVisible();

  const choosing = ben.page.waitForEvent('filechooser');
  await ben.page.getByRole('button', { name: 'Add a picture' }).click();
  const buffer = await plainPicture(400, 300).png().toBuffer();
  await (await choosing).setFiles({ name: 'pitch.png', mimeType: 'image/png', buffer });
  await expect(ben.page.getByRole('img', { name: 'The picture to send' })).toBeVisible();
  await sendMessage(ben.page, 'Pitch 3');
  await expect(bubble(olga.page, 'Pitch 3').getByRole('img')).toHaveJSProperty('naturalWidth', 200);

  const [first, last] = await Promise.all(
    ['Who has', 'Pitch 3'].map((words) => bubble(olga.page, words).boundingBox()),
  );
  expect(last.y, 'the newest is at the bottom').toBeGreaterThan(first.y);
  await expect(olga.page.getByText('Today', { exact: true })).toBeVisible();
  await checkScreen(olga.page, 'chat');
});

test('acceptance check 9: with the chat toggle off, a message sends no push', async ({
  account,
  person,
  server,
}) => {
  const [olga, quiet, ben] = [await account('Olga'), await person('Quinn'), await person('Ben')];
  const group = await startClub(server, olga, quiet, ben);
  const pushed = [];
  quiet.page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      const { type, kind } = JSON.parse(payload);
      if (type === 'notification') pushed.push(kind);
    }),
  );
  await quiet.page.goto('/settings/notifications');
  await quiet.page.getByRole('switch', { name: /Chat/ }).click();
  await expect.poll(() => quiet.api.get('/me/notification-prefs')).toMatchObject({ chat: false });
  await ben.page.goto('/profile');

  await say(await olga.api.socket(), group, 'Kick-off is at seven');
  await ben.page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await expect(ben.page.getByText('Olga: Kick-off is at seven').first()).toBeVisible();

  // A later push that does arrive shows that the message's would have been there by now.
  await olga.api.post(`/groups/${group.id}/posts`, { body: 'New kit' });
  await expect.poll(() => pushed).toContain('board');
  expect(pushed).not.toContain('chat');
  expect(await quiet.api.all('/me/notifications')).toMatchObject([{ kind: 'board' }]);
});

test('unsent messages survive a reload, go out once and in order, and the missed ones arrive', async ({
  account,
  person,
  server,
}) => {
  const [olga, ben] = [await account('Olga'), await person('Ben')];
  const group = await startClub(server, olga, ben);
  const stored = async () =>
    (await olga.api.all(`/groups/${group.id}/messages`)).map(({ body }) => body).reverse();
  let line = 'deaf';
  await ben.page.routeWebSocket('**/ws', (socket) => {
    if (line === 'down') return socket.close();
    socket.connectToServer().onMessage((frame) => {
      if (line === 'up' || JSON.parse(frame).type !== 'message') socket.send(frame);
    });
  });
  await openChat(ben.page, group);
  await sendMessage(ben.page, 'Stored but never echoed');
  await expect.poll(stored).toHaveLength(1);

  line = 'down';
  await ben.page.reload();
  for (const words of ['Running late', 'Start without me']) await sendMessage(ben.page, words);
  await ben.page.reload();
  await expect(ben.page.getByText('Sending…')).toHaveCount(2);
  await expect(bubble(ben.page, 'Stored but never echoed')).toBeVisible();
  await say(await olga.api.socket(), group, 'Where is Ben?');

  line = 'up';
  await ben.context.setOffline(true);
  await expect(ben.page.getByText('Sends when you’re back online')).toHaveCount(2);
  await checkScreen(ben.page, 'chat-offline');
  await ben.context.setOffline(false);
  const all = ['Stored but never echoed', 'Where is Ben?', 'Running late', 'Start without me'];
  for (const words of all) await expect(bubble(ben.page, words)).toHaveCount(1);
  expect(await stored()).toEqual(all);
  expect(await unsentKeys(ben.page)).toEqual([]);
});

test('a refused message keeps its words and shows the cause, until signing out', async ({
  account,
  person,
  server,
}) => {
  const [olga, ben] = [await account('Olga'), await person('Ben')];
  const group = await startClub(server, olga, ben);
  const { page } = ben;
  await openChat(page, group);
  await sendMessage(page, 'x'.repeat(2001));
  await expect(page.getByText('Use at most 2000 characters.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('x'.repeat(2001));
  await sendMessage(page, 'Hello');
  await expect(bubble(page, 'Hello')).toBeVisible();

  await page.getByRole('textbox', { name: 'Message' }).fill('Am I still in?');
  // The screen would otherwise hear of the change, and put its field away before the tap.
  await page.route('**/messages*', (route) => route.abort());
  await ben.api.delete(`/groups/${group.id}/membership`);
  await button(page, 'Send').click();
  await expect(
    page.getByRole('alert').getByText('This is for members of the group.'),
  ).toBeVisible();
  await expect(page.getByText('Am I still in?')).toBeVisible();
  await checkScreen(page, 'chat-refused');
  expect(await unsentKeys(page)).toHaveLength(1);

  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => unsentKeys(page)).toEqual([]);
});

test('a long chat opens at its newest message and pages back to its first', async ({
  account,
  person,
  server,
}) => {
  const [olga, ben] = [await account('Olga'), await person('Ben')];
  const group = await startClub(server, olga, ben);
  const socket = await olga.api.socket();
  for (let n = 1; n <= 100; n++) await say(socket, group, `Note ${n}.`);
  await openChat(ben.page, group);
  await expect(bubble(ben.page, 'Note 100.')).toBeInViewport();
  await expect(bubble(ben.page, 'Note 1.')).toHaveCount(0);

  await bubble(ben.page, 'Note 100.').hover();
  await expect(async () => {
    await ben.page.mouse.wheel(0, -1500);
    expect(await bubble(ben.page, 'Note 1.').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await sendMessage(ben.page, 'Caught up');
  await expect(bubble(ben.page, 'Caught up')).toBeInViewport();
});

test('an unsent message outlasts a session that runs out, and never goes as someone else', async ({
  account,
  person,
  server,
}) => {
  const [olga, ben, cat] = [await account('Olga'), await person('Ben'), await person('Cat')];
  const group = await startClub(server, olga, ben, cat);
  for (const [writer, nextEmail] of [
    [cat, olga.email],
    [ben, ben.email],
  ]) {
    const { page, api, user } = writer;
    let isDown = true;
    await page.routeWebSocket('**/ws', (socket) =>
      isDown ? socket.close() : socket.connectToServer(),
    );
    await openChat(page, group);
    await sendMessage(page, `From ${user.displayName}`);
    await expect.poll(() => unsentKeys(page)).toHaveLength(1);
    await api.post('/auth/sign-out');
    isDown = false;
    await page.reload();
    await signIn(page, nextEmail);
    await expect.poll(() => unsentKeys(page)).toEqual([]);
  }
  const messages = await olga.api.all(`/groups/${group.id}/messages`);
  expect(messages.map(({ body, senderId }) => [body, senderId])).toEqual([['From Ben', ben.id]]);
});
