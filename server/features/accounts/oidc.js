import * as client from 'openid-client';
import { Refusal } from '#core/refusal.js';

// The app waits 15 seconds for the whole exchange.
const TIMEOUT_SECONDS = 5;

/**
 * `client_secret_basic`. The library also percent-encodes "-", "_" and ".", which Google's ids
 * and secrets contain and Google does not decode. Providers that do decode read both forms alike.
 */
const basicAuth = (id, secret) => (server, metadata, body, headers) =>
  headers.set('authorization', `Basic ${btoa([id, secret].map(encodeURIComponent).join(':'))}`);

/**
 * A sign-in provider that speaks OpenID Connect. `pageUrl` gives the page where the person signs
 * in; `identify` trades the answer for their claims, and throws unless it was meant for us.
 */
export function createOidcProvider({ issuer, clientId, clientSecret, name }, log) {
  const server = new URL(issuer);
  // The settings allow plain HTTP only on loopback.
  const execute = server.protocol === 'http:' ? [client.allowInsecureRequests] : [];
  let discovered;

  // Not at start-up: a provider that is down must not stop the server or email sign-in.
  const configuration = () =>
    (discovered ??= client
      .discovery(server, clientId, {}, basicAuth(clientId, clientSecret), {
        execute: [...execute, client.enableNonRepudiationChecks],
        timeout: TIMEOUT_SECONDS,
      })
      .catch((error) => {
        discovered = null;
        log.error({ err: error }, 'The sign-in provider cannot be reached');
        throw new Refusal(503, 'provider_down', `${name} cannot be reached. Continue with email.`);
      }));

  return {
    name,

    async pageUrl({ redirectUri, state, nonce, codeVerifier }) {
      return client.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        state,
        nonce,
        code_challenge: await client.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async identify({ redirectUri, code, iss, nonce, codeVerifier }) {
      if (!nonce || !codeVerifier) throw new Error('The nonce or the code verifier is missing');
      const config = await configuration();
      const answer = new URL(
        `${redirectUri}?${new URLSearchParams({ code, ...(iss && { iss }) })}`,
      );
      const tokens = await client.authorizationCodeGrant(config, answer, {
        pkceCodeVerifier: codeVerifier,
        expectedNonce: nonce,
      });
      const claims = tokens.claims();
      if (claims.email) return claims;
      const info = await client.fetchUserInfo(config, tokens.access_token, claims.sub);
      return { ...info, iss: claims.iss };
    },
  };
}
