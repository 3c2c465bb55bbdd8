import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { createMollieLike } from '#testing/vendors.js';

const NEW_CERTIFICATE =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=127.0.0.1';

// A test cannot look into another site's frame, so a page is one button, and says when it is drawn.
const pageOf = (path, label, action) => `<!doctype html><title>${label}</title>
<form method="post" action="${action}"><button style="position: fixed; inset: 0">${label}</button></form>
<script>requestAnimationFrame(() => requestAnimationFrame(() => fetch('/shown?page=${path}')))</script>`;

/**
 * Until `stop()`, the server's processor takes cards on a site of its own, at another loopback port,
 * which sends the buyer on to a bank's check and then back. `shown` lists the pages that were drawn.
 */
export async function startHostedProcessor(server) {
  const [vendor, usual] = [createMollieLike(), server.ctx.processor];
  const pem = execFileSync('openssl', NEW_CERTIFICATE.split(' '), { stdio: 'pipe' });
  const hosted = { shown: [], referrer: null };
  let charge;

  const site = createServer({ key: pem, cert: pem }, async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'https://127.0.0.1');
    const show = (...page) =>
      response.writeHead(200, { 'content-type': 'text/html' }).end(pageOf(pathname, ...page));
    const redirect = (location) => response.writeHead(303, { location }).end();

    if (pathname === '/hosted') hosted.referrer = request.headers.referer;
    if (pathname === '/hosted') return show('Pay by card', '/card');
    if (pathname === '/card') return redirect('/bank');
    if (pathname === '/bank') return show('Approve at your bank', '/approve');
    if (pathname === '/approve') {
      await fetch(`${server.url}/payments/webhook`, { method: 'POST', ...vendor.pay(charge) });
      return redirect(charge.returnUrl);
    }
    if (pathname === '/shown') hosted.shown.push(searchParams.get('page'));
    response.writeHead(204).end();
  });
  await once(site.listen(0, '127.0.0.1'), 'listening');

  server.ctx.processor = {
    ...vendor.processor,
    async cardForm(asked) {
      charge = asked;
      const action = `https://127.0.0.1:${site.address().port}/hosted`;
      return `<form method="post" action="${action}"><button>Go on to pay</button></form>`;
    },
  };
  hosted.stop = () => {
    server.ctx.processor = usual;
    site.close().closeAllConnections();
  };
  return hosted;
}
