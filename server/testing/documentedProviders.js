import { generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { after, mock } from 'node:test';

// Stand-ins for two providers, which depart from the standard where their docs say that they do.

/** Compares the Basic credentials as they come, without decoding them. */
export const GOOGLE = {
  name: 'Google',
  issuer: 'https://accounts.google.com',
  namedIssuer: 'https://accounts.google.com',
  clientId: '1234-sample.apps.googleusercontent.com',
  clientSecret: 'SAMPLE-not_a-secret',
  decode: (credential) => credential,
};

/** Names a template as its issuer, which each token fills with its own tenant. */
export const MICROSOFT = {
  name: 'Microsoft',
  issuer: 'https://login.microsoftonline.com/common/v2.0',
  namedIssuer: 'https://login.microsoftonline.com/{tenantid}/v2.0',
  clientId: '00001111-aaaa-2222-bbbb-3333cccc4444',
  clientSecret: 'sample~not.a_secret+=',
  decode: (credential) => decodeURIComponent(credential.replaceAll('+', ' ')),
};

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

function idToken({ namedIssuer, clientId }, claims) {
  const iat = Math.floor(Date.now() / 1000);
  const iss = namedIssuer.replace('{tenantid}', claims.tid);
  const signed = [{ alg: 'RS256' }, { iss, aud: clientId, iat, exp: iat + 600, ...claims }]
    .map(encode)
    .join('.');
  return `${signed}.${sign('sha256', Buffer.from(signed), privateKey).toString('base64url')}`;
}

async function answer(provider, request) {
  const { origin } = new URL(provider.issuer);
  if (request.url === '/keys') return { keys: [publicKey.export({ format: 'jwk' })] };
  if (request.url !== '/token') {
    return {
      issuer: provider.namedIssuer,
      authorization_endpoint: `${origin}/authorize`,
      token_endpoint: `${origin}/token`,
      jwks_uri: `${origin}/keys`,
    };
  }
  const basic = atob(request.headers.authorization.replace('Basic ', ''));
  const [id, secret] = basic.split(':').map(provider.decode);
  if (id !== provider.clientId || secret !== provider.clientSecret) {
    return { error: 'invalid_client' };
  }
  const claims = JSON.parse(new URLSearchParams(await text(request)).get('code'));
  return { token_type: 'Bearer', access_token: 'unused', id_token: idToken(provider, claims) };
}

/**
 * Serves the providers on loopback. The OpenID library knows Microsoft by its host name, so this
 * process's `fetch` takes their origins there. A code is the JSON of the claims that it stands for.
 */
export async function serveProviders(...providers) {
  const loopback = new Map();
  for (const provider of providers) {
    const http = createServer(async (request, response) => {
      const body = await answer(provider, request);
      response.writeHead(body.error ? 401 : 200, { 'content-type': 'application/json' });
      response.end(JSON.stringify(body));
    }).listen(0, '127.0.0.1');
    await once(http, 'listening');
    after(() => http.close().closeAllConnections());
    loopback.set(new URL(provider.issuer).origin, `http://127.0.0.1:${http.address().port}`);
  }
  const realFetch = fetch;
  mock.method(globalThis, 'fetch', (address, options) => {
    const { origin, pathname, search } = new URL(address);
    return realFetch((loopback.get(origin) ?? origin) + pathname + search, options);
  });
}
