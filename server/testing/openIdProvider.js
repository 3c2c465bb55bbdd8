import { generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after } from 'node:test';
import Provider from 'oidc-provider';

const CLIENT = { clientId: 'clubs', clientSecret: 'a-secret-for-tests', name: 'Club ID' };
const TEN_MINUTES = 600;
const LIFETIMES = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function resign(idToken, changes) {
  const [header, body] = idToken.split('.');
  const claims = { ...JSON.parse(Buffer.from(body, 'base64url')), ...changes };
  const signed = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `${signed}.${sign('sha256', Buffer.from(signed), privateKey).toString('base64url')}`;
}

/** Follows redirects with a cookie jar, as a browser would, until one leaves `origin`. */
async function browse(origin, start) {
  const cookies = new Map();
  let url = new URL(start);
  while (url.origin === origin) {
    const cookie = [...cookies.values()].join('; ');
    const { headers } = await fetch(url, { redirect: 'manual', headers: { cookie } });
    for (const line of headers.getSetCookie()) cookies.set(line.split('=')[0], line.split(';')[0]);
    url = new URL(headers.get('location'), url);
  }
  return url;
}

/** A real OpenID provider on loopback. It is down until `serve` gives it our redirect address. */
export async function startOpenIdProvider() {
  let handle = (request, response) => response.writeHead(503).end();
  const http = createServer((...exchange) => handle(...exchange)).listen(0, '127.0.0.1');
  await once(http, 'listening');
  after(() => http.close().closeAllConnections());
  const issuer = `http://127.0.0.1:${http.address().port}`;
  let person;

  function serve(redirectUri) {
    const provider = new Provider(issuer, {
      clients: [
        {
          client_id: CLIENT.clientId,
          client_secret: CLIENT.clientSecret,
          redirect_uris: [redirectUri],
        },
      ],
      jwks: { keys: [privateKey.export({ format: 'jwk' })] },
      claims: { email: ['email', 'email_verified'] },
      pkce: { required: () => true },
      features: { devInteractions: { enabled: false } },
      ttl: Object.fromEntries(LIFETIMES.map((name) => [name, TEN_MINUTES])),
      findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, ...person.claims }) }),
    });
    provider.use(async (koa, next) => {
      if (koa.path.startsWith('/interaction/')) {
        const grant = new provider.Grant({ accountId: 'someone', clientId: CLIENT.clientId });
        grant.addOIDCScope('openid email');
        const result = {
          login: { accountId: 'someone' },
          consent: { grantId: await grant.save() },
        };
        return koa.redirect(await provider.interactionResult(koa.req, koa.res, result));
      }
      await next();
      if (koa.body?.id_token) koa.body.id_token = resign(koa.body.id_token, person.inIdToken);
    });
    handle = provider.callback();
  }

  return {
    settings: { issuer, ...CLIENT },
    serve,
    /** Signs in at `pageUrl` as someone with these claims, and gives the address redirected to. */
    signIn(pageUrl, claims, inIdToken) {
      person = { claims, inIdToken };
      return browse(issuer, pageUrl);
    },
  };
}
