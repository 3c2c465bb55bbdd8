import { beginProviderSignIn, finishProviderSignIn } from './providerExchange';

const KEY = 'provider-sign-in';

// Read before the navigator rewrites the address.
const arrivedWith = Object.fromEntries(new URLSearchParams(location.search));

/** Leaves for the provider's page: phones block pop-ups, and in-app browsers have none. */
export async function signInWithProvider() {
  const { url, ...secrets } = await beginProviderSignIn('/sign-in');
  sessionStorage.setItem(KEY, JSON.stringify(secrets));
  location.assign(url);
}

/** If this page is the return from the provider, a function that finishes signing in. */
export function takeProviderAnswer() {
  const secrets = JSON.parse(sessionStorage.getItem(KEY));
  sessionStorage.removeItem(KEY);
  return secrets && arrivedWith.state ? () => finishProviderSignIn(arrivedWith, secrets) : null;
}
