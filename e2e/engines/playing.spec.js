import { newEmail } from '../support/index.js';
import { expect, test } from './support/index.js';

const LEEDS = { lat: 53.8, lng: -1.55 };

test('a new person signs in, finds a group, joins it, RSVPs from Following and chats', async ({
  tab,
  server,
  account,
}) => {
  const olga = await account('Olga');
  const group = await server.group(olga.api, { name: 'Riverside Kickabout', ...LEEDS });
  const event = await server.event(olga.api, group, { capacity: 14 });

  await tab.open('/sign-in');
  expect(await tab.run(() => navigator.language)).toBe('en-GB');
  await tab.press('Continue with email');
  // From a form's third check on, zod would try eval.
  await tab.fill('Email address', 'sam');
  for (let tries = 0; tries < 3; tries++) await tab.press('Send code');
  await tab.fill('Email address', newEmail());
  await tab.press('Send code');
  await tab.fill('Six-digit code', '000000');
  await tab.fill('Your name', 'Sam');
  await tab.press('Continue');
  await tab.tap('checkbox', 'Soccer');
  await tab.press('Next');
  await tab.tap('searchbox', 'Search for a town or city');
  await tab.type('Leeds');
  await tab.press(/^Leeds, .*(England|United Kingdom)/);
  await tab.press('Let’s go');
  await tab.see('button', /Riverside Kickabout/);
  await tab.shot('discover');
  await tab.press(/Riverside Kickabout/);
  await tab.press('Join');
  await expect.poll(async () => (await olga.api.get(`/groups/${group.id}`)).memberCount).toBe(2);

  await tab.press('Back');
  await tab.press('Following');
  await tab.press('RSVP: Five-a-side');
  await tab.see('button', /Five-a-side.*Going/);
  await tab.shot('following');
  await expect
    .poll(async () => (await olga.api.get(`/events/${event.id}`)).going)
    .toMatchObject([{ displayName: 'Sam' }]);

  // A screen from the app's second file, opened by its address.
  await tab.open(`/group/${group.id}/chat`);
  const fieldHeight = async () => (await tab.see('textbox', 'Message')).height;
  const oneLine = await fieldHeight();
  await tab.fill('Message', 'I can bring the bibs and two balls, if somebody else has a pump.');
  expect(await fieldHeight()).toBeGreaterThan(oneLine);
  await tab.shot('chat');
  await tab.press(/^Send/);
  await expect.poll(fieldHeight).toBe(oneLine);
});

/** Runs `work` while the server cuts off every request for the app's script. */
async function withoutAppScript({ http }, work) {
  const cutOff = ({ url, socket }) => url.startsWith('/_expo/') && socket.destroy();
  http.prependListener('request', cutOff);
  await work().finally(() => http.off('request', cutOff));
}

test.describe('on a system with no language set', () => {
  test.use({ language: 'C' });

  test('a shared link shows its summary, and then the event with its price', async ({
    tab,
    server,
    account,
    spot,
  }) => {
    const { api } = await account('Olga');
    const group = await server.group(api, { ...spot.at(2), currency: 'GBP' });
    const event = await server.event(api, group, { capacity: 14, venueFeeCents: 550 });
    const top = async () => [
      (await tab.see('heading', 'Five-a-side')).y,
      await tab.see('button', 'RSVP'),
    ];

    await withoutAppScript(server, () => tab.open(`/event/${event.id}`));
    expect(await tab.run(() => navigator.language)).toMatch(/^c$/i);
    const inSummary = await top();
    await tab.shot('summary');
    await tab.press('RSVP');
    await tab.see('button', 'One moment…');

    await tab.open(`/event/${event.id}`);
    await expect.poll(() => tab.run(() => document.querySelectorAll('#summary').length)).toBe(0);
    expect(await top()).toEqual(inSummary);
    await tab.see(null, /5\.50/);
    await tab.shot('event');
    await tab.press('RSVP');
    await tab.see('button', 'Continue with email');
  });
});
