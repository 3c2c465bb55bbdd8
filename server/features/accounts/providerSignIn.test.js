import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startOpenIdProvider } from '#testing/openIdProvider.js';
import { startTestServer } from '#testing/server.js';

const APP = 'activitygroupevents://provider-return';

const provider = await startOpenIdProvider();
const server = await startTestServer((ctx) => (ctx.config.oidc = provider.settings));
const { visitor } = server;

const verified = (email = 'new.player@example.com') => ({ email, email_verified: true });

/** Does what the app does, up to the last call, and gives that call's body. */
async function answerFor(claims, inIdToken) {
  const { url, ...secrets } = await visitor.post('/auth/provider/start', { returnTo: APP });
  const callback = await provider.signIn(url, claims, inIdToken);
  const { headers } = await fetch(callback, { redirect: 'manual' });
  const [address, query] = headers.get('location').split('?');
  const answer = Object.fromEntries(new URLSearchParams(query));
  assert.deepEqual([address, answer.state], [APP, secrets.state]);
  return { ...answer, ...secrets };
}

async function assertRefused(answer, expected = [400, 'provider_refused']) {
  const { status, body } = await visitor.try.post('/auth/provider', answer);
  assert.deepEqual([status, body.code], expected);
}

test('a provider that is down is reported, and works once it is back', async () => {
  const { status, body } = await visitor.try.post('/auth/provider/start', { returnTo: APP });
  assert.deepEqual([status, body.code], [503, 'provider_down']);
  provider.serve(`${server.url}/auth/provider/callback`);
  assert.ok((await visitor.post('/auth/provider/start', { returnTo: APP })).url);
});

test('the app is told the name of the provider, and nothing else of it', async () => {
  assert.deepEqual((await visitor.get('/config')).provider, { name: 'Club ID' });
});

test('a verified address that is new gets an account with no name yet', async () => {
  const { token, user } = await visitor.post('/auth/provider', await answerFor(verified()));
  assert.deepEqual([user.email, user.displayName], ['new.player@example.com', '']);
  const me = await visitor.get('/me', undefined, { authorization: `Bearer ${token}` });
  assert.equal(me.id, user.id);
});

test('a verified address opens its existing account, in any letter case', async () => {
  const sam = await server.person('Sam');
  const claims = verified(sam.email.toUpperCase());
  // Some providers put the address in the ID token, and others only at their userinfo endpoint.
  for (const answer of [() => answerFor(claims), () => answerFor({}, claims)]) {
    assert.equal((await visitor.post('/auth/provider', await answer())).user.id, sam.id);
  }
});

test('an unverified or missing address opens no account', async () => {
  const { email } = await server.person('Sam');
  for (const claims of [{ email, email_verified: false }, { email }, { email_verified: true }]) {
    await assertRefused(await answerFor(claims), [403, 'email_unverified']);
  }
});

test('an ID token for another audience, from another issuer or out of date is refused', async () => {
  for (const change of [{ aud: 'another-app' }, { iss: server.url }, { exp: 1 }]) {
    await assertRefused(await answerFor(verified(), change));
  }
});

test('a wrong or missing nonce or code verifier is refused', async () => {
  const wrong = 'x'.repeat(43);
  for (const change of [
    { nonce: wrong },
    { nonce: undefined },
    { codeVerifier: wrong },
    { codeVerifier: undefined },
  ]) {
    await assertRefused({ ...(await answerFor(verified())), ...change });
  }
});

test('an answer works once', async () => {
  const answer = await answerFor(verified());
  await visitor.post('/auth/provider', answer);
  await assertRefused(answer);
});

test('an answer is passed on to nothing but the app', async () => {
  const returnTo = `${server.url}/elsewhere`;
  assert.equal((await visitor.try.post('/auth/provider/start', { returnTo })).status, 400);
  const state = `x.${Buffer.from(returnTo).toString('base64url')}`;
  assert.equal(
    (await visitor.try.get(`/auth/provider/callback?code=1&state=${state}`)).status,
    400,
  );
});
