import helmet from '@fastify/helmet';
import Mustache from 'mustache';

const LAYOUT = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>
  body { margin: 0; background: #201925; color: #fff; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 480px; margin: auto; padding: 20px; overflow-wrap: anywhere }
  h1 { font-size: 24px } h2 { font-size: 18px; margin: 0 } a { color: #D453EC } small { color: #B8A5C4 }
  article { background: #2A1E30; border-radius: 16px; padding: 16px; margin: 12px 0 }
  pre { font: inherit; white-space: pre-wrap; margin: 8px 0 0 }
  input, button { box-sizing: border-box; width: 100%; min-height: 56px; margin: 8px 0; padding: 0 16px; font: inherit; color: #fff }
  input { background: #2A1E30; border: 1px solid #ffffff59; border-radius: 16px }
  button { background: #9333EA; border: 0; border-radius: 28px; font-weight: 700; cursor: pointer }
</style>
<main><h1>{{title}}</h1>{{> content}}</main>
</html>`;

/** Security headers for a plugin that serves HTML. `directives` adjust its content policy. */
export const securePages = (app, directives) =>
  app.register(helmet, {
    // TLS belongs to the proxy, and the demo has none.
    strictTransportSecurity: false,
    // Tile servers and processors want to know the site. A path may hold a secret.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, ...directives } },
  });

/** A plain page in the app's colours. `content` is a Mustache template, so values are escaped. */
export const sendPage = (reply, content, view) =>
  reply.type('text/html; charset=utf-8').send(Mustache.render(LAYOUT, view, { content }));

/** Whether a browser is opening the address, rather than a program calling it. */
export const wantsPage = (request) => Boolean(request.headers.accept?.includes('text/html'));

const BAD_LINK = {
  title: 'This link does not work',
  text: 'It may have been cut short or have ended. Open it again from where you got it.',
};

/** A refusal or a fault, for a person in a browser. */
export function sendErrorPage(reply, { code, message }) {
  const view = code === 'not_found' ? BAD_LINK : { title: 'That did not work', text: message };
  return sendPage(reply, '<p>{{text}}</p>', view);
}
