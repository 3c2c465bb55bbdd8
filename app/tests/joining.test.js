import { randomUUID } from 'node:crypto';
import { createPhone, server, signIn } from './support';

async function answerFirstQuestions(phone) {
  await signIn(phone, `${randomUUID()}@example.com`);
  await phone.type('Your name', 'Sam');
  await phone.tap('Continue');
  await phone.until(() => expect(phone.route().name).not.toBe('Onboarding'));
  if (phone.route().name === 'Profile') await phone.tap('Discover');
  await phone.tap('Soccer', 'checkbox');
  await phone.tap('Next');
  await phone.tap('Use my location');
}

test('a new person finds a group, joins it, follows its events, and stays signed in', async () => {
  const position = { lat: 38.72, lng: -9.14 };
  const olga = await server.person('Olga');
  const name = `Sunday Five ${randomUUID().slice(0, 4)}`;
  const group = await server.group(olga, { name, ...position });
  await server.event(olga, group, { title: 'Morning kickabout' });

  const phone = createPhone({ position });
  phone.launch();
  await phone.tap('Profile');
  await phone.tap('Sign in');
  await answerFirstQuestions(phone);
  await phone.see(/^Lisbon/);
  await phone.tap('Let’s go');
  await phone.tap(new RegExp(name));
  await phone.tap(/^Join/);
  await phone.until(async () =>
    expect((await olga.get(`/groups/${group.id}`)).memberCount).toBe(2),
  );
  await phone.tap('Back');
  await phone.tap('Following');
  await phone.see('Morning kickabout');

  await server.event(olga, group, { title: 'Floodlit final' });
  await phone.see('Floodlit final');

  await phone.close();
  phone.launch();
  await phone.see('Floodlit final');
  expect(phone.route().name).toBe('Following');
});

test('with location denied, a searched town becomes home, and Discover looks there', async () => {
  const olga = await server.person('Olga');
  await server.group(olga, { name: 'Harbour Rovers', lat: 64.14, lng: -21.9 });

  const phone = createPhone({ answers: { location: 'denied' } });
  phone.launch(`${server.url}/sign-in`);
  await answerFirstQuestions(phone);
  // Only Android will ask again.
  await phone.see(
    phone.device.platform === 'ios' ? /Allow it in Settings/ : /so search for a place/,
  );
  await phone.type('Search for a town or city', 'reykjavik');
  await phone.tap(/^Reykjavík/);
  await phone.tap('Let’s go');

  await phone.see('Harbour Rovers');
  expect(phone.device.permissions.location.asked).toBe(1);
});
