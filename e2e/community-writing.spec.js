import { say } from '#testing/community.js';
import { uploadPicture } from '#testing/pictures.js';
import { bubble, openChat, sendMessage, startClub } from './support/community.js';
import { button, checkScreen, expect, field, test } from './support/index.js';

test('web addresses can be tapped in an event, a post and a message', async ({
  person,
  server,
}) => {
  const olga = await person('Olga');
  const { api, page } = olga;
  const group = await startClub(server, olga);
  const url = `${server.url}/config`;
  const words = `Rules (${url}). Not javascript:alert(1), ftp://files.example.com or a@example.com`;
  const event = await server.event(api, group, { description: words });
  await api.post(`/groups/${group.id}/posts`, { body: words });
  await say(await api.socket(), group, words);

  for (const path of [
    `/event/${event.id}`,
    `/group/${group.id}/board`,
    `/group/${group.id}/chat`,
  ]) {
    await page.goto(path);
    const link = page.getByText(words).getByRole('link');
    await expect(link).toHaveText([url]);
    const opening = olga.context.waitForEvent('page');
    await link.click();
    const opened = await opening;
    await expect(opened).toHaveURL(url);
    await opened.close();
  }
  await checkScreen(page, 'chat-link');
  await page.getByText(/^\d+:\d\d/).click();
  await expect(button(page, 'Delete message')).toBeVisible();
});

test('a message goes out within seconds when the socket has died silently', async ({
  person,
  server,
}) => {
  const olga = await person('Olga');
  const { page } = olga;
  const group = await startClub(server, olga);
  const links = [];
  await page.routeWebSocket('**/ws', (toApp) => {
    const toServer = toApp.connectToServer();
    const link = { isDead: false };
    links.push(link);
    toApp.onMessage((frame) => link.isDead || toServer.send(frame));
    toServer.onMessage((frame) => link.isDead || toApp.send(frame));
  });
  await openChat(page, group);
  await sendMessage(page, 'First');
  await expect(bubble(page, 'First')).toBeVisible();
  for (const link of links) link.isDead = true;
  await sendMessage(page, 'Still there?');
  await expect(bubble(page, 'Still there?')).toBeVisible({ timeout: 30_000 });
});

test('my comment on a long thread is shown, and a deleted account cannot be blocked', async ({
  account,
  person,
  server,
}) => {
  const [olga, gone, ben] = [await account('Olga'), await account('Gus'), await person('Ben')];
  const { page } = ben;
  const group = await startClub(server, olga, gone, ben);
  const post = await gone.api.post(`/groups/${group.id}/posts`, { body: 'Tour?' });
  await gone.api.delete('/account');
  const comment = (_, n) => olga.api.post(`/posts/${post.id}/comments`, { body: `Reply ${n}` });
  await Promise.all(Array.from({ length: 210 }, comment));

  await page.goto(`/group/${group.id}/board/${post.id}`);
  await button(page, 'Options for Deleted account’s post').click();
  await expect(button(page, 'Report post')).toBeVisible();
  await expect(button(page, 'Block this person')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await field(page, 'Write a comment').fill('Count me in');
  await button(page, 'Send comment').click();
  await expect(button(page, 'Options for Ben’s comment')).toBeInViewport();
});

test('an organizer is led to a report whose message is gone, and removes its writer', async ({
  account,
  person,
  server,
}) => {
  const olga = await person('Olga', {}, { viewport: { width: 320, height: 640 } });
  const [ben, cy] = [await account('Ben'), await account('Cy')];
  const { page } = olga;
  const group = await startClub(server, olga, ben, cy);
  await page.goto(`/group/${group.id}/dashboard`);
  const imageUrl = await uploadPicture(ben.api);
  const { id } = await say(await ben.api.socket(), group, 'Buy boots', { imageUrl });
  await cy.api.post('/reports', { targetType: 'message', targetId: id, reason: 'spam' });
  await ben.api.delete(`/messages/${id}`);
  await expect(page.getByText('1 report is open')).toBeVisible();
  await checkScreen(page, 'dashboard-report');

  await button(page, '1 report is open').click();
  await expect(page.getByRole('img', { name: 'Picture' })).toHaveJSProperty('naturalWidth', 40);
  await button(page, 'Remove this person').scrollIntoViewIfNeeded();
  await checkScreen(page, 'report-kept');
  await button(page, 'Remove this person').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Removed from the group')).toBeVisible();
  await page.getByText('Dismiss', { exact: true }).click();
  await expect(page.getByText('No open reports')).toBeVisible();
});
