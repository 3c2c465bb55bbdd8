import { say } from '#testing/community.js';
import { bubble, openChat, startClub } from './support/community.js';
import { button, checkScreen, expect, test } from './support/index.js';

const LONG_NAME = 'Benedikt Featherstonehaugh-Cholmondeley';
const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

const press = (page, name) => button(page, name).click();

test('members post and comment, and an organizer pins and deletes', async ({ person, server }) => {
  const [olga, ben] = [await person('Olga'), await person(LONG_NAME)];
  const group = await startClub(server, olga, ben);
  await ben.page.goto(`/group/${group.id}/board`);
  await expect(ben.page.getByText('Nothing on the board yet')).toBeVisible();
  await ben.page
    .getByRole('textbox', { name: 'Write a post' })
    .fill('Parking is behind the pavilion.\nThe gate code is 1234.');
  await press(ben.page, 'Post');
  await ben.page.getByRole('button', { name: /^Options for/ }).click();
  await expect(ben.page.getByRole('button', { name: 'Delete post' })).toBeVisible();
  await expect(ben.page.getByRole('button', { name: 'Pin to the top' })).toHaveCount(0);
  await olga.api.post(`/groups/${group.id}/posts`, {
    body: 'We won 4–2 on Sunday. Well played, all.',
  });

  const { page } = olga;
  const top = async (words) => (await page.getByText(words).boundingBox()).y;
  await page.goto(`/group/${group.id}/board`);
  await press(page, `Options for ${LONG_NAME}’s post`);
  await checkScreen(page, 'post-options');
  await press(page, 'Pin to the top');
  await expect(page.getByText('Pinned')).toBeVisible();
  await expect.poll(async () => (await top(/^Parking/)) < (await top(/^We won/))).toBe(true);
  await checkScreen(page, 'board');

  const [pinned] = await olga.api.all(`/groups/${group.id}/posts`);
  await ben.api.post(`/posts/${pinned.id}/comments`, { body: 'It closes at ten.' });
  await page.reload();
  await press(page, '1 comment');
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Thanks, Ben');
  await press(page, 'Send comment');
  await expect(page.getByRole('button', { name: 'Options for Olga’s comment' })).toBeVisible();
  await checkScreen(page, 'post');
  await press(page, 'Back');
  await press(page, '2 comments');

  await press(page, `Options for ${LONG_NAME}’s post`);
  await press(page, 'Delete post');
  await press(page, 'Delete');
  await expect(page.getByText(/^We won/)).toBeVisible();
  await expect(page.getByText(/^Parking/).filter({ visible: true })).toHaveCount(0);
});

test('an organizer emails the members and sees that it was sent', async ({
  account,
  person,
  server,
}) => {
  const [{ page, ...olga }, ben] = [await person('Olga'), await account('Ben')];
  const group = await startClub(server, olga, ben);
  await page.goto(`/group/${group.id}/email`);
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('The pitch is flooded, so there is no game.');
  await press(page, 'Send to all members');
  await expect(page.getByText('Enter a subject.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Sunday is off');
  await press(page, 'Send to all members');

  await expect(page.getByText('sent to 2 of 2')).toBeVisible();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await checkScreen(page, 'email');
  const [{ subject, text }] = await server.mail(ben.email);
  expect([subject, text]).toEqual([
    'Sunday is off',
    expect.stringContaining('The pitch is flooded'),
  ]);
});

test('a member reports a message, and an organizer deletes it from the reports', async ({
  account,
  person,
  server,
}) => {
  const [olga, cy, ben] = [await person('Olga'), await person('Cy'), await account(LONG_NAME)];
  const group = await startClub(server, olga, cy, ben);
  await say(await ben.api.socket(), group, 'Cheap boots at my shop');
  await openChat(cy.page, group);
  await bubble(cy.page, 'Cheap boots').click();
  await press(cy.page, 'Report message');
  await press(cy.page, 'Send report');
  await expect(cy.page.getByText('Choose a reason.')).toBeVisible();
  await cy.page.getByRole('radio', { name: 'Spam or scam' }).click();
  await cy.page.getByRole('textbox', { name: 'Details' }).fill('Third time this week');
  await checkScreen(cy.page, 'report');
  await press(cy.page, 'Send report');
  await expect(cy.page.getByText('Your report was sent')).toBeVisible();

  await olga.page.goto(`/group/${group.id}/reports`);
  await expect(olga.page.getByText('Third time this week')).toBeVisible();
  await checkScreen(olga.page, 'reports');
  await press(olga.page, 'Delete message');
  await press(olga.page, 'Delete');
  await expect(olga.page.getByText('No open reports')).toBeVisible();
  await expect(cy.page.getByText('No messages yet')).toBeVisible();
});

test('blocking someone hides their messages until they are unblocked', async ({
  account,
  person,
  server,
}) => {
  const [ben, { page, ...cy }] = [await account(LONG_NAME), await person('Cy', {}, SMALL_PHONE)];
  const group = await startClub(server, ben, cy);
  await say(await ben.api.socket(), group, 'You again');
  await openChat(page, group);
  await bubble(page, 'You again').click();
  await press(page, 'Block this person');
  await press(page, 'Block');
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.goto('/settings/blocked');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await checkScreen(page, 'blocked');
  await press(page, `Unblock ${LONG_NAME}`);
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await openChat(page, group);
  await expect(bubble(page, 'You again')).toBeVisible();
});

test('a group is reported to the operator, and a member from the member list', async ({
  account,
  person,
  server,
}) => {
  const [olga, ben, { page, ...cy }] = [
    await account('Olga'),
    await account('Ben'),
    await person('Cy'),
  ];
  const group = await startClub(server, olga, ben, cy);
  async function sendReport(reason) {
    await page.getByRole('radio', { name: reason }).click();
    await press(page, 'Send report');
    await expect(page.getByText('Your report was sent')).toBeVisible();
  }

  await page.goto(`/group/${group.id}`);
  await press(page, 'Report group');
  await sendReport('Spam or scam');
  const [mail] = await server.mail('operator@example.com');
  expect(mail.subject).toBe(`A group was reported: ${group.name}`);

  await page.goto(`/group/${group.id}/members`);
  await press(page, 'Report or block Ben');
  await press(page, 'Report person');
  await sendReport('Harassment');
  expect(await olga.api.all(`/groups/${group.id}/reports`)).toMatchObject([{ personName: 'Ben' }]);
});
