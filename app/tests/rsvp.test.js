import { phoneOf, server, signIn, signOut } from './support';

const PROMOTED = 'You’re in: Five-a-side';
const DAY_MS = 24 * 60 * 60 * 1000;

async function newGame(fields) {
  const [olga, ana, ben, cat] = await server.people(4);
  const group = await server.group(olga);
  const event = await server.event(olga, group, fields);
  return { ana, ben, cat, event, link: `/event/${event.id}`, rsvp: `/events/${event.id}/rsvp` };
}

/** Cat's phone, on which she has become the first to wait for a game of two. */
async function waitThird() {
  const game = await newGame({ capacity: 2 });
  for (const player of [game.ana, game.ben]) await player.put(game.rsvp);
  const phone = await phoneOf(game.cat, game.link);
  await phone.tap(/^RSVP/);
  await phone.see('1st on the waitlist');
  await phone.until(() => expect(phone.device.permissions.notifications.status).toBe('granted'));
  return { ...game, phone };
}

const expectOpen = (phone, event) =>
  phone.until(() =>
    expect(phone.route()).toMatchObject({ name: 'Event', params: { eventId: event.id } }),
  );

test('the third on a capacity of 2 waits, is promoted and told, and the tap opens the event', async () => {
  const { phone, ana, event, rsvp } = await waitThird();
  await phone.tap('Back');
  await phone.until(() => expect(phone.route().name).not.toBe('Event'));

  await ana.delete(rsvp);
  await phone.until(() => expect(phone.trayTitles()).toEqual([PROMOTED]));
  await phone.until(() => expect(phone.device.badge).toBe(phone.device.platform === 'ios' ? 1 : 0));

  phone.tapNotification(PROMOTED);
  await expectOpen(phone, event);
  await phone.see('Going');
  await phone.until(() => expect(phone.device.badge).toBe(0));
});

test('a tap that starts the app while signed out leads through sign-in to the event', async () => {
  const { phone, ana, cat, event, rsvp } = await waitThird();
  await ana.delete(rsvp);
  await phone.until(() => expect(phone.trayTitles()).toEqual([PROMOTED]));
  await signOut(phone);
  await phone.close();
  expect(phone.trayTitles()).toEqual([PROMOTED]);

  phone.tapNotification(PROMOTED);
  await phone.see('Continue with email');
  // Fetching the code from the mail app may be the end of this app's process.
  await phone.close();
  phone.launch();
  await signIn(phone, cat.email);
  await expectOpen(phone, event);
  await phone.see('Going');
});

test('the background task of a closed app shows a promotion once, and plans its reminder', async () => {
  const { phone, ana, rsvp } = await waitThird();
  await phone.until(() => expect(phone.device.tasks.size).toBe(1));
  await phone.close();
  await ana.delete(rsvp);

  await phone.wake();
  expect(phone.trayTitles()).toEqual([PROMOTED]);
  expect(phone.device.planned.size).toBe(1);

  phone.device.tray.clear();
  await phone.wake();
  expect(phone.trayTitles()).toEqual([]);
});

test('the background task does not show a promotion that has stopped being true', async () => {
  const { phone, ana, cat, rsvp } = await waitThird();
  await phone.until(() => expect(phone.device.tasks.size).toBe(1));
  await phone.close();
  await ana.delete(rsvp);
  await cat.delete(rsvp);
  await phone.wake();
  expect(phone.trayTitles()).toEqual([]);
});

test('a reminder is planned once for the day before, and is cleared at sign-out', async () => {
  const { cat, event, link } = await newGame();
  const phone = await phoneOf(cat, link);
  const { planned, keychain, tasks } = phone.device;
  await phone.tap('RSVP');
  await phone.until(() => expect(planned.size).toBe(1));
  const [first] = planned.values();
  const due = Date.parse(event.startsAt) - DAY_MS;
  expect(Math.abs(first.trigger.timestamp - due)).toBeLessThan(DAY_MS / 24);
  // By then it may have been moved or cancelled, unknown to a closed app.
  expect(first.content.title).toBe('Check your plans: Five-a-side');
  expect(first.content.body).toMatch(/^When this phone last looked, /);

  await phone.close();
  phone.launch();
  await phone.until(() => expect(planned.get(first.identifier)).not.toBe(first));
  expect([...planned.keys()]).toEqual([first.identifier]);

  await signOut(phone);
  await phone.until(() => expect([planned.size, keychain.size, tasks.size]).toEqual([0, 0, 0]));
});

test('with notifications refused, a promotion shows in the app and nothing is planned', async () => {
  const { ana, cat, link, rsvp } = await newGame({ capacity: 1 });
  await ana.put(rsvp);
  const phone = await phoneOf(cat, link, { answers: { notifications: 'denied' } });
  await phone.tap(/^RSVP/);
  await phone.see('1st on the waitlist');

  await ana.delete(rsvp);
  await phone.see(PROMOTED);
  await phone.see('Going');
  expect(phone.device.permissions.notifications.asked).toBe(1);
  expect(phone.device.planned.size).toBe(0);
});
