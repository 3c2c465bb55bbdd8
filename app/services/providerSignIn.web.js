import { beginProviderSignIn, finishProviderSignIn } from './providerExchange';

const KEY = 'provider-sign-in';

/** Leaves for the provider's page: phones block pop-ups, and in-app browsers have none. */
export async function signInWithProvider() {
  const { url, ...secrets } = await beginProviderSignIn('/sign-in');
  sessionStorage.setItem(KEY, JSON.stringify(secrets));
  location.assign(url);
}

/** If the page's `params` are the provider's answer, a function that finishes signing in. */
export function takeProviderAnswer(params) {
  const secrets = JSON.parse(sessionStorage.getItem(KEY));
  sessionStorage.removeItem(KEY);
  if (!secrets || !params?.state) return null;
  return () => finishProviderSignIn(params, secrets);
}
