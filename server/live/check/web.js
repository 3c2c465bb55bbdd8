import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { WebSocket } from 'ws';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from '#core/pictures.js';
import { Fault, PATIENCE_MS } from './fault.js';

const SEE_LOG = '"journalctl -u activity-group-events" has its log.';
const LOOPBACK_OF = { '0.0.0.0': '127.0.0.1', '::': '::1' };

/** Why PUBLIC_URL gave no answer, by the error's code, with the cause and the remedy. */
const UNANSWERED = [
  [
    /ENOTFOUND|EAI_AGAIN/,
    'The name in PUBLIC_URL was not found.',
    'Correct it, or give it a DNS record with this machine’s address. A new one can take an hour.',
  ],
  [
    /ECONNREFUSED/,
    'Nothing listens at PUBLIC_URL.',
    'Start the proxy ("systemctl restart caddy"), and check that the name leads to this machine.',
  ],
  [
    /CERT|SELF_SIGNED|UNABLE_TO_VERIFY/,
    'The proxy’s certificate is not trusted, has expired, or is for another name.',
    'Give the proxy the name in PUBLIC_URL, and let it renew. Your own issuer goes in NODE_EXTRA_CA_CERTS.',
  ],
  [
    /ERR_SSL/,
    'The proxy has no certificate for the name in PUBLIC_URL.',
    'Caddy needs that name in its file, ports 80 and 443 open, and a minute. See "journalctl -u caddy".',
  ],
  [
    /^/,
    'PUBLIC_URL does not answer.',
    'Open ports 80 and 443 in the firewall, and check that the name leads to this machine.',
  ],
];

const call = (url, options) =>
  fetch(url, { redirect: 'manual', signal: AbortSignal.timeout(PATIENCE_MS), ...options });

const isOurs = (reply) => reply.headers.has('x-server-time');

function listensAt({ host, port }) {
  const address = LOOPBACK_OF[host] ?? host;
  return `${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

async function demandHealth(reply) {
  if (reply.ok) return;
  const { message } = await reply.json();
  throw new Fault({ cause: `The server says: ${message}`, remedy: SEE_LOG });
}

export async function checkServer(config) {
  const at = listensAt(config);
  const reply = await call(`http://${at}/health`).catch(() => {
    const remedy = `Run "systemctl restart activity-group-events". If it stops again, ${SEE_LOG}`;
    throw new Fault({ cause: `The server does not answer at ${at}.`, remedy });
  });
  if (!isOurs(reply)) {
    const remedy = 'Stop it, or choose another PORT, in the settings and in the proxy.';
    throw new Fault({ cause: `Another program answers at ${at}.`, remedy });
  }
  await demandHealth(reply);
  return `It answers at ${at}.`;
}

export async function checkAddress(config) {
  const reply = await call(`${config.publicUrl}/health`).catch((failure) => {
    const error = failure.cause ?? failure;
    const [, cause, remedy] = UNANSWERED.find(([codes]) => codes.test(error.code));
    throw new Fault({ cause, remedy }, error);
  });
  if (!isOurs(reply)) {
    throw new Fault({
      cause: `PUBLIC_URL answers with status ${reply.status}, but not from this server.`,
      remedy: `Have the proxy pass that name’s requests to ${listensAt(config)}, with the server running.`,
    });
  }
  await demandHealth(reply);
  return `${config.publicUrl} leads to the server.`;
}

/** The server refuses a socket without a token, which shows that frames pass both ways. */
export async function checkSocket({ publicUrl }) {
  const socket = new WebSocket(`${publicUrl.replace(/^http/, 'ws')}/ws`);
  socket.on('open', () => socket.send(JSON.stringify({ type: 'auth' })));
  await once(socket, 'message', { signal: AbortSignal.timeout(PATIENCE_MS) }).catch((error) => {
    const cause = 'The proxy does not pass WebSockets, so chat will not work.';
    const remedy = 'Have it pass the Upgrade and Connection headers, as deploy/nginx.conf does.';
    throw new Fault({ cause, remedy }, error);
  });
  socket.terminate();
  return 'Frames pass both ways.';
}

/** Nothing is stored, since the request has no token. The server may hang up before its end. */
export async function checkPictures({ publicUrl }) {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(MAX_UPLOAD_BYTES)]));
  const reply = await call(`${publicUrl}/uploads`, { method: 'POST', body }).catch(() => null);
  if (reply?.status === 413) {
    throw new Fault({
      cause: `The proxy refuses a picture of ${MAX_UPLOAD_MEGABYTES} MB.`,
      remedy: 'Raise its limit on a request’s size. In nginx, that is client_max_body_size.',
    });
  }
  return `The proxy did not refuse ${MAX_UPLOAD_MEGABYTES} MB.`;
}
