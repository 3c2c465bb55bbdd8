import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { GOOGLE, MICROSOFT, serveProviders } from '#testing/documentedProviders.js';
import { startTestServer } from '#testing/server.js';
import { createOidcProvider } from './oidc.js';

await serveProviders(GOOGLE, MICROSOFT);
const server = await startTestServer();
const { visitor, ctx } = server;

async function signIn(provider, claims) {
  ctx.config.provider = createOidcProvider(provider, ctx.log);
  const secrets = await visitor.post('/auth/provider/start', { returnTo: '/sign-in' });
  const code = JSON.stringify({ nonce: secrets.nonce, ...claims });
  return (await visitor.try.post('/auth/provider', { code, ...secrets })).body;
}

const atMicrosoft = ({ email }) => ({ tid: randomUUID(), sub: randomUUID(), email });

async function enterMailedCode({ email, ticket }) {
  await visitor.post('/auth/email-code', { email });
  const [code] = /\d{6}/.exec((await server.mail(email))[0].subject);
  return visitor.post('/auth/verify', { email, code, ticket });
}

test('Google accepts our credentials, and its verified address opens the account', async () => {
  const { id, email } = await server.person();
  for (const verified of [true, 'true']) {
    const { user } = await signIn(GOOGLE, { sub: '1', email, email_verified: verified });
    assert.equal(user?.id, id);
  }
  const unverified = await signIn(GOOGLE, { sub: '1', email, email_verified: 'false' });
  assert.equal(unverified.code, 'email_unverified');
});

test('an address from Microsoft is proved by a mailed code once, for that account alone', async () => {
  const sam = await server.person();
  const claims = atMicrosoft(sam);
  const refusal = await signIn(MICROSOFT, claims);
  assert.deepEqual([refusal.code, refusal.email], ['email_unverified', sam.email]);
  assert.equal((await enterMailedCode(refusal)).user.id, sam.id);
  assert.equal((await signIn(MICROSOFT, claims)).user.id, sam.id);

  const other = await server.person();
  for (const change of [{ sub: 'another' }, { tid: randomUUID() }, { email: other.email }]) {
    assert.equal((await signIn(MICROSOFT, { ...claims, ...change })).code, 'email_unverified');
  }
  await sam.delete('/account');
  assert.equal((await signIn(MICROSOFT, claims)).code, 'email_unverified');
});

test('a claim is proved by no wrong code, no other address, and not by the owner’s own sign-in', async () => {
  const [sam, stranger] = await server.people(2);
  const claims = atMicrosoft(sam);
  const { ticket } = await signIn(MICROSOFT, claims);
  await visitor.try.post('/auth/verify', { email: sam.email, code: '123456', ticket });
  await enterMailedCode({ email: stranger.email, ticket });
  await enterMailedCode({ email: sam.email });
  assert.equal((await signIn(MICROSOFT, claims)).code, 'email_unverified');
});

test('a Microsoft token whose issuer is not its own tenant is refused', async () => {
  const iss = MICROSOFT.namedIssuer.replace('{tenantid}', randomUUID());
  const claims = { ...atMicrosoft(await server.person()), iss };
  assert.equal((await signIn(MICROSOFT, claims)).code, 'provider_refused');
});
