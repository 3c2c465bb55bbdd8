import { openShop } from '#testing/market.js';
import { button, checkScreen, expect, test } from './support/index.js';

const LINK = 'https://maps.app.goo.gl/Sample1';

/** The address that Open in Maps hands over. Nothing is opened. */
async function mapsAddress(page) {
  await page.evaluate(() => {
    window.open = (address) => void (window.opened = address);
  });
  await button(page, 'Open in Maps').click();
  return page.evaluate(() => window.opened);
}

for (const kind of ['event', 'listing', 'experience']) {
  test(`Maps is asked for the ${kind}’s address, until it has a pin or a link`, async ({
    page,
    server,
    spot,
  }) => {
    const shop = await openShop(server, { city: 'Testville', ...spot.at(0) });
    const { id } = await shop[kind]({ venueLabel: '12 Mill Lane & Co' });
    await page.addInitScript(
      (token) => localStorage.setItem('session-token', token),
      shop.owner.token,
    );
    const map = page.getByRole('group', { name: 'Map' });
    async function paste(text, hint) {
      await page.goto(`/${kind}/${id}/edit`);
      await page.getByLabel('Or paste coordinates or a map link').fill(text);
      await expect(page.getByText(hint)).toBeVisible();
      await checkScreen(page, `venue-${kind}-form`);
      await button(page, /^Save/).click();
      await expect(page).toHaveURL(`/${kind}/${id}`);
    }

    await page.goto(`/${kind}/${id}`);
    expect(await mapsAddress(page)).toBe(
      'https://www.openstreetmap.org/search?query=12%20Mill%20Lane%20%26%20Co%2C%20Testville',
    );
    await expect(map).toHaveCount(0);
    await checkScreen(page, `venue-${kind}-address`);

    await paste(`Mill Park ${LINK}`, 'People are directed by your link');
    expect(await mapsAddress(page)).toBe(LINK);
    await checkScreen(page, `venue-${kind}-link`);

    const lat = spot.lat + 0.5;
    await paste(`${lat}, ${spot.lng}`, 'People are directed to the pin');
    expect(await mapsAddress(page)).toContain(`mlat=${lat}&mlon=${spot.lng}`);
    await expect(map).toBeVisible();
  });
}
