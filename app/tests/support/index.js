import { createPhone } from './phone';

export { createPhone };
export const { server, market, sharp } = global.outside;

/** From the Sign in screen, signs in by email code. */
export async function signIn(phone, email) {
  await phone.tap('Continue with email');
  await phone.type('Email address', email);
  await phone.tap('Send code');
  await phone.type('Six-digit code', '000000');
}

export async function signOut(phone) {
  await phone.until(() => expect(phone.route().name).not.toBe('Home'));
  phone.openLink(`${server.url}/profile`);
  await phone.tap('Sign out');
  await phone.see('Sign out?');
  await phone.tap('Sign out');
  await phone.until(() => expect(phone.route().name).toBe('Discover'));
}

/** A phone on which this person has signed in, and which then opens the app path by its link. */
export async function phoneOf(person, path, options) {
  const phone = createPhone(options);
  phone.launch(`${server.url}/sign-in`);
  await signIn(phone, person.email);
  await phone.until(() => expect(['Discover', 'Following']).toContain(phone.route()?.name));
  phone.openLink(server.url + path);
  return phone;
}
