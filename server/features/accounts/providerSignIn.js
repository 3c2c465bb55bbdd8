import { LINK_SCHEME } from '#core/product.js';
import { badInput, conflict, forbidden, Refusal } from '#core/refusal.js';
import { email } from '#core/schemas/accounts.js';
import { claimAddress } from './providerAddresses.js';
import { newSecret } from './sessions.js';
import { signInByEmail } from './users.js';

export const CALLBACK_PATH = '/auth/provider/callback';

const RETURN_ADDRESSES = ['/sign-in', `${LINK_SCHEME}://provider-return`];
const EXPO_GO_RETURN = /^exp:\/\/[\w.:-]+\/--\/provider-return$/;

function providerOf({ config }) {
  if (!config.provider) throw conflict('no_provider', 'This server signs people in by email only.');
  return config.provider;
}

/** The provider's code may go nowhere but to our own app. */
function checkReturn({ config }, returnTo) {
  const isExpoGo = config.mode === 'demo' && EXPO_GO_RETURN.test(returnTo);
  if (!isExpoGo && !RETURN_ADDRESSES.includes(returnTo)) {
    throw badInput({ returnTo: 'This sign-in did not start in the app. Start it again there.' });
  }
  return returnTo;
}

/** The caller keeps the secrets and sends them back with the code, so nothing is stored here. */
export async function startProviderSignIn(ctx, { returnTo }) {
  const secrets = {
    state: `${newSecret()}.${Buffer.from(checkReturn(ctx, returnTo)).toString('base64url')}`,
    nonce: newSecret(),
    codeVerifier: newSecret(),
  };
  const redirectUri = ctx.config.publicUrl + CALLBACK_PATH;
  return { url: await providerOf(ctx).pageUrl({ redirectUri, ...secrets }), ...secrets };
}

/** Where the provider's answer goes next: providers redirect to one HTTPS address, not to apps. */
export function returnAddress(ctx, answer) {
  const returnTo = Buffer.from(answer.state.split('.').pop(), 'base64url').toString();
  return `${checkReturn(ctx, returnTo)}?${new URLSearchParams(answer)}`;
}

/** An unverified address could be anybody's, and would open that person's account. */
async function provenAddress(ctx, { name }, claims) {
  const address = email.safeParse(claims.email).data;
  if (!address) {
    throw forbidden('email_unverified', `${name} gave no email address. Continue with email.`);
  }
  // Google's docs show the claim as a string too.
  if ([true, 'true'].includes(claims.email_verified)) return address;
  const ticket = await claimAddress(ctx, address, claims);
  if (!ticket) return address;
  throw forbidden(
    'email_unverified',
    `${name} has not confirmed that this address is yours. Confirm it once with a mailed code.`,
    { email: address, ticket },
  );
}

export async function signInByProvider(ctx, answer) {
  const provider = providerOf(ctx);
  const redirectUri = ctx.config.publicUrl + CALLBACK_PATH;
  const claims = await provider.identify({ redirectUri, ...answer }).catch((error) => {
    if (error instanceof Refusal) throw error;
    ctx.log.warn(
      { reason: error.error ?? error.cause?.message ?? error.message },
      'Provider sign-in failed',
    );
    throw new Refusal(400, 'provider_refused', `${provider.name} did not sign you in. Try again.`);
  });

  return signInByEmail(ctx, await provenAddress(ctx, provider, claims));
}
