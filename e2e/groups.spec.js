import sharp from 'sharp';
import { LINK_SCHEME } from '#core/product.js';
import { buy } from '#testing/market.js';
import { button, checkScreen, expect, onboard, signIn, test } from './support/index.js';

const ABOUT = 'Friendly five-a-side on Sunday mornings. All levels, bibs provided.';
const LONG_NAME = 'Wolverhampton & Dudley Over-Forties Walking Football Society';

const inDialog = (page, name) => button(page.getByRole('dialog').last(), name);
const shown = (page, text) => page.getByText(text).filter({ visible: true });

const startGroup = (server, owner, spot, fields) =>
  server.group(owner.api, {
    name: 'Sunday Five',
    description: ABOUT,
    activityTypes: ['soccer', 'futsal'],
    city: 'Testville',
    ...spot.at(2),
    ...fields,
  });

test('an invite link leads a visitor through sign-in and onboarding into a private group', async ({
  page,
  person,
  server,
  spot,
}) => {
  const olga = await person('Olga');
  const group = await startGroup(server, olga, spot, { visibility: 'private' });
  await server.event(olga.api, group, { title: 'Members’ match' });
  await olga.page.goto(`/group/${group.id}/dashboard`);
  await button(olga.page, 'New invite link').click();
  await button(olga.page, 'Share invite link').click();
  await expect(shown(olga.page, 'Link copied')).toBeVisible();
  const shared = await olga.page.evaluate(() => navigator.clipboard.readText());
  const [invitation, link] = shared.split('\n');
  expect(invitation).toMatch(/^Join /);

  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'Sunday Five' })).toBeVisible();
  await checkScreen(page, 'invite');
  await button(page, 'Accept invite').click();
  await signIn(page);
  await onboard(page);
  await expect(shown(page, 'You’re a member')).toBeVisible();
  await expect(shown(page, 'Members’ match')).toBeVisible();
  await expect(page).toHaveURL(`/group/${group.id}`);

  await olga.page.reload();
  await expect(shown(olga.page, '1 person joined')).toBeVisible();
  await checkScreen(olga.page, 'dashboard');
  await button(olga.page, 'Revoke invite link').click();
  await inDialog(olga.page, 'Revoke').click();
  await expect(button(olga.page, 'Revoke invite link')).toHaveCount(0);
  await page.goto(link);
  await expect(shown(page, 'This invite no longer works')).toBeVisible();
});

test('Join shows at once, and is taken back when the server refuses', async ({
  person,
  account,
  server,
  spot,
}) => {
  const olga = await account('Olga');
  const group = await startGroup(server, olga, spot);
  await server.event(olga.api, group);
  const { page, id } = await person('Sam');
  await page.goto(`/group/${group.id}`);
  await expect(shown(page, 'Five-a-side').first()).toBeVisible();
  await checkScreen(page, 'group-stranger');

  const held = [];
  await page.route('**/membership', (route) => held.push(route));
  await button(page, 'Join').click();
  await expect(shown(page, 'You’re a member')).toBeVisible();
  await expect(shown(page, '2 members')).toBeVisible();

  await olga.api.patch(`/groups/${group.id}/members/${id}`, { status: 'removed' });
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(shown(page, 'have removed you').first()).toBeVisible();
  await expect(shown(page, '1 member')).toBeVisible();
});

test('a member mutes a group, hears no news of it, and leaves', async ({
  person,
  account,
  server,
  spot,
}) => {
  const olga = await account('Olga');
  const group = await startGroup(server, olga, spot, { name: LONG_NAME });
  const { page, api } = await person('Sam');
  await page.goto(`/group/${group.id}`);
  await button(page, 'Join').click();
  await button(page, 'Mute group').click();
  await expect(shown(page, 'Muted. Its events stay in Following.')).toBeVisible();

  await server.event(olga.api, group, { title: 'Quiet kickabout' });
  await server.advance(0);
  expect(await api.all('/me/notifications')).toEqual([]);
  await page.goto('/following');
  await expect(shown(page, 'Quiet kickabout')).toBeVisible();

  await page.goto(`/group/${group.id}`);
  await expect(button(page, 'Unmute group')).toBeVisible();
  await checkScreen(page, 'group-member');
  await button(page, 'Leave group').click();
  await expect(shown(page, 'You keep your spots and waitlist places')).toBeVisible();
  await expect(
    shown(page, 'Any asks for a spot end, as do Every week and being a regular.'),
  ).toBeVisible();
  await checkScreen(page, 'group-leaving');
  await inDialog(page, 'Leave').click();
  await expect(button(page, 'Join')).toBeVisible();
  await expect.poll(() => api.all('/me/groups')).toEqual([]);
});

