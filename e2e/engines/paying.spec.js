import { shopAt } from '../support/market.js';
import { startHostedProcessor } from './support/hostedProcessor.js';
import { expect, test } from './support/index.js';

const IN_FRAME = { inFrame: true };

async function enterCard(tab, number) {
  await tab.fill('Card number', number, IN_FRAME);
  await tab.press(/^Pay/, IN_FRAME);
}

test('a declined card and then 4242 lead to the confirmation, and Back never sticks', async ({
  tab,
  server,
  spot,
  account,
}) => {
  const shop = await shopAt(server, spot);
  const listing = await shop.listing();
  await tab.signInAs(await account('Sam'));
  await tab.open(`/group/${shop.group.id}`);
  await tab.press(/Spring Cup/);
  await tab.press('Register · £40.00');
  await tab.press('Pay £40.00');
  await tab.see('textbox', 'Card number', IN_FRAME);
  await tab.back();
  await tab.press('Pay £40.00');
  await enterCard(tab, '4000');
  await tab.see(null, /Nothing was charged/);
  await tab.press('Back');
  await tab.press('Pay £40.00');
  await enterCard(tab, '4000');
  await tab.see(null, /The card was declined/, IN_FRAME);
  await tab.see(null, /Nothing was charged/);
  await tab.shot('declined');

  await enterCard(tab, '4242');
  await tab.see('heading', 'You’re registered');
  await tab.shot('confirmation');
  expect(await shop.payments()).toMatchObject([{ status: 'succeeded', totalCents: 4000 }]);

  await tab.press('Close');
  await tab.expectPath(`/listing/${listing.id}`);
  await tab.see(null, 'Registered');
  await tab.back();
  await tab.expectPath(`/group/${shop.group.id}`);
});

test('a processor’s hosted page and its 3-D Secure redirect lead to the confirmation', async ({
  tab,
  server,
  spot,
  account,
}) => {
  const hosted = await startHostedProcessor(server);
  try {
    const listing = await (await shopAt(server, spot)).listing();
    await tab.signInAs(await account('Sam'));
    await tab.open(`/listing/${listing.id}`);
    await tab.press('Register · £40.00');
    await tab.press('Pay £40.00');
    await tab.press('Go on to pay', IN_FRAME);
    for (const page of ['/hosted', '/bank']) {
      await expect.poll(() => hosted.shown.at(-1)).toBe(page);
      await tab.shot(page.slice(1));
      await tab.click({ x: 195, y: 400 });
    }

    await tab.see('heading', 'You’re registered');
    expect(hosted.referrer, 'no path, which holds the payment’s secret').toBe(`${server.url}/`);
    await tab.press('Close');
    await tab.expectPath(`/listing/${listing.id}`);
  } finally {
    hosted.stop();
  }
});
