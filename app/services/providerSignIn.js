import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { beginProviderSignIn, finishProviderSignIn } from './providerExchange';

/** Shows the provider's page in the system's browser, and signs in with what it answers. */
export async function signInWithProvider() {
  const redirectUri = makeRedirectUri({ path: 'provider-return' });
  const { url, ...secrets } = await beginProviderSignIn(redirectUri);
  const request = new AuthRequest({ clientId: 'app', redirectUri, state: secrets.state });
  const { params } = await request.promptAsync({}, { url });
  if (params) await finishProviderSignIn(params, secrets);
}

/** On a phone the answer comes back to the call above, so there is never one to pick up. */
export const takeProviderAnswer = () => null;