test('a request to join is approved, and the group opens without a reload', async ({
  person,
  server,
  spot,
}) => {
  const [olga, sam] = [await person('Olga'), await person('Sam')];
  const group = await startGroup(server, olga, spot, { visibility: 'private' });
  await server.event(olga.api, group, { title: 'Members’ match' });
  await sam.page.goto(`/group/${group.id}`);
  await button(sam.page, 'Ask to join').click();
  await sam.page.getByRole('textbox', { name: 'A note for the organizers' }).fill('I play in goal');
  await checkScreen(sam.page, 'ask');
  await button(sam.page, 'Send request').click();
  await expect(shown(sam.page, 'Request sent.')).toBeVisible();
  await expect(shown(sam.page, 'Members’ match')).toHaveCount(0);
  await checkScreen(sam.page, 'group-pending');

  await olga.page.goto('/inbox');
  await shown(olga.page, 'Sam asks to join Sunday Five').first().click();
  await expect(button(olga.page, 'Approve: Sam')).toBeVisible();
  await expect(shown(olga.page, 'I play in goal').last()).toBeVisible();
  await checkScreen(olga.page, 'requests');
  await button(olga.page, 'Approve: Sam').click();
  await expect(shown(olga.page, 'No requests waiting')).toBeVisible();

  await expect(shown(sam.page, 'You’re a member')).toBeVisible();
  await expect(shown(sam.page, 'Members’ match')).toBeVisible();
});

test('an owner finds, promotes, removes and lets back members, and hands over', async ({
  person,
  account,
  server,
  spot,
}) => {
  const { page, ...olga } = await person('Olga');
  const group = await startGroup(server, olga, spot);
  const jose = await account('José Núñez');
  for (const member of [
    jose,
    await account('Maximiliana Featherstonehaugh-Cholmondeley'),
    await account('Rex'),
  ]) {
    await member.api.put(`/groups/${group.id}/membership`);
  }
  const choose = async (name, action) => {
    await button(page, `Manage ${name}`).click();
    await page.getByRole('button', { name: action }).click();
  };

  await page.goto(`/group/${group.id}/members`);
  await choose('José Núñez', 'Make admin');
  await expect(page.getByText('Admin', { exact: true })).toBeVisible();
  await checkScreen(page, 'members');
  await choose('Rex', 'Remove from group');
  await inDialog(page, 'Remove').click();
  await page.getByRole('tab', { name: 'Removed' }).click();
  await button(page, 'Let back: Rex').click();
  await expect(shown(page, 'Nobody has been removed')).toBeVisible();

  await page.getByRole('tab', { name: 'Members' }).click();
  await page.getByLabel('Search by name').fill('jose nunez');
  await expect(shown(page, 'Maximiliana')).toHaveCount(0);
  await button(page, 'Manage José Núñez').click();
  await checkScreen(page, 'member-actions');
  await page.getByRole('button', { name: 'Transfer ownership' }).click();
  await inDialog(page, 'Transfer').click();
  await expect(page.getByText('Owner', { exact: true })).toBeVisible();
  expect((await olga.api.get(`/groups/${group.id}`)).ownerId).toBe(jose.id);
});

