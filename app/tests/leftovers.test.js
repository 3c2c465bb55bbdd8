import { phoneOf, server, signOut } from './support';

const stored = (phone) => JSON.stringify([...phone.device.storage]);

/** A closed phone, on which Sam has looked at his profile. */
async function samsPhone() {
  const sam = await server.person('Sam');
  const phone = await phoneOf(sam, '/profile');
  await phone.until(() => expect(stored(phone)).toContain(sam.email));
  await phone.close();
  return { sam, phone };
}

test('signing out erases what earlier runs of the app had saved, on screens not opened since', async () => {
  const { sam, phone } = await samsPhone();
  const chosenPlace = { label: 'Hideaway', lat: 1, lng: 1 };
  phone.device.storage.set('discover', JSON.stringify({ state: { chosenPlace }, version: 0 }));
  phone.launch(`${server.url}/profile`);
  await signOut(phone);

  await phone.until(() => expect(stored(phone)).not.toContain(sam.email));
  expect(stored(phone)).not.toContain('Hideaway');
});

test('a backup that brings back the saved data without the token shows nobody’s data', async () => {
  const { sam, phone } = await samsPhone();
  phone.device.keychain.clear();
  phone.launch();
  await phone.see('Find your next game');
  await phone.until(() => expect(stored(phone)).not.toContain(sam.email));
});
