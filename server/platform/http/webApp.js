import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { Refusal } from '#core/refusal.js';
import { securePages } from './pages.js';

const BUILD = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** Security headers for a plugin that serves the web app's page. */
export function secureWebApp(app, { tileUrl }, directives) {
  const tileOrigin = tileUrl ? [new URL(tileUrl.replace('{s}', '*')).origin] : [];
  return securePages(app, {
    imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigin],
    connectSrc: ["'self'", 'data:', 'blob:'],
    ...directives,
    // The card page's frame goes on to the processor's page, and from there to any bank's.
    frameSrc: ["'self'", 'https:'],
  });
}

/** Sends the web app's one page, after `edit(html)`. */
export async function sendWebApp(reply, edit = (html) => html) {
  const html = await readFile(join(BUILD, 'index.html'), 'utf8').catch(() => {
    throw new Refusal(404, 'not_found', 'The web app has not been built. Run "npm start".');
  });
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-cache')
    .send(edit(html));
}

/** The built web app. Any other address that a browser opens is one of its screens. */
export async function webApp(app, { config }) {
  await secureWebApp(app, config);
  await app.register(fastifyStatic, {
    root: BUILD,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    if (request.method === 'GET' && request.headers.accept?.includes('text/html')) {
      return sendWebApp(reply);
    }
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });
}