test('an owner edits a group, keeping what was typed through a mistake, and deletes it', async ({
  person,
  server,
  spot,
}) => {
  const { page, ...olga } = await person('Olga');
  const group = await startGroup(server, olga, spot);
  await page.goto(`/group/${group.id}/dashboard`);
  await button(page, 'Edit group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Monday Six');
  const photo = sharp({ create: { width: 900, height: 500, channels: 3, background: 'teal' } });
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (
    await choosing
  ).setFiles({ name: 'pitch.jpg', mimeType: 'image/jpeg', buffer: await photo.jpeg().toBuffer() });
  await expect(button(page, 'Change photo')).toBeVisible();
  await checkScreen(page, 'edit-group');
  await page.getByRole('textbox', { name: 'Currency' }).fill('abc');
  await button(page, 'Save').click();
  await expect(shown(page, 'Not saved. ABC is not a currency in use')).toBeVisible();

  await page.getByRole('textbox', { name: 'Currency' }).fill('chf');
  await page.getByRole('radio', { name: 'Private' }).click();
  await button(page, 'Save').click();
  await inDialog(page, 'Make private').click();
  await expect(page).toHaveURL(/dashboard$/);
  const saved = {
    name: 'Monday Six',
    currency: 'CHF',
    visibility: 'private',
    coverUrl: expect.stringMatching(/^\/uploads\//),
  };
  expect(await olga.api.get(`/groups/${group.id}`)).toMatchObject(saved);

  await button(page, 'Delete group').click();
  await inDialog(page, 'Delete').click();
  await expect(page).toHaveURL(/discover$/);
  expect(await olga.api.all('/me/groups')).toEqual([]);
});

test('a shared link carries a preview, and opens the group for a visitor', async ({
  page,
  account,
  server,
  spot,
}) => {
  const name = 'Pay $& play </title>';
  const group = await startGroup(server, await account('Olga'), spot, { name });
  await page.goto(`/group/${group.id}`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', name);
  await expect(page.getByRole('heading', { name })).toBeVisible();

  await button(page, 'Join').click();
  await signIn(page);
  await onboard(page);
  await expect(shown(page, 'You’re a member')).toBeVisible();
});

test('on a phone that has the app, a shared page offers to open itself there', async ({
  person,
  server,
  spot,
}) => {
  const { page, ...sam } = await person('Sam', {}, { userAgent: 'Mozilla/5.0 (Android 15)' });
  const path = `/group/${(await startGroup(server, sam, spot)).id}`;
  await page.goto(path);
  await expect(button(page, 'Share group')).toBeVisible();
  await expect(button(page, 'Open in the app')).toHaveCount(0);

  // What a server adds to the page once its operator has published a phone app.
  const inApp = `${LINK_SCHEME}:/${path}`;
  await page.route(path, async (route) => {
    const html = await (await route.fetch()).text();
    const tag = `<meta property="al:android:url" content="${inApp}">`;
    await route.fulfill({ contentType: 'text/html', body: html.replace('<head>', `<head>${tag}`) });
  });
  await page.reload();
  await expect(button(page, 'Open in the app')).toBeVisible();
  await page.evaluate(() =>
    window.navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      window.opened = event.destination.url;
    }),
  );
  await button(page, 'Open in the app').click();
  await expect.poll(() => page.evaluate(() => window.opened)).toBe(inApp);
});

test('removing a paid member offers to refund them', async ({ person, server, spot }) => {
  const [olga, sam] = [await person('Olga'), await person('Sam')];
  const group = await startGroup(server, olga, spot);
  await olga.api.post(`/groups/${group.id}/payout-account`);
  const plan = await olga.api.post(`/groups/${group.id}/plans`, {
    name: 'Season',
    priceCents: 6000,
    periodDays: 180,
  });
  await buy(sam.api, 'membership', plan);
  await sam.page.goto(`/group/${group.id}`);
  await expect(shown(sam.page, 'Paid membership until')).toBeVisible();
  await checkScreen(sam.page, 'group-paid');

  await olga.page.goto(`/group/${group.id}/members`);
  await button(olga.page, 'Manage Sam').click();
  await olga.page.getByRole('button', { name: 'Remove from group' }).click();
  await inDialog(olga.page, 'Remove').click();
  await inDialog(olga.page, 'Open Payments').click();
  await expect(olga.page).toHaveURL(`/group/${group.id}/payments`);
  await expect(shown(olga.page, 'Removed from the group with membership time left.')).toBeVisible();
  await expect(shown(sam.page, 'The organizers have removed you')).toBeVisible();
});
