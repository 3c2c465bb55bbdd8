import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkOut, openShop } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { NEWS_LIST, unsubscribeUrls } from './features/notices/mailingLists.js';

const server = await startTestServer((ctx) => (ctx.log.level = 'fatal'));

async function open(url, method = 'GET') {
  const response = await fetch(url, { method, headers: { accept: 'text/html,*/*;q=0.8' } });
  assert.match(response.headers.get('content-type'), /^text\/html/);
  return [response.status, /<h1>(.*)<\/h1>/.exec(await response.text())[1]];
}

test('a damaged unsubscribe link shows a page that says so, and a program still gets JSON', async () => {
  const sam = await server.person();
  const url = (await unsubscribeUrls(server.ctx, NEWS_LIST))(sam.id);
  const damaged = [url.slice(0, -5), `${url.slice(0, -5)}AAAAA`, url.replace(sam.id, 'someone')];
  for (const link of damaged) {
    for (const method of ['GET', 'POST']) {
      assert.deepEqual(await open(link, method), [404, 'This link does not work']);
    }
    assert.equal((await (await fetch(link)).json()).code, 'not_found');
  }
  assert.deepEqual(await open(`${url}%E0`), [400, 'That did not work']);
});

test('the card page is a page also while the processor is down', async (t) => {
  const listing = await (await openShop(server)).listing();
  const { pageUrl } = await checkOut(await server.person(), 'listing', listing);
  t.mock.method(server.ctx.processor, 'cardForm', () => Promise.reject(new Error('Down')));
  assert.deepEqual(await open(server.url + pageUrl), [503, 'Not available just now']);
});
